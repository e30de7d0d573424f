import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/ui/DateTimeField';
import type { DateTimeFieldProps } from '@/components/ui/dateTimeValue';
import { getEndOfDay } from '@/domain/dates';
import { useNow } from '@/hooks/useNow';

type DeadlineFieldProps = Pick<
  DateTimeFieldProps,
  'label' | 'value' | 'onChange' | 'timeZone' | 'error'
> & {
  /** Offers an earlier closing time once a day is chosen. */
  hasClosingTime?: boolean;
};

/** An optional day. The deadline is the end of that day in `timeZone`. */
export function DeadlineField({
  hasClosingTime = false,
  ...fieldProps
}: DeadlineFieldProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { value, onChange, timeZone } = fieldProps;

  return (
    <>
      <DateTimeField
        {...fieldProps}
        mode="date"
        hint={
          value !== null && value < now
            ? t('questions.deadline.isPast')
            : undefined
        }
        isClearable
      />
      {hasClosingTime && value !== null && (
        <DateTimeField
          mode="time"
          label={t('questions.deadline.time')}
          value={value}
          onChange={(time) => onChange(time ?? getEndOfDay(value, timeZone))}
          timeZone={timeZone}
        />
      )}
    </>
  );
}
