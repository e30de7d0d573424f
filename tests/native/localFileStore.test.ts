import { File } from 'expo-file-system';
import { localFileStore } from '@/dev/standIns/localFileStore';
import { requestServerFile } from '@/dev/standIns/requestServerFile';
import { createPdfBuffer } from '@/tests/support/pdfFixtures';

jest.mock('@/dev/standIns/requestServerFile', () => ({
  requestServerFile: jest.fn(),
}));

const bytes = new Uint8Array(createPdfBuffer());

beforeEach(() => requestServerFile.mockReset());

test('an uploaded PDF opens from the file area without a download', async () => {
  const key = await localFileStore.put('event', { bytes });
  const url = await localFileStore.getUrl(key);
  expect(await new File(url).bytes()).toEqual(bytes);
  expect(requestServerFile.mock.calls).toEqual([['PUT', key, { bytes }]]);
});

test('a PDF from another device is downloaded once', async () => {
  requestServerFile.mockResolvedValue(bytes.buffer);
  await localFileStore.getUrl('event/remote.pdf');
  const url = await localFileStore.getUrl('event/remote.pdf');
  expect(await new File(url).bytes()).toEqual(bytes);
  expect(requestServerFile).toHaveBeenCalledTimes(1);
});

test('remove deletes both copies', async () => {
  const key = await localFileStore.put('event', { bytes });
  const url = await localFileStore.getUrl(key);
  await localFileStore.remove(key);
  expect(new File(url).exists).toBe(false);
  expect(requestServerFile).toHaveBeenLastCalledWith('DELETE', key);
});
