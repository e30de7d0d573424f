import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { confirm, resolveConfirmation } from '@/components/ui/confirm';
import { Sheet } from '@/components/ui/Sheet';
import { hideToast, showToast } from '@/components/ui/showToast';
import { Text } from '@/components/ui/Text';
import { renderWithUi } from '@/tests/support/renderWithUi';

function Sheets({ openTitle, onClose = jest.fn() }) {
  return ['First', 'Second'].map((title) => (
    <Sheet
      key={title}
      title={title}
      isOpen={title === openTitle}
      onClose={onClose}
    >
      <Text>Content of {openTitle}</Text>
    </Sheet>
  ));
}

function requestConfirmation() {
  let result;
  act(() => {
    result = confirm({ title: 'Remove Ana?', confirmLabel: 'Remove' });
  });
  return result;
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  resolveConfirmation(false);
  hideToast();
});

test.each([
  ['Remove', true],
  ['Cancel', false],
])('pressing %s resolves confirm to %s', async (name, expectedResult) => {
  await renderWithUi(<Sheets openTitle="First" />);
  const result = requestConfirmation();
  fireEvent.press(screen.getByRole('button', { name }));
  await expect(result).resolves.toBe(expectedResult);
});

test('a second confirm cancels the pending one', async () => {
  const firstResult = requestConfirmation();
  requestConfirmation();
  await expect(firstResult).resolves.toBe(false);
});

test('a dialog above a sheet is a second Modal only on Android', async () => {
  await renderWithUi(<Sheets openTitle="First" />);
  requestConfirmation();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(
    Platform.select({ ios: 1, android: 2 }),
  );
});

test('the Android back button requests that a sheet closes', async () => {
  const onClose = jest.fn();
  await renderWithUi(<Sheets openTitle="First" onClose={onClose} />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a closing sheet keeps its last content', async () => {
  await renderWithUi(<Sheets openTitle="First" />);
  await screen.rerenderAsync(<Sheets openTitle={null} />);
  expect(screen.getByText('Content of First')).toBeOnTheScreen();
});

test('a sheet is presented only after its sibling is dismissed', async () => {
  await renderWithUi(<Sheets openTitle="First" />);
  await screen.rerenderAsync(<Sheets openTitle="Second" />);
  expect(screen.queryByText('Second')).toBeNull();
  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).toBeNull();
});

test('a toast shown above a sheet remains after the sheet closes', async () => {
  await renderWithUi(<Sheets openTitle="First" />);
  await act(async () => showToast('Saved'));
  await screen.rerenderAsync(<Sheets openTitle={null} />);
  await advanceTime(500);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a toast hides after its timeout', async () => {
  await renderWithUi(<Sheets openTitle={null} />);
  await act(async () => showToast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await advanceTime(3000);
  expect(screen.queryByText('Saved')).toBeNull();
});
