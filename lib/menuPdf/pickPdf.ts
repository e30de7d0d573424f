import { getDocumentAsync } from 'expo-document-picker';
import {
  findPdfProblem,
  isPdfTooLarge,
  PDF_MIME_TYPE,
  type PdfProblem,
} from '@/domain/menu/pdfValidation';
import { readAssetBytes } from './pdfFiles';

export type PickedPdf = { fileName: string; bytes: Uint8Array<ArrayBuffer> };
export type RejectedFile = { fileName: string; problem: PdfProblem };

/** Opens the system file picker. Resolves to `null` if the user cancels. */
export async function pickPdf(): Promise<PickedPdf | RejectedFile | null> {
  const { assets } = await getDocumentAsync({
    type: PDF_MIME_TYPE,
    copyToCacheDirectory: true,
    base64: false,
  });
  const asset = assets?.[0];
  if (!asset) return null;

  const fileName = asset.name;
  // Checked before reading, so that a huge file is never loaded into memory.
  if (isPdfTooLarge(asset.size ?? 0)) return { fileName, problem: 'tooLarge' };
  const bytes = await readAssetBytes(asset);
  const problem = findPdfProblem(bytes);
  return problem ? { fileName, problem } : { fileName, bytes };
}
