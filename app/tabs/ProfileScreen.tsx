import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { AccountSection } from '@/components/profile/AccountSection';
import { ContactSetting } from '@/components/profile/ContactSetting';
import { EventAppearancesSection } from '@/components/profile/EventAppearancesSection';
import { NamePreview } from '@/components/profile/NamePreview';
import { NamesSection } from '@/components/profile/NamesSection';
import {
  useProfileNamesForm,
  type ProfileNamesForm,
} from '@/components/profile/useProfileNamesForm';
import { AppScreen } from '@/components/shell/AppScreen';
import { PendingState } from '@/components/shell/PendingState';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { EMPTY_NAMES } from '@/domain/names/appearance';
import { toNameSettings, type NameSettings } from '@/domain/names/nameSettings';
import { getShownName } from '@/domain/names/shownName';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';

const EMPTY_SETTINGS: NameSettings = { names: EMPTY_NAMES, appearances: {} };

function SaveBar({ form }: { form: ProfileNamesForm }) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorBanner message={form.errorMessage} />
      <Row gap="md">
        <Button
          label={t('common.discard')}
          variant="ghost"
          isDisabled={form.isSaving}
          onPress={form.discardChanges}
        />
        <Stack flex={1}>
          <Button
            label={t('profile.names.save')}
            isLoading={form.isSaving}
            onPress={form.saveNames}
          />
        </Stack>
      </Row>
    </>
  );
}

function ProfileContent({ settings }: { settings: NameSettings }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const form = useProfileNamesForm(settings);

  return (
    <AppScreen
      isRoot
      hasTabBar
      title={t('profile.title')}
      subtitle={user?.email ?? t('profile.account.anonymous')}
      footer={form.isUnsaved ? <SaveBar form={form} /> : null}
      testID="profile-screen"
    >
      <FadeIn>
        <NamePreview
          shownName={getShownName(form.typedNames)}
          isUnsaved={form.isUnsaved}
        />
      </FadeIn>
      <FadeIn index={1}>
        <NamesSection form={form} appearances={settings.appearances} />
      </FadeIn>
      <EventAppearancesSection {...settings} />
      <Section
        title={t('profile.contacts.title')}
        subtitle={t('profile.contacts.subtitle')}
      >
        <ContactSetting kind="phone" />
        <ContactSetting kind="email" />
      </Section>
      <AccountSection />
    </AppScreen>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile();

  if (profile.status !== 'ready') {
    return (
      <AppScreen isRoot hasTabBar title={t('profile.title')}>
        <PendingState
          status={profile.status === 'loading' ? 'loading' : 'error'}
        />
        <AccountSection />
      </AppScreen>
    );
  }
  return (
    <ProfileContent
      settings={profile.data ? toNameSettings(profile.data) : EMPTY_SETTINGS}
    />
  );
}
