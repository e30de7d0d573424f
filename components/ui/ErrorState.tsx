import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';

type ErrorStateProps = {
  title?: string;
  message?: string;
  onRetry?: () => void;
};

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <View role="alert">
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={title ?? t('common.errorTitle')}
        message={message ?? t('common.errorMessage')}
        action={
          onRetry && {
            label: t('common.retry'),
            icon: 'refresh-cw',
            onPress: onRetry,
          }
        }
      />
    </View>
  );
}
