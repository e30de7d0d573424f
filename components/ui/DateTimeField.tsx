import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import {
  normalizePickedTime,
  type DateTimeFieldProps,
} from '@/components/ui/dateTimeValue';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatDateTime, formatDay, formatTime } from '@/domain/dates';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';

const FORMATTERS = {
  date: formatDay,
  time: formatTime,
  datetime: formatDateTime,
};

const PICKER_LOCALES = { en: 'en-GB', es: 'es-ES' };

const PLACEHOLDER_KEYS = {
  date: 'common.chooseDate',
  time: 'common.chooseTime',
  datetime: 'common.chooseDateTime',
} as const;

export function DateTimeField({
  label,
  value,
  onChange,
  timeZone,
  mode = 'datetime',
  initialValue,
  minimumValue,
  isClearable = false,
  hint,
  error,
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isDark } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const isPickerVisible = isExpanded && value !== null;
  const minimumDate =
    minimumValue === undefined ? undefined : new Date(minimumValue);
  const text =
    value === null
      ? t(PLACEHOLDER_KEYS[mode])
      : FORMATTERS[mode](value, { timeZone, language });

  function selectDate(date: Date) {
    onChange(normalizePickedTime(date.getTime(), mode, timeZone));
  }

  // Android has no combined dialog, so `datetime` asks for the date and then the time.
  function openAndroidDialog(step: 'date' | 'time', date: Date) {
    DateTimePickerAndroid.open({
      mode: step,
      value: date,
      timeZoneName: timeZone,
      minimumDate,
      is24Hour: true,
      onValueChange(_event, pickedDate) {
        if (mode === 'datetime' && step === 'date')
          openAndroidDialog('time', pickedDate);
        else selectDate(pickedDate);
      },
    });
  }

  function handlePress() {
    Keyboard.dismiss();
    const nextHour = roundToNearestHours(minimumDate ?? new Date(), {
      roundingMethod: 'ceil',
    });
    const date = new Date(value ?? initialValue ?? nextHour.getTime());
    if (Platform.OS === 'android') {
      openAndroidDialog(mode === 'time' ? 'time' : 'date', date);
      return;
    }
    // The iOS wheel reports only changes, so its starting position counts as chosen.
    if (value === null) selectDate(date);
    setIsExpanded(!isPickerVisible);
  }

  return (
    <View>
      <Field
        label={label}
        hint={hint}
        error={error}
        isFocused={isPickerVisible}
      >
        <PressableScale
          aria-label={label}
          aria-valuetext={text}
          isRow
          onPress={handlePress}
          style={styles.button}
        >
          <Icon
            name={mode === 'time' ? 'clock' : 'calendar'}
            size={18}
            tone="primary"
          />
          <Text
            tone={value === null ? 'secondary' : 'default'}
            style={styles.text}
          >
            {text}
          </Text>
        </PressableScale>
        {isClearable && value !== null && (
          <IconButton
            icon="x"
            tone="neutral"
            label={t('common.clearField', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </Field>
      {isPickerVisible && (
        <Stack gap="none" align="center">
          <DateTimePicker
            display="spinner"
            mode={mode}
            value={new Date(value)}
            timeZoneName={timeZone}
            minimumDate={minimumDate}
            locale={PICKER_LOCALES[language]}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) => selectDate(date)}
          />
          <Button
            label={t('common.done')}
            variant="tinted"
            isSmall
            onPress={() => setIsExpanded(false)}
          />
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
