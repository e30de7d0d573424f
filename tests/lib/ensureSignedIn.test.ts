import { FirebaseError } from 'firebase/app';
import { signInAnonymously } from 'firebase/auth';
import { ensureSignedIn } from '@/lib/auth/ensureSignedIn';

const mockAuth = { currentUser: null, authStateReady: jest.fn() };
jest.mock('firebase/auth', () => ({ signInAnonymously: jest.fn() }));
jest.mock('@/lib/firebase/client', () => ({
  getClient: () => ({ auth: mockAuth }),
}));

beforeEach(() => {
  jest.resetAllMocks();
  mockAuth.currentUser = null;
  signInAnonymously.mockResolvedValue({});
});

test('a saved user that is still being restored is not replaced', async () => {
  mockAuth.authStateReady.mockImplementation(async () => {
    await Promise.resolve();
    mockAuth.currentUser = { uid: 'saved' };
  });
  await ensureSignedIn();
  expect(signInAnonymously).not.toHaveBeenCalled();
});

test('concurrent calls create one user', async () => {
  await Promise.all([ensureSignedIn(), ensureSignedIn()]);
  expect(signInAnonymously).toHaveBeenCalledTimes(1);
});

test.each([
  ['auth/too-many-requests', 'signUpQuota'],
  ['auth/network-request-failed', 'network'],
  ['auth/admin-restricted-operation', 'signInUnavailable'],
])('%s is refused as %s', async (authCode, code) => {
  signInAnonymously.mockRejectedValue(new FirebaseError(authCode, authCode));
  await expect(ensureSignedIn()).rejects.toMatchObject({ refusal: { code } });
});
