// Import this before any app module. It replaces Firebase with `mockLiveData`, keyed by document path or query name.
import '@/tests/support/linkedAppMocks';

export const mockLiveData = new Map();

jest.mock('firebase/auth', () => ({ signOut: jest.fn() }));
jest.mock('@/lib/auth/signIn', () => ({
  signInWithEmail: jest.fn(async () => 'signedIn'),
  signUpWithEmail: jest.fn(async () => 'signedIn'),
  requestPasswordReset: jest.fn(),
}));
jest.mock('@/lib/contacts', () => ({ saveContact: jest.fn() }));
jest.mock('@/lib/guestPages', () => ({ fetchGuestPage: jest.fn() }));
jest.mock('@/lib/profileSettings', () => ({ saveProfileSettings: jest.fn() }));
jest.mock('@/lib/firebase/queries', () => ({
  buildMembershipsQuery: () => 'memberships',
  buildAdministratorsQuery: () => 'administrators',
  buildNoticesQuery: () => 'notices',
}));
jest.mock('@/lib/live/listeners', () => {
  const createListener = (emptyValue) => (key, observer) => {
    observer.onData(mockLiveData.get(key) ?? emptyValue);
    return jest.fn();
  };
  return {
    listenToDocument: createListener(null),
    listenToQuery: createListener([]),
  };
});

jest.requireMock('@/lib/firebase/client').getClient = () => ({ auth: {} });
