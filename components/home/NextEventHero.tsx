import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DressCodeDetail } from '@/components/event/DressCodeDetail';
import { EventHero } from '@/components/event/EventHero';
import { Badge } from '@/components/ui/Badge';
import { PressableScale } from '@/components/ui/PressableScale';
import { Row } from '@/components/ui/Row';
import { radii } from '@/constants/theme';
import { formatCountdown } from '@/domain/event/homeEvents';
import { useNow } from '@/hooks/useNow';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useTheme } from '@/hooks/useTheme';
import type { EventRecord } from '@/schemas/event';

type NextEventHeroProps = { event: EventRecord };

export function NextEventHero({ event }: NextEventHeroProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { shadows } = useTheme();
  const now = useNow();

  return (
    <PressableScale
      testID="next-event"
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
      style={[styles.hero, { boxShadow: shadows.floating }]}
    >
      <EventHero
        event={event}
        badge={
          <Row gap="xs" isWrapping>
            <Badge tone="onCover" label={t('home.nextEvent')} />
            <Badge
              tone="yellow"
              icon="clock"
              label={formatCountdown(event, now, t)}
            />
          </Row>
        }
      >
        <DressCodeDetail fields={event} numberOfLines={2} />
      </EventHero>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radii.hero },
});
