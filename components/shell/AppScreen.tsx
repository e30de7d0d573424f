import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export type AppScreenProps = ScreenProps & {
  /** A root screen has no back button. */
  isRoot?: boolean;
};

/** A `Screen` with a working back button and the Offline banner. */
export function AppScreen({
  isRoot = false,
  banner,
  ...screenProps
}: AppScreenProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOffline = useIsOffline();

  return (
    <Screen
      onBack={isRoot ? undefined : () => navigation.goBack()}
      {...screenProps}
      banner={
        <>
          {isOffline && (
            <Banner
              tone="warning"
              icon="wifi-off"
              title={t('shell.offline')}
              testID="offline-banner"
            />
          )}
          {banner}
        </>
      }
    />
  );
}
