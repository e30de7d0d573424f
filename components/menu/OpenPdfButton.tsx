import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { openPdf } from '@/lib/menuPdf/pdfFiles';
import type { FileStore } from '@/types/services';

type OpenPdfButtonProps = { fileStore: FileStore; pdfKey: string };

const DOWNLOAD_FILE_NAME = 'menu.pdf';

export function OpenPdfButton({ fileStore, pdfKey }: OpenPdfButtonProps) {
  const { t } = useTranslation();
  const openAction = useAction(async () =>
    openPdf(await fileStore.getUrl(pdfKey), DOWNLOAD_FILE_NAME),
  );

  return (
    <>
      {openAction.refusal && (
        <Banner tone="danger" message={t('menu.pdf.openFailed')} />
      )}
      <Button
        variant="tinted"
        icon="book-open"
        isSmall
        label={t('menu.pdf.open')}
        isLoading={openAction.isPending}
        onPress={() => void openAction.run()}
      />
    </>
  );
}
