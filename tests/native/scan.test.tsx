import '@/tests/support/linkedAppMocks';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';
import { ScanScreen } from '@/app/stack/ScanScreen';
import { callFunction } from '@/lib/firebase/callFunction';
import { sessionStore } from '@/lib/session';
import { renderLinkedApp } from '@/tests/support/renderLinkedApp';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { ...DENIED, canAskAgain: false };

const mockGetPermission = jest.fn();
const mockRequestPermission = jest.fn();

// The hook is built as expo-camera builds it, over mocks of the two native methods.
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest.requireActual('expo').createPermissionHook({
    getMethod: () => mockGetPermission(),
    requestMethod: () => mockRequestPermission(),
  }),
}));

function renderScanScreen(permission) {
  mockRequestPermission.mockResolvedValue(permission);
  return renderLinkedApp('brindalo://scan', { Scan: ScanScreen });
}

async function scanText(data) {
  await fireEventAsync(await findCamera(), 'barcodeScanned', {
    type: 'qr',
    data,
  });
}

function findCamera() {
  return screen.findByTestId('qr-camera', { includeHiddenElements: true });
}

beforeEach(() => {
  jest.clearAllMocks();
  sessionStore.setState({ isLoading: false, user: null });
  callFunction.mockReturnValue(new Promise(() => {}));
});

test('an invitation’s QR code is looked up', async () => {
  await renderScanScreen(GRANTED);
  await scanText('https://brindalo.example/e/K7M3Q9TXA');
  expect(callFunction).toHaveBeenCalledWith('lookupEvent', {
    code: 'K7M3Q9TXA',
  });
});

test('a foreign QR code gets a message', async () => {
  await renderScanScreen(GRANTED);
  await scanText('https://restaurant.example/menu');
  expect(
    screen.getByText('That QR code isn’t a Brindalo invitation.'),
  ).toBeOnTheScreen();
});

test.each([DENIED, BLOCKED])(
  'the permission %j falls back to typing',
  async (permission) => {
    await renderScanScreen(permission);
    expect(
      await screen.findByLabelText('Invitation code or link'),
    ).toBeOnTheScreen();
  },
);

test('a camera that fails to start falls back to typing', async () => {
  await renderScanScreen(GRANTED);
  await fireEventAsync(await findCamera(), 'mountError', {
    message: 'Camera in use',
  });
  expect(screen.getByLabelText('Invitation code or link')).toBeOnTheScreen();
});

test('a denied permission can be requested again', async () => {
  await renderScanScreen(DENIED);
  const retryButton = await screen.findByRole('button', {
    name: 'Try the camera again',
  });
  mockRequestPermission.mockResolvedValue(GRANTED);
  await fireEventAsync.press(retryButton);
  expect(await findCamera()).toBeOnTheScreen();
});

test('a blocked permission offers the system settings', async () => {
  await renderScanScreen(BLOCKED);
  await fireEventAsync.press(
    await screen.findByRole('button', { name: 'Open Settings' }),
  );
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the camera starts on return from the system settings', async () => {
  await renderScanScreen(BLOCKED);
  await screen.findByRole('button', { name: 'Open Settings' });
  mockGetPermission.mockResolvedValue(GRANTED);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  await act(async () => emitAppState('active'));
  expect(await findCamera()).toBeOnTheScreen();
});
