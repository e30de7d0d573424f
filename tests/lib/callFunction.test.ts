import { FunctionsError, httpsCallable } from 'firebase/functions';
import { connectionStore, isOffline } from '@/lib/connection';
import { callFunction } from '@/lib/firebase/callFunction';

jest.mock('firebase/functions', () => ({
  ...jest.requireActual('firebase/functions'),
  httpsCallable: jest.fn(),
}));
jest.mock('@/lib/firebase/client', () => ({ getClient: () => ({}) }));

/** Makes a call that gets no reply. `connectionState` is set while it is in flight. */
async function callWithoutReply(connectionState = {}) {
  httpsCallable.mockReturnValue(async () => {
    connectionStore.setState(connectionState);
    throw new FunctionsError('internal', 'internal');
  });
  await expect(callFunction('checkConnection', {})).rejects.toThrow();
}

beforeEach(() => connectionStore.setState(connectionStore.getInitialState()));

test('a call without a reply counts as offline', async () => {
  await callWithoutReply();
  expect(isOffline(connectionStore.getState())).toBe(true);
});

test.each([
  ['is in the background', null],
  ['has returned from the background', Number.MAX_SAFE_INTEGER],
])(
  'an interrupted call does not count as offline if the app %s',
  async (_, foregroundSince) => {
    await callWithoutReply({ foregroundSince });
    expect(isOffline(connectionStore.getState())).toBe(false);
  },
);
