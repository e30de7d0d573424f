import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkAccountBanner } from '@/components/account/LinkAccountBanner';
import { InvitationPoster } from '@/components/share/InvitationPoster';
import { AppScreen } from '@/components/shell/AppScreen';
import { EventGate } from '@/components/shell/EventGate';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useCopyText } from '@/components/ui/useCopyText';
import { buildEventLink } from '@/domain/invitation/eventCode';
import { buildInvitationText } from '@/domain/invitation/invitation';
import { isAdministrator } from '@/domain/members/roles';
import { useEventFormat } from '@/hooks/useEventFormat';
import type { MemberEvent } from '@/hooks/useMemberships';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useShareImage } from '@/hooks/useShareImage';
import { useShareText } from '@/hooks/useShareText';
import { getAppConfig } from '@/lib/firebase/client';
import type { RouteProps } from '@/types/routes';

function JoiningClosedBanner({ event, member }: MemberEvent) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (event.status === 'active' && event.isJoiningOpen) return null;

  const settingsAction = {
    label: t('settings.title'),
    onPress: () => navigation.navigate('Settings', { eventId: event.id }),
  };
  return (
    <Banner
      tone="warning"
      icon="lock"
      message={t(
        event.status === 'cancelled'
          ? 'share.cancelled'
          : 'share.joiningClosed',
      )}
      action={isAdministrator(member) ? settingsAction : undefined}
    />
  );
}

function ShareContent({ event, member }: MemberEvent) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { dateOptions } = useEventFormat(event);
  const copyText = useCopyText();
  const shareText = useShareText();
  const { viewRef, shareImage, isPending } = useShareImage();
  const { linkOrigin } = getAppConfig();
  const link = buildEventLink(linkOrigin, event.code);

  return (
    <AppScreen
      title={t('share.title')}
      footer={
        <>
          <Button
            label={t('share.submit')}
            icon="share-2"
            onPress={() =>
              shareText(
                buildInvitationText(event, { ...dateOptions, linkOrigin }),
              )
            }
          />
          <Button
            label={t('share.openEvent')}
            variant="ghost"
            isSmall
            onPress={() => navigation.popTo('Event', { eventId: event.id })}
          />
        </>
      }
    >
      <JoiningClosedBanner event={event} member={member} />
      <InvitationPoster ref={viewRef} event={event} link={link} />
      <Row isWrapping>
        <Button
          label={t('share.copyLink')}
          icon="link"
          variant="secondary"
          isSmall
          onPress={() => copyText(link, t('share.linkCopied'))}
          style={styles.action}
        />
        <Button
          label={t('share.shareImage')}
          icon="image"
          variant="secondary"
          isSmall
          isLoading={isPending}
          onPress={() =>
            shareImage(t('share.imageFileName', { code: event.code }))
          }
          style={styles.action}
        />
      </Row>
      <LinkAccountBanner />
    </AppScreen>
  );
}

export function ShareScreen({ route }: RouteProps<'Share'>) {
  const { t } = useTranslation();

  return (
    <EventGate eventId={route.params.eventId} title={t('share.title')}>
      {(memberEvent) => <ShareContent {...memberEvent} />}
    </EventGate>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
