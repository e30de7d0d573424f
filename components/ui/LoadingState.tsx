import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { radii, sizes } from '@/constants/theme';

type LoadingStateProps = { hasHero?: boolean; rowCount?: number };

export function LoadingState({
  hasHero = false,
  rowCount = 4,
}: LoadingStateProps) {
  const { t } = useTranslation();

  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="xl"
    >
      {hasHero && <Skeleton height={sizes.hero} radius={radii.hero} />}
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton
            height={sizes.control}
            width={sizes.control}
            radius={radii.card}
          />
          <Stack gap="sm" flex={1}>
            <Skeleton width="70%" />
            <Skeleton width="45%" height={12} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
