import { File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sanitizeFileName } from '@/domain/text/fileNames';
import type { SharedFile, ShareOutcome } from '@/types/sharing';

/** Android never reports a dismissal. */
export async function shareText(text: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}

/** Writes the file to the cache directory and opens the system share sheet. */
export async function shareFile({
  fileName,
  mimeType,
  content,
  encoding = 'utf8',
}: SharedFile): Promise<void> {
  const file = new File(Paths.cache, sanitizeFileName(fileName));
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}

/** Rejects when no installed app handles `url`. */
export async function openLink(url: string): Promise<void> {
  await openURL(url);
}
