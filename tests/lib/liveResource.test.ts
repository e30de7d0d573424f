import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { openDeviceStorage } from '@/lib/deviceStorage';
import { CACHE_PREFIX, createLiveResource } from '@/lib/live/liveResource';

const RETAIN_MS = 1000;
const CACHE_NAME = `${CACHE_PREFIX}title`;
const storage = openDeviceStorage('marta');

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function subscribeToResource(sourceFields = {}) {
  const unlisten = jest.fn();
  const listen = jest.fn(() => unlisten);
  const resource = createLiveResource(
    {
      key: 'title',
      listen,
      cacheSchema: z.string(),
      retainMs: RETAIN_MS,
      ...sourceFields,
    },
    storage,
  );
  const unsubscribe = resource.subscribe(jest.fn());
  return {
    resource,
    listen,
    unlisten,
    unsubscribe,
    observer: listen.mock.calls[0][0],
  };
}

test('shows the cached data until the server replies', async () => {
  await storage.write(CACHE_NAME, 'cached');
  const { resource } = subscribeToResource();
  await flushPromises();
  expect(resource.getState()).toEqual({ status: 'ready', data: 'cached' });
});

test('a slow cache read does not replace the server’s data', async () => {
  await storage.write(CACHE_NAME, 'cached');
  const { resource, observer } = subscribeToResource();
  observer.onData('current');
  await flushPromises();
  expect(resource.getState().data).toBe('current');
});

test('ignores a damaged cache', async () => {
  await storage.write(CACHE_NAME, 42);
  const { resource } = subscribeToResource();
  await flushPromises();
  expect(resource.getState()).toEqual({ status: 'loading' });
});

test('caches the server’s data', async () => {
  subscribeToResource().observer.onData('current');
  expect(await storage.read(CACHE_NAME, z.string())).toBe('current');
});

test('stores nothing for a source without a cache schema', async () => {
  subscribeToResource({ cacheSchema: undefined }).observer.onData('current');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a denial removes the data from memory and from the device', async () => {
  const { resource, observer } = subscribeToResource();
  observer.onData('current');
  observer.onFailure('denied');
  await flushPromises();
  expect(resource.getState()).toEqual({ status: 'denied' });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('subscribers share one listener', () => {
  const { resource, listen } = subscribeToResource();
  resource.subscribe(jest.fn());
  expect(listen).toHaveBeenCalledTimes(1);
});

test('a subscriber that arrives within retainMs reuses the listener', () => {
  const { resource, unlisten, unsubscribe } = subscribeToResource();
  unsubscribe();
  jest.advanceTimersByTime(RETAIN_MS - 1);
  resource.subscribe(jest.fn());
  jest.advanceTimersByTime(RETAIN_MS);
  expect(unlisten).not.toHaveBeenCalled();
});

test('stops listening retainMs after the last subscriber leaves', () => {
  const { unlisten, unsubscribe } = subscribeToResource();
  unsubscribe();
  jest.advanceTimersByTime(RETAIN_MS);
  expect(unlisten).toHaveBeenCalledTimes(1);
});

test('retry restarts a failed listener', () => {
  const { resource, listen, observer } = subscribeToResource();
  observer.onFailure('error');
  resource.retry();
  expect(listen).toHaveBeenCalledTimes(2);
});
