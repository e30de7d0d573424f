import { LIMITS } from '@/constants/limits';

export const PDF_MIME_TYPE = 'application/pdf';

export type PdfProblem = 'notPdf' | 'tooLarge';

const PDF_SIGNATURE = '%PDF-';
/** PDF readers accept the signature anywhere in this many leading bytes. */
const HEADER_LENGTH = 1024;

export function isPdfTooLarge(byteCount: number): boolean {
  return byteCount > LIMITS.menuPdfBytes;
}

/** Checks the content, because a file's name and MIME type can be wrong. */
export function findPdfProblem(bytes: Uint8Array): PdfProblem | null {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH));
  if (!header.includes(PDF_SIGNATURE)) return 'notPdf';
  return isPdfTooLarge(bytes.byteLength) ? 'tooLarge' : null;
}
