const RESERVED_CHARACTERS = /[\s/\\:*?"<>|#%[\]{}^`]+/g;

/** Replaces the characters that a file system or a file URI reserves, so that a name can hold an event's title. */
export function sanitizeFileName(fileName: string): string {
  return fileName.replace(RESERVED_CHARACTERS, '-');
}
