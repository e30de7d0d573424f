import AsyncStorage from '@react-native-async-storage/async-storage';
import { updateCurrentUser } from 'firebase/auth';
import { RefusalError } from '@/domain/refusal';
import { mergeIntoAccount } from '@/lib/auth/mergeIntoAccount';
import { callFunction } from '@/lib/firebase/callFunction';
import { sessionStore } from '@/lib/session';
import { getUserData } from '@/lib/userData';

jest.mock('firebase/app', () => ({
  initializeApp: jest.fn(),
  deleteApp: jest.fn(),
}));
jest.mock('firebase/auth', () => ({
  initializeAuth: jest.fn(),
  signInWithCredential: async () => ({
    user: { getIdToken: async () => 'account-token' },
  }),
  updateCurrentUser: jest.fn(),
}));
jest.mock('@/lib/createId', () => ({ createId: () => 'device-1' }));
jest.mock('@/lib/firebase/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('@/lib/firebase/client', () => ({
  getClient: () => ({ auth: {}, config: {} }),
}));

beforeEach(async () => {
  jest.clearAllMocks();
  sessionStore.setState({
    user: { id: 'anonymous', isAnonymous: true, email: null },
  });
  callFunction.mockRejectedValue(new RefusalError('network'));
  getUserData().outbox.enqueueCommand({
    eventId: 'dinner',
    command: { type: 'removeCompanion', personId: 'ana' },
    subject: {},
  });
  // Lets the first delivery fail, which leaves the command queued.
  await new Promise(setImmediate);
  callFunction.mockClear();
});

afterEach(async () => {
  sessionStore.setState({ user: null });
  getUserData();
  await AsyncStorage.clear();
});

test('queued commands are sent before the merge', async () => {
  callFunction.mockResolvedValue(null);
  await mergeIntoAccount({});
  expect(callFunction.mock.calls.map(([name]) => name)).toEqual([
    'submitAnswer',
    'mergeAccounts',
  ]);
});

test('a command that cannot be sent stops the merge and keeps the session', async () => {
  await expect(mergeIntoAccount({})).rejects.toMatchObject({
    refusal: { code: 'unsentCommands' },
  });
  expect(updateCurrentUser).not.toHaveBeenCalled();
});

test('a merge removes the anonymous user’s records from the device', async () => {
  callFunction.mockResolvedValue(null);
  await mergeIntoAccount({});
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
