import { useTranslation } from 'react-i18next';
import { ListItemHeader } from '@/components/forms/ListItemHeader';
import { useSchemaErrors } from '@/components/forms/useSchemaErrors';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/limits';
import { fromWallClock, toWallClock } from '@/domain/dates';
import { patchItem } from '@/domain/listEdits';
import { createId } from '@/lib/createId';
import { eventContentSchema, type ScheduleItem } from '@/schemas/event';

type ScheduleEditorProps = {
  value: ScheduleItem[];
  onChange: (value: ScheduleItem[]) => void;
  shouldShowErrors: boolean;
};

// Schedule times have no date, so the picker edits them on a fixed day without daylight saving.
const PICKER_TIME_ZONE = 'UTC';
const PICKER_DATE = '2020-01-01';
const DEFAULT_TIME = '20:00';

function toPickerValue(time: string): number {
  return fromWallClock({ date: PICKER_DATE, time }, PICKER_TIME_ZONE);
}

function fromPickerValue(value: number | null): string {
  return value === null ? '' : toWallClock(value, PICKER_TIME_ZONE).time;
}

export function ScheduleEditor({
  value,
  onChange,
  shouldShowErrors,
}: ScheduleEditorProps) {
  const { t } = useTranslation();
  const getError = useSchemaErrors(
    eventContentSchema.shape.schedule,
    value,
    shouldShowErrors,
  );

  function addItem() {
    onChange([
      ...value,
      { id: createId(), time: '', label: '', location: null },
    ]);
  }

  return (
    <Stack>
      {value.length === 0 && (
        <Text tone="secondary">{t('settings.schedule.empty')}</Text>
      )}
      {value.map((item, index) => {
        const label = t('settings.schedule.item', { number: index + 1 });
        const updateItem = (fields: Partial<ScheduleItem>) =>
          onChange(patchItem(value, index, fields));
        return (
          <Card
            key={item.id}
            role="group"
            aria-label={label}
            padding="md"
            gap="sm"
          >
            <ListItemHeader
              label={label}
              items={value}
              index={index}
              onChange={onChange}
            />
            <DateTimeField
              mode="time"
              label={t('settings.schedule.time')}
              timeZone={PICKER_TIME_ZONE}
              value={item.time === '' ? null : toPickerValue(item.time)}
              initialValue={toPickerValue(
                value[index - 1]?.time || DEFAULT_TIME,
              )}
              onChange={(time) => updateItem({ time: fromPickerValue(time) })}
              error={getError(`${index}.time`)}
            />
            <TextField
              label={t('settings.schedule.label')}
              placeholder={t('settings.schedule.labelPlaceholder')}
              value={item.label}
              onChangeText={(text) => updateItem({ label: text })}
              error={getError(`${index}.label`)}
            />
            <TextField
              label={t('settings.schedule.location')}
              placeholder={t('settings.schedule.locationPlaceholder')}
              value={item.location ?? ''}
              onChangeText={(text) => updateItem({ location: text || null })}
              error={getError(`${index}.location`)}
            />
          </Card>
        );
      })}
      {value.length < LIMITS.scheduleItemsPerEvent && (
        <Button
          variant="tinted"
          icon="plus"
          label={t('settings.schedule.add')}
          onPress={addItem}
        />
      )}
    </Stack>
  );
}
