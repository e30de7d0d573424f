import { useEffect, useEffectEvent, useState } from 'react';
import { toRefusal } from '@/domain/refusal';
import { ensureSignedIn } from '@/lib/auth/ensureSignedIn';
import {
  pickPdf,
  type PickedPdf,
  type RejectedFile,
} from '@/lib/menuPdf/pickPdf';
import { removeUnsavedPdf } from '@/lib/menuPdf/removeUnsavedPdf';
import type { Refusal } from '@/schemas/refusal';
import type { FileStore } from '@/types/services';

type UploadState =
  | { status: 'idle' | 'unreadable' }
  | { status: 'rejected'; file: RejectedFile }
  | { status: 'uploading'; file: PickedPdf }
  | { status: 'failed'; file: PickedPdf; refusal: Refusal };

type PdfUploadOptions = {
  fileStore: FileStore;
  eventId: string;
  onUploaded: (key: string) => void;
};

/** Picks and uploads a PDF. An upload that completes after `abandonUpload` or unmounting is removed. */
export function usePdfUpload({
  fileStore,
  eventId,
  onUploaded,
}: PdfUploadOptions) {
  const [state, setState] = useState<UploadState>({ status: 'idle' });
  const [progress, setProgress] = useState(0);
  const reportUpload = useEffectEvent(onUploaded);

  useEffect(() => {
    if (state.status !== 'uploading') return;
    const { file } = state;
    let isAbandoned = false;

    async function uploadFile() {
      await ensureSignedIn();
      const key = await fileStore.put(eventId, {
        bytes: file.bytes,
        onProgress(fraction) {
          if (!isAbandoned) setProgress(fraction);
        },
      });
      if (isAbandoned) {
        removeUnsavedPdf(key, null);
        return;
      }
      reportUpload(key);
      setState({ status: 'idle' });
    }

    uploadFile().catch((error: unknown) => {
      if (!isAbandoned)
        setState({ status: 'failed', file, refusal: toRefusal(error) });
    });
    return () => {
      isAbandoned = true;
    };
  }, [state, fileStore, eventId]);

  function startUpload(file: PickedPdf) {
    setProgress(0);
    setState({ status: 'uploading', file });
  }

  async function chooseFile() {
    try {
      const file = await pickPdf();
      if (file === null) return;
      if ('problem' in file) setState({ status: 'rejected', file });
      else startUpload(file);
    } catch {
      setState({ status: 'unreadable' });
    }
  }

  function abandonUpload() {
    setState({ status: 'idle' });
  }

  return { state, progress, chooseFile, startUpload, abandonUpload };
}
