import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/constants/theme';

type CollapsibleProps = {
  title?: string;
  isInitiallyOpen?: boolean;
  /** Opens the content when it becomes true, for example when a field inside has an error. */
  shouldOpen?: boolean;
  children: ReactNode;
};

export function Collapsible({
  title,
  isInitiallyOpen = false,
  shouldOpen = false,
  children,
}: CollapsibleProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (shouldOpen && !isOpen) setIsOpen(true);

  return (
    <Stack gap="sm">
      <PressableScale
        aria-expanded={isOpen}
        isRow
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <Text weight="semibold" tone="primary" style={styles.title}>
          {title ?? t('common.moreOptions')}
        </Text>
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          size={18}
          tone="primary"
        />
      </PressableScale>
      {isOpen && <Stack gap="lg">{children}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.sm,
  },
  title: { flexShrink: 1 },
});
