import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CoverThumbnail } from '@/components/brand/CoverThumbnail';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export function CodeIntroduction() {
  const { t } = useTranslation();

  return (
    <Stack gap="sm" align="center">
      <Row aria-hidden gap="md" style={styles.covers}>
        <View style={styles.leftCover}>
          <CoverThumbnail templateKey="dinner" size={64} />
        </View>
        <CoverThumbnail templateKey="birthday" size={88} />
        <View style={styles.rightCover}>
          <CoverThumbnail templateKey="wedding" size={64} />
        </View>
      </Row>
      <Text variant="title" align="center" headingLevel={2}>
        {t('join.codeTitle')}
      </Text>
      <Text tone="secondary" align="center">
        {t('join.codeMessage')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  covers: { paddingVertical: spacing.md },
  leftCover: { transform: [{ translateY: spacing.sm }, { rotate: '-10deg' }] },
  rightCover: { transform: [{ translateY: spacing.sm }, { rotate: '10deg' }] },
});
