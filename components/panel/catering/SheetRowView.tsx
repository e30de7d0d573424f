import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { SheetRow } from '@/domain/catering/buildSheet';
import { groupByParty, type Attendee } from '@/domain/panel/attendees';
import { getPartyName } from '@/domain/party/persons';
import { joinDetails } from '@/domain/text/joinDetails';

type SheetRowViewProps = {
  row: SheetRow;
  isExpanded: boolean;
  onExpand: () => void;
};

const MAX_UNCOLLAPSED_NAME_COUNT = 10;
const COLLAPSED_NAME_COUNT = 4;

/** Example: "Pepe (Ana, Teo) · Marta, with Luis". */
function formatNames(attendees: Attendee[], t: TFunction): string {
  return joinDetails(
    groupByParty(attendees).map(({ party, hasGuest, companionNames }) => {
      const guest = getPartyName(party);
      const name = companionNames.join(', ');
      if (!hasGuest) return t('panel.companionName', { name, guest });
      return name === '' ? guest : `${guest} (${name})`;
    }),
  );
}

export function SheetRowView({ row, isExpanded, onExpand }: SheetRowViewProps) {
  const { t } = useTranslation();
  const { label, detail, value, attendees, originalText } = row;
  const isCollapsed =
    !isExpanded && attendees.length > MAX_UNCOLLAPSED_NAME_COUNT;
  const names = isCollapsed
    ? t('exports.sheet.moreNames', {
        names: formatNames(attendees.slice(0, COLLAPSED_NAME_COUNT), t),
        count: attendees.length - COLLAPSED_NAME_COUNT,
      })
    : formatNames(attendees, t);
  const subtitle = joinDetails([names, detail]);

  return (
    <ListRow
      testID="sheet-row"
      title={originalText ?? label}
      subtitle={
        originalText
          ? `${subtitle}\n${t('exports.sheet.sharedAs', { text: label })}`
          : subtitle
      }
      trailing={
        value !== '' && (
          <Stack gap="none" align="flex-end" style={styles.value}>
            <Text variant="cardTitle" tone="primary">
              {value}
            </Text>
            {isCollapsed && (
              <Icon name="chevron-down" size={18} tone="secondary" />
            )}
          </Stack>
        )
      }
      hasChevron={false}
      onPress={isCollapsed ? onExpand : undefined}
    />
  );
}

const styles = StyleSheet.create({
  value: { paddingLeft: spacing.sm },
});
