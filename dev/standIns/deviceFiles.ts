import { File, Paths } from 'expo-file-system';

function getFile(key: string): File {
  return new File(Paths.cache, 'menus', key);
}

/** Returns the address of the stored copy of `key`, or `null` if there is none. */
export function findDeviceFile(key: string): string | null {
  const file = getFile(key);
  return file.exists ? file.uri : null;
}

/** Returns the address of the stored copy. */
export function writeDeviceFile(
  key: string,
  bytes: Uint8Array<ArrayBuffer>,
): string {
  const file = getFile(key);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file.uri;
}

export function removeDeviceFile(key: string): void {
  const file = getFile(key);
  if (file.exists) file.delete();
}
