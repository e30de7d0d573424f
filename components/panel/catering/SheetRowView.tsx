import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { SheetRow } from '@/domain/catering/buildSheet';
import { formatAttendeeName } from '@/domain/panel/attendees';
import { joinDetails } from '@/domain/party/describeAnswers';

type SheetRowViewProps = {
  row: SheetRow;
  isExpanded: boolean;
  onExpand: () => void;
};

const MAX_UNCOLLAPSED_NAME_COUNT = 8;
const COLLAPSED_NAME_COUNT = 3;

export function SheetRowView({ row, isExpanded, onExpand }: SheetRowViewProps) {
  const { t } = useTranslation();
  const { label, detail, value, attendees, originalText } = row;
  const isCollapsed =
    !isExpanded && attendees.length > MAX_UNCOLLAPSED_NAME_COUNT;
  const names = (
    isCollapsed ? attendees.slice(0, COLLAPSED_NAME_COUNT) : attendees
  ).map((attendee) => formatAttendeeName(attendee, t));
  const subtitle = joinDetails([
    ...names,
    isCollapsed &&
      t('exports.sheet.moreNames', { count: attendees.length - names.length }),
    detail,
  ]);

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
          <Text variant="cardTitle" tone="primary">
            {value}
          </Text>
        )
      }
      hasChevron={false}
      onPress={isCollapsed ? onExpand : undefined}
    />
  );
}
