import { createId } from '@/lib/createId';
import type { FileStore } from '@/types/services';
import {
  findDeviceFile,
  removeDeviceFile,
  writeDeviceFile,
} from './deviceFiles';
import { requestServerFile } from './requestServerFile';

/** Keeps PDFs in the app's file area. The `devFiles` function validates them and syncs them between devices. */
export const localFileStore: FileStore = {
  async put(eventId, upload) {
    const key = `${eventId}/menu-${createId().slice(0, 8)}.pdf`;
    await requestServerFile('PUT', key, upload);
    writeDeviceFile(key, upload.bytes);
    return key;
  },

  async getUrl(key) {
    const localUrl = findDeviceFile(key);
    if (localUrl) return localUrl;
    const content = await requestServerFile('GET', key);
    return writeDeviceFile(key, new Uint8Array(content));
  },

  async remove(key) {
    removeDeviceFile(key);
    await requestServerFile('DELETE', key);
  },
};
