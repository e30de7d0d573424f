import { useTranslation } from 'react-i18next';
import { CoverThumbnail } from '@/components/brand/CoverThumbnail';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { getEventNameChoice } from '@/domain/names/appearance';
import type { NameSettings } from '@/domain/names/nameSettings';
import { getMemberName } from '@/domain/names/shownName';
import { useMemberEvents } from '@/hooks/useMemberships';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Member } from '@/schemas/member';

export function EventAppearancesSection({ names, appearances }: NameSettings) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const memberEvents = [...(useMemberEvents().data ?? [])].sort(
    (first, second) => second.event.startsAt - first.event.startsAt,
  );
  if (memberEvents.length === 0) return null;

  function describeAppearance(member: Member): string {
    const appearance = appearances[member.eventId];
    const name = getMemberName(member);
    if (!getEventNameChoice(names, appearance).isNickname)
      return t('profile.events.asFullName', { name });
    const summary = t('profile.events.asNickname', { name });
    const sharesFullName = appearance?.shareFullName && names.fullName !== '';
    return sharesFullName
      ? `${summary}\n${t('profile.events.fullNameShared')}`
      : summary;
  }

  return (
    <Section
      title={t('profile.events.title')}
      subtitle={t('profile.events.subtitle')}
    >
      <ListGroup testID="event-appearances">
        {memberEvents.map(({ event, member }) => (
          <ListRow
            key={event.id}
            leading={
              <CoverThumbnail
                templateKey={event.templateKey}
                emoji={event.emoji}
                size={44}
              />
            }
            title={event.title}
            subtitle={describeAppearance(member)}
            onPress={() =>
              navigation.navigate('EventName', { eventId: event.id })
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
