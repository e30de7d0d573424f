import { useTranslation } from 'react-i18next';
import { TopicRow } from '@/components/profile/TopicRow';
import { AppScreen } from '@/components/shell/AppScreen';
import { FadeIn } from '@/components/ui/FadeIn';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';

const TOPIC_GROUPS = [
  {
    audience: 'guests',
    topics: [
      { key: 'join', icon: 'log-in', tone: 'primary' },
      { key: 'pay', icon: 'credit-card', tone: 'teal' },
      { key: 'answers', icon: 'edit-3', tone: 'yellow' },
      { key: 'offline', icon: 'wifi-off', tone: 'coral' },
      { key: 'recovery', icon: 'smartphone', tone: 'primary' },
    ],
  },
  {
    audience: 'organizers',
    topics: [
      { key: 'guests', icon: 'user-plus', tone: 'teal' },
      { key: 'debts', icon: 'pie-chart', tone: 'yellow' },
      { key: 'administrators', icon: 'shield', tone: 'primary' },
      { key: 'code', icon: 'refresh-cw', tone: 'coral' },
    ],
  },
] as const;

export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <AppScreen title={t('help.title')}>
      {TOPIC_GROUPS.map(({ audience, topics }, index) => (
        <FadeIn key={audience} index={index}>
          <Section title={t(`help.groups.${audience}`)}>
            <ListGroup>
              {topics.map(({ key, ...chipProps }) => (
                <TopicRow
                  key={key}
                  {...chipProps}
                  title={t(`help.topics.${key}.title`)}
                  body={t(`help.topics.${key}.body`)}
                />
              ))}
            </ListGroup>
          </Section>
        </FadeIn>
      ))}
    </AppScreen>
  );
}
