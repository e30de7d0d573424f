import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { deleteApp, getApp } from 'firebase/app';
import { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: {
      ...jest.requireActual('@/app.config').default,
      hostUri: '127.0.0.1:8081',
    },
  },
}));
jest.unmock('react-native-gesture-handler');

async function launchApp(entryPoint) {
  jest.requireActual(entryPoint);
  const [App] = registerRootComponent.mock.lastCall;
  await renderAsync(<App />);
}

beforeAll(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-project',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'brindalo.example',
    EXPO_PUBLIC_LINK_ORIGIN: 'https://brindalo.example',
  });
  // Hermes has no Web Crypto.
  Reflect.deleteProperty(globalThis, 'crypto');
  globalThis.fetch = jest
    .fn()
    .mockRejectedValue(new TypeError('Network request failed'));
});

afterEach(() => deleteApp(getApp()));

test.each(['@/index', '@/dev/index'])(
  '%s starts offline at Welcome, inside a gesture root',
  async (entryPoint) => {
    await launchApp(entryPoint);
    expect(await screen.findByText('Create an event')).toBeOnTheScreen();
    const gestureRoot = screen.UNSAFE_getByType(GestureHandlerRootView);
    expect(gestureRoot.findAllByType(ScrollView)).not.toHaveLength(0);
  },
);
