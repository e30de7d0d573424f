import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { useState } from 'react';
import { MenuEditor } from '@/components/menu/MenuEditor';
import { MenuSection } from '@/components/menu/MenuSection';
import { LIMITS } from '@/constants/limits';
import { buildMenu, EMPTY_MENU } from '@/domain/menu/menuContent';
import { RefusalError } from '@/domain/refusal';
import { setAppServices } from '@/lib/appServices';
import { createPdfBuffer } from '@/tests/support/pdfFixtures';
import { renderWithUi } from '@/tests/support/renderWithUi';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/lib/auth/ensureSignedIn', () => ({ ensureSignedIn: jest.fn() }));

const PDF_BYTES = new Uint8Array(createPdfBuffer());
const OLD_KEY = 'event/old.pdf';
const NEW_KEY = 'event/new.pdf';
const PDF_MENU = buildMenu('pdf', { menuPdfKey: OLD_KEY });

const fileStore = { put: jest.fn(), getUrl: jest.fn(), remove: jest.fn() };
const onChange = jest.fn();
const onBusyChange = jest.fn();

function EditorHost({ initialMenu = EMPTY_MENU, savedPdfKey = null }) {
  const [menu, setMenu] = useState(initialMenu);
  return (
    <MenuEditor
      eventId="event"
      savedPdfKey={savedPdfKey}
      value={menu}
      onChange={(value) => {
        setMenu(value);
        onChange(value);
      }}
      shouldShowErrors
      onBusyChange={onBusyChange}
    />
  );
}

function mockPickedFile(bytes, size = bytes.length) {
  const file = new File(Paths.cache, 'carta.pdf');
  file.create({ overwrite: true });
  file.write(bytes);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: file.name, uri: file.uri, size }],
  });
}

/** Leaves the next upload pending at half; the returned function completes it. */
function mockPendingUpload() {
  let resolveUpload;
  fileStore.put.mockImplementationOnce((_eventId, { onProgress }) => {
    onProgress(0.5);
    return new Promise((resolve) => (resolveUpload = resolve));
  });
  return () => act(async () => resolveUpload(NEW_KEY));
}

function pressControl(role, name) {
  return userEvent.press(screen.getByRole(role, { name }));
}

async function replacePdf(props = {}) {
  await renderWithUi(<EditorHost initialMenu={PDF_MENU} {...props} />);
  await pressControl('button', 'Replace the PDF');
}

beforeEach(() => {
  jest.clearAllMocks();
  fileStore.put.mockResolvedValue(NEW_KEY);
  setAppServices({ fileStore });
  mockPickedFile(PDF_BYTES);
});

describe('uploading a PDF', () => {
  test('asks the picker for a readable copy of a PDF', async () => {
    await replacePdf();
    expect(getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        type: 'application/pdf',
        copyToCacheDirectory: true,
      }),
    );
  });

  test('uploads the bytes at the picked file address', async () => {
    await replacePdf();
    expect(fileStore.put).toHaveBeenCalledWith(
      'event',
      expect.objectContaining({ bytes: PDF_BYTES }),
    );
    expect(onChange).toHaveBeenLastCalledWith({
      ...PDF_MENU,
      menuPdfKey: NEW_KEY,
    });
  });

  test('shows progress and is busy until the upload completes', async () => {
    const completeUpload = mockPendingUpload();
    await replacePdf();
    expect(screen.getByText('Uploading… 50%')).toBeOnTheScreen();
    await completeUpload();
    expect(onBusyChange.mock.calls).toEqual([[true], [false]]);
  });

  test('removes a replaced upload that was never saved', async () => {
    await replacePdf();
    expect(fileStore.remove.mock.calls).toEqual([[OLD_KEY]]);
  });

  test('leaves the saved file to the server', async () => {
    await replacePdf({ savedPdfKey: OLD_KEY });
    expect(fileStore.put).toHaveBeenCalled();
    expect(fileStore.remove).not.toHaveBeenCalled();
  });

  test('removes an upload that completes after the editor closed', async () => {
    const completeUpload = mockPendingUpload();
    await replacePdf();
    await screen.unmountAsync();
    await completeUpload();
    expect(fileStore.remove.mock.calls).toEqual([[NEW_KEY]]);
  });

  test('retries a failed upload without picking again', async () => {
    fileStore.put.mockRejectedValueOnce(new RefusalError('network'));
    await replacePdf();
    await pressControl('button', 'Retry');
    expect(getDocumentAsync).toHaveBeenCalledTimes(1);
    expect(onChange.mock.calls).toEqual([
      [{ ...PDF_MENU, menuPdfKey: NEW_KEY }],
    ]);
  });

  test('stays busy after a failure until it is dismissed', async () => {
    fileStore.put.mockRejectedValueOnce(new RefusalError('network'));
    await replacePdf();
    expect(onBusyChange).toHaveBeenLastCalledWith(true);
    await pressControl('button', 'Dismiss');
    expect(onBusyChange).toHaveBeenLastCalledWith(false);
  });

  test('changes nothing when the picker is canceled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    await replacePdf();
    expect(onChange).not.toHaveBeenCalled();
  });

  test.each([
    [/isn’t a PDF/, new Uint8Array([1, 2, 3]), 3],
    [/is over 10 MB/, PDF_BYTES, LIMITS.menuPdfBytes + 1],
  ])(
    'rejects a file with the message %s',
    async (expectedMessage, bytes, size) => {
      mockPickedFile(bytes, size);
      await replacePdf();
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(fileStore.put).not.toHaveBeenCalled();
    },
  );
});

describe('choosing the menu type', () => {
  test('offers no PDF without a FileStore', async () => {
    setAppServices({ fileStore: null });
    await renderWithUi(<EditorHost />);
    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByText('PDF')).toBeNull();
  });

  test('restores typed dishes when their type is selected again', async () => {
    await renderWithUi(<EditorHost />);
    fireEvent.changeText(screen.getByLabelText('Dish 1'), 'Soup');
    await pressControl('radio', 'Link');
    await pressControl('radio', 'Dishes');
    expect(screen.getByLabelText('Dish 1')).toHaveDisplayValue('Soup');
  });

  test('removes a deselected upload when the editor closes', async () => {
    await renderWithUi(<EditorHost initialMenu={PDF_MENU} />);
    await pressControl('radio', 'Link');
    expect(fileStore.remove).not.toHaveBeenCalled();
    await screen.unmountAsync();
    expect(fileStore.remove.mock.calls).toEqual([[OLD_KEY]]);
  });
});

describe('opening a PDF', () => {
  async function openMenuPdf() {
    await renderWithUi(<MenuSection event={PDF_MENU} />);
    await pressControl('button', 'Open the PDF');
  }

  test.each([
    ['file:///mock/cache/menus/old.pdf', 'file:///mock/cache/menus/old.pdf'],
    ['https://files.example/old.pdf', 'file:///mock/cache/menu.pdf'],
  ])('shares %s as a local file', async (url, expectedUri) => {
    fileStore.getUrl.mockResolvedValue(url);
    await openMenuPdf();
    expect(shareAsync).toHaveBeenCalledWith(expectedUri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  test('reports a failed download', async () => {
    fileStore.getUrl.mockRejectedValue(new RefusalError('network'));
    await openMenuPdf();
    expect(screen.getByText(/The PDF didn’t open/)).toBeOnTheScreen();
  });
});
