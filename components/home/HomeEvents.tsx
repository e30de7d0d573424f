import { useTranslation } from 'react-i18next';
import { EventRow } from '@/components/home/EventRow';
import { NextEventHero } from '@/components/home/NextEventHero';
import { NextEventTiles } from '@/components/home/NextEventTiles';
import { StartTiles } from '@/components/home/StartTiles';
import { FadeIn } from '@/components/ui/FadeIn';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { groupHomeEvents } from '@/domain/event/homeEvents';
import type { MemberEvent } from '@/hooks/useMemberships';
import { useNow } from '@/hooks/useNow';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUnreadNotices } from '@/hooks/useUnreadNotices';

type HomeEventsProps = { memberEvents: MemberEvent[] };

export function HomeEvents({ memberEvents }: HomeEventsProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const unreadNotices = useUnreadNotices(
    memberEvents.map(({ member }) => member),
  );
  const { next, organizing, attending, past } = groupHomeEvents(
    memberEvents,
    useNow(),
  );

  function renderRow({ event }: MemberEvent) {
    const unreadCount = unreadNotices.filter(
      ({ eventId }) => eventId === event.id,
    ).length;
    return <EventRow key={event.id} event={event} unreadCount={unreadCount} />;
  }

  return (
    <>
      <Stack>
        {next && (
          <FadeIn>
            <NextEventHero event={next.event} />
          </FadeIn>
        )}
        <FadeIn index={1}>
          {next ? (
            <NextEventTiles {...next} />
          ) : (
            <StartTiles
              onSelect={(routeName) => navigation.navigate(routeName)}
            />
          )}
        </FadeIn>
      </Stack>
      <FadeIn index={2}>
        <Section title={t('home.organizing')}>
          <ListGroup testID="organizing-events">
            {organizing.map(renderRow)}
            {organizing.length === 0 && (
              <ListRow
                icon="plus"
                tone="coral"
                title={t('home.organizingEmpty')}
                subtitle={t('home.createDetail')}
                onPress={() => navigation.navigate('CreateEvent')}
              />
            )}
          </ListGroup>
        </Section>
      </FadeIn>
      <FadeIn index={3}>
        <Section title={t('home.attending')}>
          <ListGroup testID="attending-events">
            {attending.map(renderRow)}
            {attending.length === 0 && (
              <ListRow
                icon="log-in"
                tone="teal"
                title={t('home.attendingEmpty')}
                subtitle={t('home.joinDetail')}
                onPress={() => navigation.navigate('Join')}
              />
            )}
          </ListGroup>
        </Section>
      </FadeIn>
      {past.length > 0 && (
        <Section title={t('home.past')}>
          <ListGroup testID="past-events">{past.map(renderRow)}</ListGroup>
        </Section>
      )}
    </>
  );
}
