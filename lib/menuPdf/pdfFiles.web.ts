import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readAssetBytes({
  uri,
}: DocumentPickerAsset): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Uses a download link, because browsers block `window.open` after an asynchronous step. */
export async function openPdf(url: string, fileName: string): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = url;
  anchor.download = fileName;
  // Browsers ignore `download` for another origin and navigate instead.
  anchor.target = '_blank';
  anchor.click();
}
