import { PDF_MIME_TYPE } from '@/domain/menu/pdfValidation';

/** expo-file-system has no web version, so a browser holds its copies as object URLs. */
const objectUrls = new Map<string, string>();

export function findDeviceFile(key: string): string | null {
  return objectUrls.get(key) ?? null;
}

export function writeDeviceFile(
  key: string,
  bytes: Uint8Array<ArrayBuffer>,
): string {
  const url = URL.createObjectURL(new Blob([bytes], { type: PDF_MIME_TYPE }));
  objectUrls.set(key, url);
  return url;
}

export function removeDeviceFile(key: string): void {
  const url = objectUrls.get(key);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(key);
}
