import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { describeRefusal } from '@/domain/refusal';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { Refusal } from '@/schemas/refusal';

type PublishFooterProps = {
  refusal: Refusal | null;
  isPending: boolean;
  onPublish: () => void;
};

export function PublishFooter({
  refusal,
  isPending,
  onPublish,
}: PublishFooterProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  function getMessage(): string | null {
    if (isOffline || refusal?.code === 'network')
      return t('wizard.publishOffline');
    if (refusal?.code === 'notOrganizer') return t('wizard.publishedByOther');
    return refusal && describeRefusal(refusal, t);
  }
  const message = getMessage();

  return (
    <>
      {message !== null && (
        <Banner tone={refusal ? 'danger' : 'info'} message={message} />
      )}
      <Button
        icon="send"
        label={t('wizard.publish')}
        isLoading={isPending}
        onPress={onPublish}
      />
    </>
  );
}
