import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useInvalidFieldRef } from '@/components/ui/useInvalidFieldRef';
import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type FieldProps = {
  label?: string;
  hint?: string;
  error?: string;
  counter?: string;
  /** The id of the hint or error, for the control's `aria-describedby`. */
  messageId?: string;
  isFocused?: boolean;
  children: ReactNode;
};

/** The label, outline and message shared by every input. */
export function Field({
  label,
  hint,
  error,
  counter,
  messageId,
  isFocused = false,
  children,
}: FieldProps) {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.controlBorder;
  const borderColor = error ? colors.danger : validBorderColor;
  const message = error || hint;
  const outlineRef = useInvalidFieldRef(Boolean(error));
  useAnnouncement(error);

  return (
    <Stack gap="xs">
      {label ? <Text variant="label">{label}</Text> : null}
      <View
        ref={outlineRef}
        style={[
          styles.outline,
          { backgroundColor: colors.surface, borderColor },
          isFocused && { boxShadow: `0 0 0 1.5px ${borderColor}` },
        ]}
      >
        {children}
      </View>
      {message || counter ? (
        <Row align="flex-start">
          <Text
            id={messageId}
            role={error ? 'alert' : undefined}
            variant="caption"
            tone={error ? 'danger' : 'secondary'}
            style={styles.message}
          >
            {message}
          </Text>
          <Caption text={counter} />
        </Row>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  outline: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
  },
  message: { flex: 1 },
});
