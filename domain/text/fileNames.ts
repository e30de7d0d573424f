const RESERVED_CHARACTERS = /[\s/\\:*?"<>|#%[\]{}^`]+/g;
/** The limit of APFS and ext4, in UTF-8 bytes. */
const MAX_FILE_NAME_BYTES = 255;

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/**
 * Lets `fileName` hold an event's title: replaces the characters that a file
 * system or a file URI reserves, and truncates a long name before its extension.
 */
export function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(RESERVED_CHARACTERS, '-');
  const extension = /\.\w{1,4}$/.exec(safeName)?.[0] ?? '';
  const characters = [...safeName.slice(0, safeName.length - extension.length)];
  while (countBytes(characters.join('') + extension) > MAX_FILE_NAME_BYTES)
    characters.pop();
  return characters.join('') + extension;
}
