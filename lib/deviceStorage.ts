import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';
import { FORMAT_VERSION } from '@/constants/storageFormat';

/** The owner of records that exist before anyone signs in. */
export const DEVICE_OWNER_ID = 'device';

/** A damaged record reads as a missing one, so that it cannot stop the app from starting. */
function parseRecord<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return text === null ? undefined : schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

/** Returns the JSON records of one owner: a user id, or `DEVICE_OWNER_ID`. */
export function openDeviceStorage(ownerId: string) {
  const toKey = (name: string) =>
    `brindalo/${FORMAT_VERSION}/${ownerId}/${name}`;
  const listKeys = async (namePrefix: string) =>
    (await AsyncStorage.getAllKeys()).filter((key) =>
      key.startsWith(toKey(namePrefix)),
    );

  return {
    async read<Value>(
      name: string,
      schema: z.ZodType<Value>,
    ): Promise<Value | undefined> {
      return parseRecord(await AsyncStorage.getItem(toKey(name)), schema);
    },
    async readAll<Value>(
      namePrefix: string,
      schema: z.ZodType<Value>,
    ): Promise<Value[]> {
      const entries = await AsyncStorage.multiGet(await listKeys(namePrefix));
      return entries
        .map(([, text]) => parseRecord(text, schema))
        .filter((value) => value !== undefined);
    },
    write: (name: string, value: unknown) =>
      AsyncStorage.setItem(toKey(name), JSON.stringify(value)),
    remove: (name: string) => AsyncStorage.removeItem(toKey(name)),
    /** With no `namePrefix`, removes every record of this owner. */
    removeAll: async (namePrefix = '') =>
      AsyncStorage.multiRemove(await listKeys(namePrefix)),
  };
}

export type DeviceStorage = ReturnType<typeof openDeviceStorage>;
