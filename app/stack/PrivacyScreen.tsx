import { useTranslation } from 'react-i18next';
import { TopicRow } from '@/components/profile/TopicRow';
import { AppScreen } from '@/components/shell/AppScreen';
import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { IconChip } from '@/components/ui/IconChip';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';

const TOPICS = [
  { key: 'names', icon: 'user', tone: 'primary' },
  { key: 'contacts', icon: 'phone', tone: 'teal' },
  { key: 'answers', icon: 'check-square', tone: 'yellow' },
  { key: 'exports', icon: 'share', tone: 'coral' },
  { key: 'storage', icon: 'database', tone: 'primary' },
  { key: 'deletion', icon: 'trash-2', tone: 'teal' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <AppScreen title={t('privacy.title')}>
      <FadeIn>
        <Card tone="primary" gap="sm" padding="xl">
          <IconChip icon="shield" isOnTint />
          <Text variant="heading">{t('privacy.headline')}</Text>
          <Text>{t('privacy.summary')}</Text>
        </Card>
      </FadeIn>
      <FadeIn index={1}>
        <ListGroup>
          {TOPICS.map(({ key, ...chipProps }) => (
            <TopicRow
              key={key}
              {...chipProps}
              title={t(`privacy.topics.${key}.title`)}
              body={t(`privacy.topics.${key}.body`)}
            />
          ))}
        </ListGroup>
      </FadeIn>
    </AppScreen>
  );
}
