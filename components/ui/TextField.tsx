import { useId, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { Field } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useFontStyle } from '@/components/ui/useFontStyle';
import { sizes, spacing } from '@/constants/theme';
import { INPUT_FONT_SIZE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export type TextFieldProps = Omit<
  TextInputProps,
  'style' | 'secureTextEntry'
> & {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows "12/200". Unlike `maxLength`, it never truncates pasted text. */
  counterLimit?: number;
  isPassword?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  counterLimit,
  isPassword = false,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontStyle = useFontStyle('regular');
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { value = '', multiline, editable = true } = inputProps;

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      counter={
        counterLimit ? `${countGraphemes(value)}/${counterLimit}` : undefined
      }
      messageId={messageId}
      isFocused={isFocused}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} tone="secondary" />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? messageId : undefined}
        accessibilityHint={error || hint}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        // iOS number pads have no return key; this label adds a button above them.
        inputAccessoryViewButtonLabel={t('common.done')}
        // iOS scrolls a multiline field above the keyboard only if it does not scroll itself.
        scrollEnabled={multiline ? false : undefined}
        secureTextEntry={isPassword && !isRevealed}
        {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          multiline && styles.multiline,
          fontStyle,
          { color: editable ? colors.text : colors.textSecondary },
        ]}
      />
      {isPassword && (
        <IconButton
          icon={isRevealed ? 'eye-off' : 'eye'}
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          tone="neutral"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      {trailing}
    </Field>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: spacing.md,
    fontSize: INPUT_FONT_SIZE,
    // Field draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
