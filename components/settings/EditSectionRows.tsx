import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { summarizeSections } from '@/domain/event/sectionSummaries';
import { useLanguage } from '@/hooks/useLanguage';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { EventRecord } from '@/schemas/event';

type EditSectionRowsProps = { event: EventRecord };

const ROWS = [
  { section: 'details', icon: 'calendar', tone: 'primary' },
  { section: 'menu', icon: 'book-open', tone: 'coral' },
  { section: 'dressCode', icon: 'star', tone: 'yellow' },
  { section: 'questions', icon: 'check-square', tone: 'primary' },
  { section: 'howToPay', icon: 'credit-card', tone: 'teal' },
  { section: 'schedule', icon: 'clock', tone: 'coral' },
] as const;

export function EditSectionRows({ event }: EditSectionRowsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const summaries = summarizeSections(event, { t, language });

  return (
    <Section title={t('settings.sections.title')}>
      <ListGroup>
        {ROWS.map(({ section, icon, tone }) => (
          <ListRow
            key={section}
            icon={icon}
            tone={tone}
            title={t(`settings.sections.${section}`)}
            subtitle={summaries[section] ?? t('settings.notSet')}
            onPress={() =>
              navigation.navigate('EditEvent', { eventId: event.id, section })
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
