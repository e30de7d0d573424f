import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';

export type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** At most two `IconButton`s. */
  actions?: ReactNode;
};

const MAX_FONT_SCALE = 1.4;

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  if (!title && !onBack && !actions) return null;

  return (
    <Row gap="md" style={styles.header}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack}
          isTinted
        />
      )}
      <Stack gap="none" flex={1}>
        {title ? (
          <Text
            variant={onBack ? 'heading' : 'title'}
            headingLevel={1}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions ? <Row gap="xs">{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.sm,
  },
});
