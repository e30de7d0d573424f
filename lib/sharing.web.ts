import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { sanitizeFileName } from '@/domain/text/fileNames';
import type { SharedFile, ShareOutcome } from '@/types/sharing';

/** Safari reads an object URL only after its download prompt is answered. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Copies `text` where the browser has no share sheet or refuses to open it. */
export async function shareText(text: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError')
      return 'dismissed';
    if (await setStringAsync(text)) return 'copied';
    throw error;
  }
}

/** Downloads the file. */
export async function shareFile({
  fileName,
  mimeType,
  content,
  encoding,
}: SharedFile): Promise<void> {
  const data =
    encoding === 'base64'
      ? Uint8Array.from(atob(content), (character) => character.charCodeAt(0))
      : content;
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  anchor.download = sanitizeFileName(fileName);
  anchor.click();
  setTimeout(() => URL.revokeObjectURL(anchor.href), OBJECT_URL_LIFETIME_MS);
}

/** Opens `url` in a new tab; expo-linking would replace the app's own page. */
export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url);
}
