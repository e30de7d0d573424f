import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Swatch } from '@/components/dressCode/Swatch';
import { groupHeaderStyles } from '@/components/panel/GroupHeader';
import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import {
  getOptionResponses,
  listGoingAttendees,
} from '@/domain/panel/responses';
import { countPlacesLeft } from '@/domain/places/capacity';
import type { Party } from '@/schemas/party';
import type { Option } from '@/schemas/question';

type OptionFillProps = {
  option: Option;
  parties: Party[];
  isGroupHeader?: boolean;
};

/** The bar is relative to the option's capacity or, without one, to everybody going. */
export function OptionFill({
  option,
  parties,
  isGroupHeader = false,
}: OptionFillProps) {
  const { t } = useTranslation();
  const { capacity, swatch } = option;
  const { holders, queue } = getOptionResponses(parties, option.id);
  const label = option.label || t('ledger.attending.yes');
  const count = holders.length;
  const freeCount = countPlacesLeft(option, count);

  return (
    <Stack
      gap="xs"
      testID={`option-fill-${option.id}`}
      style={isGroupHeader && groupHeaderStyles.header}
    >
      <Row>
        {swatch && <Swatch swatch={swatch} size={18} />}
        <Text
          weight={isGroupHeader ? 'semibold' : 'medium'}
          style={styles.label}
        >
          {label}
        </Text>
        <Text weight="semibold">
          {capacity === null
            ? count
            : t('panel.option.taken', { count, capacity })}
        </Text>
      </Row>
      <ProgressBar
        label={label}
        value={count}
        max={capacity ?? listGoingAttendees(parties).length}
        tone={freeCount === 0 ? 'coral' : 'primary'}
      />
      {capacity !== null && (
        <Row gap="xs" isWrapping>
          {freeCount === 0 ? (
            <Badge icon="slash" tone="danger" label={t('answer.full')} />
          ) : (
            <Text variant="caption" tone="secondary">
              {t('answer.placesLeft', { count: freeCount })}
            </Text>
          )}
          {queue.length > 0 && (
            <Badge
              icon="clock"
              tone="warning"
              label={t('panel.option.waiting', { count: queue.length })}
            />
          )}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
