import '@/tests/support/linkedAppMocks';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { ShareScreen } from '@/app/stack/ShareScreen';
import { openLink, shareFile } from '@/lib/sharing';
import { buildMemberEvent } from '@/tests/support/memberEvents';
import { renderLinkedApp } from '@/tests/support/renderLinkedApp';

const LINK = 'https://brindalo.example/e/K7M3Q9TXA';
const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo=';
const mockMemberEvent = buildMemberEvent();

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('@/components/shell/EventGate', () => ({
  EventGate: ({ children }) => children(mockMemberEvent),
}));

async function pressOnShareScreen(name) {
  await renderLinkedApp('brindalo://events/event-1/share', {
    Share: ShareScreen,
  });
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

beforeEach(() => jest.clearAllMocks());

test('Share invitation opens the system share sheet with the link', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await pressOnShareScreen('Share invitation');
  expect(Share.share).toHaveBeenCalledWith({
    message: expect.stringContaining(LINK),
  });
});

test('Copy link puts the link on the clipboard', async () => {
  await pressOnShareScreen('Copy link');
  expect(setStringAsync).toHaveBeenCalledWith(LINK);
});

test('Share image shares the captured view as a PNG file', async () => {
  captureRef.mockResolvedValue(PNG_SIGNATURE_BASE64);
  await pressOnShareScreen('Share image');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:\/\/.*\/invitation-K7M3Q9TXA\.png$/);
  expect(options).toEqual({ mimeType: 'image/png' });
  expect(await new File(uri).base64()).toBe(PNG_SIGNATURE_BASE64);
});

test('a failed capture is reported', async () => {
  captureRef.mockRejectedValue(new Error('View not found'));
  await pressOnShareScreen('Share image');
  expect(
    await screen.findByText(/The image couldn’t be shared/),
  ).toBeOnTheScreen();
});

test('Go to the event opens it', async () => {
  await pressOnShareScreen('Go to the event');
  expect(await screen.findByText('Event event-1')).toBeOnTheScreen();
});

test('shareFile overwrites an earlier file of the same name', async () => {
  await shareFile({
    fileName: 'payments.csv',
    mimeType: 'text/csv',
    content: 'first export',
  });
  await shareFile({
    fileName: 'payments.csv',
    mimeType: 'text/csv',
    content: 'second',
  });
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('second');
});

test('openLink hands the URL to the system', async () => {
  await openLink('tel:+34612345678');
  expect(openURL).toHaveBeenCalledWith('tel:+34612345678');
});
