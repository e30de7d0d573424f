import { useTranslation } from 'react-i18next';
import { BrandMark } from '@/components/brand/BrandMark';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getGreetingPeriod } from '@/domain/event/homeEvents';
import { getShownName } from '@/domain/names/shownName';
import { useNow } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const profile = useProfile().data;
  const dayPeriod = getGreetingPeriod(new Date(useNow()).getHours());
  const shownName = profile ? getShownName(profile) : '';

  return (
    <Row gap="md">
      <BrandMark />
      <Stack gap="none" flex={1}>
        <Text variant="label" tone="secondary">
          {t(`home.greetings.${dayPeriod}`)}
        </Text>
        <Text variant="title" numberOfLines={2}>
          {shownName || t('home.namelessGreeting')}
        </Text>
      </Stack>
      <IconButton
        icon="camera"
        label={t('join.scan.title')}
        isTinted
        onPress={() => navigation.navigate('Scan')}
      />
    </Row>
  );
}
