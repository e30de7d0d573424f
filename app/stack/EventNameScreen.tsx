import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { EventNameFields } from '@/components/profile/EventNameFields';
import { NamePreview } from '@/components/profile/NamePreview';
import { useEventNameForm } from '@/components/profile/useEventNameForm';
import { AppScreen } from '@/components/shell/AppScreen';
import { EventGate } from '@/components/shell/EventGate';
import { PendingState } from '@/components/shell/PendingState';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { getEventNameChoice } from '@/domain/names/appearance';
import { toNameSettings, type NameSettings } from '@/domain/names/nameSettings';
import { getNameKey } from '@/domain/names/shownName';
import type { MemberEvent } from '@/hooks/useMemberships';
import { useProfile } from '@/hooks/useProfile';
import type { RouteProps } from '@/types/routes';

function EventNameContent({
  event,
  member,
  settings,
}: MemberEvent & { settings: NameSettings }) {
  const { t } = useTranslation();
  const form = useEventNameForm(event.id, settings);
  const { names, appearance } = form.draft;
  const { name, isNickname } = getEventNameChoice(names, appearance);

  return (
    <AppScreen
      title={t('profile.eventName.title')}
      subtitle={event.title}
      testID="event-name-screen"
      footer={
        <>
          <ErrorBanner message={form.errorMessage} />
          <Button
            label={t('common.save')}
            isLoading={form.isSaving}
            onPress={form.saveAppearance}
          />
        </>
      }
    >
      <FadeIn>
        <NamePreview
          shownName={name}
          nameMark={
            getNameKey(name) === member.nameKey ? member.nameMark : undefined
          }
          sharedFullName={
            appearance.shareFullName && isNickname ? names.fullName : undefined
          }
          isHiddenFromGuests={
            event.isGuestListHidden && member.role === 'guest'
          }
          isUnsaved={form.isUnsaved}
        />
      </FadeIn>
      <EventNameFields event={event} settings={settings} form={form} />
    </AppScreen>
  );
}

export function EventNameScreen({ route }: RouteProps<'EventName'>) {
  const { t } = useTranslation();
  const { status, data: profile } = useProfile();
  const title = t('profile.eventName.title');

  return (
    <EventGate eventId={route.params.eventId} title={title}>
      {(memberEvent) =>
        profile ? (
          <EventNameContent
            {...memberEvent}
            settings={toNameSettings(profile)}
          />
        ) : (
          <AppScreen title={title}>
            <PendingState status={status === 'ready' ? 'loading' : status} />
          </AppScreen>
        )
      }
    </EventGate>
  );
}
