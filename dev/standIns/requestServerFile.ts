import { FUNCTIONS_REGION } from '@/constants/backend';
import { DEV_ORIGIN } from '@/dev/devOrigin';
import { DEV_PROJECT_ID, EMULATOR_PORTS } from '@/dev/emulatorSettings';
import { PDF_MIME_TYPE } from '@/domain/menu/pdfValidation';
import { RefusalError } from '@/domain/refusal';
import { getClient } from '@/lib/firebase/client';
import type { RefusalCode } from '@/schemas/refusal';
import type { FileUpload } from '@/types/services';

const ENDPOINT = `http://${DEV_ORIGIN.hostname}:${EMULATOR_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/devFiles`;
const TIMEOUT_MS = 60_000;

const REFUSALS_BY_STATUS: Record<number, RefusalCode> = {
  400: 'invalidInput',
  403: 'accessDenied',
  404: 'accessDenied',
  413: 'tooLarge',
  415: 'invalidInput',
};

/** Calls the `devFiles` function. Uses XMLHttpRequest because `fetch` reports no upload progress. */
export async function requestServerFile(
  method: 'GET' | 'PUT' | 'DELETE',
  key: string,
  upload?: FileUpload,
): Promise<ArrayBuffer> {
  const idToken = await getClient().auth.currentUser?.getIdToken();
  if (!idToken) throw new RefusalError('signInRequired');

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, `${ENDPOINT}?key=${encodeURIComponent(key)}`);
    request.responseType = 'arraybuffer';
    request.timeout = TIMEOUT_MS;
    request.setRequestHeader('Authorization', `Bearer ${idToken}`);
    if (upload) {
      request.setRequestHeader('Content-Type', PDF_MIME_TYPE);
      request.upload.onprogress = ({ loaded, total }) =>
        upload.onProgress?.(loaded / total);
    }
    request.onerror = request.ontimeout = () =>
      reject(new RefusalError('network'));
    request.onload = () => {
      if (request.status < 400) resolve(request.response);
      else
        reject(
          new RefusalError(REFUSALS_BY_STATUS[request.status] ?? 'serverFault'),
        );
    };
    request.send(upload?.bytes);
  });
}
