// Import this before any app module in a test that uses `renderLinkedApp`.
jest.mock('expo-linking', () => ({
  createURL: () => 'brindalo:///',
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));
jest.mock('@/lib/auth/ensureSignedIn', () => ({ ensureSignedIn: jest.fn() }));
jest.mock('@/lib/firebase/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('@/lib/firebase/client', () => ({
  getAppConfig: () => ({ linkOrigin: 'https://brindalo.example' }),
}));
