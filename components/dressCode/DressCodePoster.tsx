import { LinearGradient } from 'expo-linear-gradient';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorRuleDetails } from '@/components/dressCode/guide/ColorRuleDetails';
import { Headlines } from '@/components/dressCode/guide/Headlines';
import { HostWords } from '@/components/dressCode/guide/HostWords';
import { VenueHints } from '@/components/dressCode/guide/VenueHints';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { fixedColors, radii, spacing } from '@/constants/theme';
import {
  listColorRuleKinds,
  normalizeDressCode,
} from '@/domain/dressCode/details';
import { useTheme } from '@/hooks/useTheme';
import type { DressCodeFields } from '@/schemas/dressCode';

type DressCodePosterProps = {
  fields: DressCodeFields;
  eventTitle: string;
  eventTime: string;
  /** Pass to `captureRef`. */
  ref?: Ref<View>;
};

/** Opaque and square-cornered, because chat apps fill transparent pixels with black. */
export function DressCodePoster({
  fields,
  eventTitle,
  eventTime,
  ref,
}: DressCodePosterProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const code = normalizeDressCode(fields);

  return (
    // Android cannot capture a view that layout flattening has removed.
    <View
      ref={ref}
      collapsable={false}
      testID="dress-code-poster"
      style={styles.poster}
    >
      <LinearGradient
        colors={[fixedColors.violet, fixedColors.deepViolet]}
        style={styles.frame}
      >
        <Stack gap="xxs" style={styles.header}>
          <Text
            variant="small"
            tone="onCover"
            align="center"
            style={styles.overline}
          >
            {t('dressCode.title')}
          </Text>
          <Text
            variant="title"
            tone="onCover"
            align="center"
            headingLevel={null}
          >
            {eventTitle}
          </Text>
          <Text variant="label" tone="onCover" align="center">
            {eventTime}
          </Text>
        </Stack>
        <Stack
          gap="lg"
          style={[styles.content, { backgroundColor: colors.surface }]}
        >
          <Headlines details={code} />
          {code.text !== null && <HostWords text={code.text} />}
          {listColorRuleKinds(code).map((kind) => (
            <ColorRuleDetails key={kind} kind={kind} rule={code[kind]} />
          ))}
          <VenueHints hints={code.hints} />
        </Stack>
        <Text variant="small" tone="onCover" align="center">
          {t('dressCode.posterCredit')}
        </Text>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  frame: { padding: spacing.md, gap: spacing.md },
  header: { padding: spacing.sm },
  overline: { textTransform: 'uppercase', letterSpacing: 1.6 },
  content: { padding: spacing.lg, borderRadius: radii.hero },
});
