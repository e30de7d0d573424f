import { useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  normalizePickedTime,
  type DateTimeFieldProps,
  type DateTimeMode,
} from '@/components/ui/dateTimeValue';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import { fontFamilies, INPUT_FONT_SIZE } from '@/constants/typography';
import { fromWallClock, toWallClock } from '@/domain/dates';
import { useTheme } from '@/hooks/useTheme';

const INPUT_TYPES = { date: 'date', time: 'time', datetime: 'datetime-local' };

/** Without a maximum, Chromium accepts six digits for the year. */
const MAX_INPUT_TEXTS = {
  date: '9999-12-31',
  time: undefined,
  datetime: '9999-12-31T23:59',
};

function toInputText(
  value: number | null,
  mode: DateTimeMode,
  timeZone: string,
): string {
  if (value === null) return '';
  const { date, time } = toWallClock(value, timeZone);
  return { date, time, datetime: `${date}T${time}` }[mode];
}

/** Returns null for incomplete text, including a year that is still being typed. */
function parseInputText(
  text: string,
  mode: DateTimeMode,
  timeZone: string,
  referenceTime: number,
): number | null {
  if (text === '') return null;
  const [date = '', time = '12:00'] =
    mode === 'time'
      ? [toWallClock(referenceTime, timeZone).date, text]
      : text.split('T');
  if (date.startsWith('0')) return null;
  const parsedTime = fromWallClock({ date, time }, timeZone);
  return Number.isNaN(parsedTime)
    ? null
    : normalizePickedTime(parsedTime, mode, timeZone);
}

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
  const { colors, isDark } = useTheme();
  const messageId = useId();
  const inputRef = useRef<HTMLInputElement>(null);
  const [isFocused, setIsFocused] = useState(false);
  // Text that does not parse yet; replacing it with '' would erase the typed segments.
  const [partialText, setPartialText] = useState('');
  const [wasLeftIncomplete, setWasLeftIncomplete] = useState(false);
  const isIncomplete = wasLeftIncomplete && value === null;
  const shownError = isIncomplete ? t('common.incompleteDate') : error;

  function handleChange(text: string) {
    const parsedTime = parseInputText(
      text,
      mode,
      timeZone,
      value ?? initialValue ?? Date.now(),
    );
    setPartialText(parsedTime === null ? text : '');
    onChange(parsedTime);
  }

  function handleBlur(input: HTMLInputElement) {
    setIsFocused(false);
    setWasLeftIncomplete(input.validity.badInput || partialText !== '');
  }

  function handleClear() {
    // React sees no change from '' to '', so partly typed segments need a direct reset.
    if (inputRef.current) inputRef.current.value = '';
    setWasLeftIncomplete(false);
    handleChange('');
  }

  return (
    <Field
      label={label}
      hint={hint}
      error={shownError}
      messageId={messageId}
      isFocused={isFocused}
    >
      <input
        ref={inputRef}
        type={INPUT_TYPES[mode]}
        aria-label={label}
        aria-invalid={Boolean(shownError)}
        aria-describedby={shownError || hint ? messageId : undefined}
        value={toInputText(value, mode, timeZone) || partialText}
        min={
          mode === 'time'
            ? undefined
            : toInputText(minimumValue ?? null, mode, timeZone)
        }
        max={MAX_INPUT_TEXTS[mode]}
        onChange={(event) => handleChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => handleBlur(event.target)}
        style={{
          ...INPUT_STYLE,
          color: value === null ? colors.textSecondary : colors.text,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
      {isClearable && (value !== null || isIncomplete) && (
        <IconButton
          icon="x"
          tone="neutral"
          label={t('common.clearField', { label })}
          onPress={handleClear}
        />
      )}
    </Field>
  );
}

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.control - 2,
  padding: `0 ${spacing.md}px`,
  border: 'none',
  outline: 'none',
  background: 'none',
  fontFamily: `${fontFamilies.regular}, system-ui, sans-serif`,
  fontSize: INPUT_FONT_SIZE,
};
