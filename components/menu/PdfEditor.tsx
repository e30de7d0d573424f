import { useEffectEvent, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenPdfButton } from '@/components/menu/OpenPdfButton';
import { usePdfUpload } from '@/components/menu/usePdfUpload';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { describeRefusal } from '@/domain/refusal';
import type { FileStore } from '@/types/services';

type PdfEditorProps = {
  fileStore: FileStore;
  eventId: string;
  pdfKey: string | null;
  onChange: (pdfKey: string | null) => void;
  onBusyChange: (isBusy: boolean) => void;
};

export function PdfEditor({
  fileStore,
  eventId,
  pdfKey,
  onChange,
  onBusyChange,
}: PdfEditorProps) {
  const { t } = useTranslation();
  const { state, progress, chooseFile, startUpload, abandonUpload } =
    usePdfUpload({
      fileStore,
      eventId,
      onUploaded: onChange,
    });
  const isBusy = state.status === 'uploading' || state.status === 'failed';
  const reportBusy = useEffectEvent(onBusyChange);

  // A layout effect, so that Next is unblocked in the frame that shows the upload as done.
  useLayoutEffect(() => {
    if (!isBusy) return;
    reportBusy(true);
    return () => reportBusy(false);
  }, [isBusy]);

  if (state.status === 'uploading') {
    return (
      <Card>
        <CardHeader
          icon="upload-cloud"
          tone="primary"
          title={state.file.fileName}
          action={
            <IconButton
              icon="x"
              tone="neutral"
              label={t('menu.pdf.cancel')}
              onPress={abandonUpload}
            />
          }
          subtitle={t('menu.pdf.progress', {
            percent: Math.round(progress * 100),
          })}
        />
        <ProgressBar label={t('menu.pdf.uploading')} value={progress} max={1} />
      </Card>
    );
  }

  return (
    <Stack>
      {state.status === 'unreadable' && (
        <Banner tone="danger" message={t('menu.pdf.unreadable')} />
      )}
      {state.status === 'rejected' && (
        <Banner
          tone="danger"
          message={t(`menu.pdf.${state.file.problem}`, {
            fileName: state.file.fileName,
          })}
        />
      )}
      {state.status === 'failed' && (
        <Banner
          tone="danger"
          title={t('menu.pdf.uploadFailed', { fileName: state.file.fileName })}
          message={describeRefusal(state.refusal, t)}
          onDismiss={abandonUpload}
          action={{
            label: t('common.retry'),
            icon: 'refresh-cw',
            onPress: () => startUpload(state.file),
          }}
        />
      )}
      {pdfKey === null ? (
        <Card>
          <CardHeader
            icon="file-text"
            tone="coral"
            title={t('menu.pdf.emptyTitle')}
            subtitle={t('menu.pdf.emptyMessage')}
          />
          <Button
            variant="tinted"
            icon="upload"
            label={t('menu.pdf.choose')}
            onPress={() => void chooseFile()}
          />
        </Card>
      ) : (
        <Card>
          <CardHeader
            icon="check-circle"
            tone="success"
            title={t('menu.pdf.fileTitle')}
            subtitle={t('menu.pdf.attached')}
            action={
              <IconButton
                icon="trash-2"
                tone="neutral"
                label={t('menu.pdf.remove')}
                onPress={() => onChange(null)}
              />
            }
          />
          <OpenPdfButton fileStore={fileStore} pdfKey={pdfKey} />
          <Button
            variant="ghost"
            icon="upload"
            isSmall
            label={t('menu.pdf.replace')}
            onPress={() => void chooseFile()}
          />
        </Card>
      )}
    </Stack>
  );
}
