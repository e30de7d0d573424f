import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import { PressableScale } from '@/components/ui/PressableScale';
import { RowContent, rowStyles } from '@/components/ui/RowContent';
import { Stack } from '@/components/ui/Stack';
import { spacing, type Tone } from '@/constants/theme';

type ExpandableSectionProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  /** The current choice, readable while the section is collapsed. */
  summary: string | null;
  /** Keeps the section open, so that an error is never hidden. */
  hasError?: boolean;
  children: ReactNode;
};

export function ExpandableSection({
  icon,
  tone,
  title,
  summary,
  hasError = false,
  children,
}: ExpandableSectionProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (hasError && !isOpen) setIsOpen(true);

  return (
    <View>
      <PressableScale
        aria-label={summary ? `${title}: ${summary}` : title}
        aria-expanded={isOpen}
        isRow
        onPress={() => setIsOpen(!isOpen)}
        style={rowStyles.row}
      >
        <IconChip icon={icon} tone={tone} size={36} />
        <RowContent title={title} subtitle={summary ?? undefined} />
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          size={18}
          tone="secondary"
        />
      </PressableScale>
      {isOpen && <Stack style={styles.content}>{children}</Stack>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
});
