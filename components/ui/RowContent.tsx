import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { Row } from '@/components/ui/Row';
import { Text, type TextTone } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/constants/theme';

type RowContentProps = {
  title: string;
  subtitle?: string;
  tone?: TextTone;
  trailing?: ReactNode;
};

const MIN_TEXT_WIDTH = 96;

/** The text of a list row. `trailing` wraps below it when both do not fit on one line. */
export const RowContent = memo(function RowContent({
  title,
  subtitle,
  tone,
  trailing,
}: RowContentProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <Row flex={1} gap="xs" isWrapping>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text weight="medium" tone={tone}>
          {title}
        </Text>
        <Caption text={subtitle} />
      </View>
      {typeof trailing === 'string' ? (
        <Text variant="label" tone="secondary" style={styles.trailing}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, minWidth: 'auto', maxWidth: '100%' },
  trailing: { flexShrink: 1 },
});

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  flush: { paddingHorizontal: 0 },
});
