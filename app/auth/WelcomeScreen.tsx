import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GoogleButton } from '@/components/account/GoogleButton';
import { LabeledDivider } from '@/components/account/LabeledDivider';
import { WelcomeIllustration } from '@/components/brand/WelcomeIllustration';
import { Wordmark } from '@/components/brand/Wordmark';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FeatureCards } from '@/components/welcome/FeatureCards';
import { spacing } from '@/constants/theme';
import { useRootNavigation } from '@/hooks/useRootNavigation';

const ILLUSTRATION_HEIGHT_RATIO = 0.23;
/** Below this window height the feature cards follow the buttons, so that Create and Join need no scrolling. */
const COMPACT_HEIGHT = 720;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { height } = useWindowDimensions();
  const isCompact = height < COMPACT_HEIGHT;

  return (
    <Screen testID="welcome-screen">
      <Row justify="space-between" isWrapping>
        <Wordmark />
        <Button
          label={t('home.welcome.privacy')}
          variant="ghost"
          isSmall
          onPress={() => navigation.navigate('Privacy')}
        />
      </Row>
      <Stack gap="lg" justify="center" style={styles.introduction}>
        <FadeIn>
          <Text variant="display" align="center">
            {t('home.welcome.headline')}
            {'\n'}
            <Text variant="display" tone="primary" headingLevel={null}>
              {t('home.welcome.headlineAccent')}
            </Text>
          </Text>
        </FadeIn>
        <FadeIn index={1}>
          <WelcomeIllustration height={height * ILLUSTRATION_HEIGHT_RATIO} />
        </FadeIn>
        {!isCompact && (
          <FadeIn index={2}>
            <FeatureCards />
          </FadeIn>
        )}
      </Stack>
      <Stack gap="sm">
        <Button
          label={t('home.create')}
          icon="plus"
          onPress={() => navigation.navigate('CreateEvent')}
        />
        <Button
          label={t('home.join')}
          icon="log-in"
          variant="secondary"
          onPress={() => navigation.navigate('Join')}
        />
        <LabeledDivider
          label={t('home.welcome.accountDivider')}
          style={styles.divider}
        />
        <GoogleButton />
        <Button
          label={t('home.welcome.continueWithEmail')}
          icon="mail"
          variant="ghost"
          isSmall
          onPress={() => navigation.navigate('Account', { mode: 'signIn' })}
        />
      </Stack>
      {isCompact && <FeatureCards />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1 },
  divider: { paddingVertical: spacing.sm },
});
