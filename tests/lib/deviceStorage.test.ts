import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { openDeviceStorage } from '@/lib/deviceStorage';

const schema = z.object({ count: z.int() });
const storage = openDeviceStorage('marta');

async function writeRawRecord(name, text) {
  await storage.write(name, null);
  const key = (await AsyncStorage.getAllKeys()).find((candidate) =>
    candidate.endsWith(name),
  );
  await AsyncStorage.setItem(key, text);
}

beforeEach(() => AsyncStorage.clear());

test('reads a record back', async () => {
  await storage.write('draft', { count: 1 });
  expect(await storage.read('draft', schema)).toEqual({ count: 1 });
});

test.each([
  ['truncated JSON', '{"count":'],
  ['an empty string', ''],
  ['null', 'null'],
  ['another shape', '{"count":"one"}'],
])('reads %s as a missing record', async (_, text) => {
  await writeRawRecord('draft', text);
  expect(await storage.read('draft', schema)).toBeUndefined();
});

test('readAll skips a damaged record and keeps the others', async () => {
  await writeRawRecord('outbox/1', '{');
  await storage.write('outbox/2', { count: 2 });
  expect(await storage.readAll('outbox/', schema)).toEqual([{ count: 2 }]);
});

test('an owner does not read the records of an owner whose id starts with its own', async () => {
  await openDeviceStorage('marta2').write('draft', { count: 1 });
  expect(await storage.readAll('', schema)).toEqual([]);
});

test('removeAll with a prefix keeps the other records', async () => {
  await storage.write('cache/1', { count: 1 });
  await storage.write('outbox/1', { count: 2 });
  await storage.removeAll('cache/');
  expect(await storage.readAll('', schema)).toEqual([{ count: 2 }]);
});

test('removeAll keeps the records of other owners', async () => {
  await openDeviceStorage('pepe').write('draft', { count: 1 });
  await storage.removeAll();
  expect(await openDeviceStorage('pepe').read('draft', schema)).toEqual({
    count: 1,
  });
});
