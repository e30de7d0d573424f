import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PDF_MIME_TYPE } from '@/domain/menu/pdfValidation';

export function readAssetBytes({
  uri,
}: DocumentPickerAsset): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

/** Opens the system sheet for `url`. expo-sharing accepts only local files, so a remote one is downloaded as `fileName`. */
export async function openPdf(url: string, fileName: string): Promise<void> {
  const file = url.startsWith('file:')
    ? new File(url)
    : await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
        idempotent: true,
      });
  await shareAsync(file.uri, { mimeType: PDF_MIME_TYPE, UTI: 'com.adobe.pdf' });
}
