import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export type AddedAttending = 'yes' | 'unknown';

type AttendingFieldProps = {
  value: AddedAttending;
  onChange: (value: AddedAttending) => void;
  /** `Infinity` for an event without a limit. */
  freeCount: number;
};

export function AttendingField({
  freeCount,
  ...fieldProps
}: AttendingFieldProps) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <ChipGroup
        {...fieldProps}
        label={t('guestList.attending')}
        options={[
          {
            value: 'yes',
            icon: 'check',
            label: t('guestList.attendingOptions.yes'),
          },
          {
            value: 'unknown',
            icon: 'help-circle',
            label: t('guestList.attendingOptions.unknown'),
          },
        ]}
      />
      {fieldProps.value === 'yes' && Number.isFinite(freeCount) && (
        <Text variant="caption" tone="secondary">
          {t('guestList.placesLeft', { count: freeCount })}
        </Text>
      )}
    </Stack>
  );
}
