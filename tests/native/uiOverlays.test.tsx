import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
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

function NestedSheets({ isOpen }) {
  return (
    <Sheet title="Outer" isOpen={isOpen} onClose={jest.fn()}>
      <InnerSheet />
    </Sheet>
  );
}

function InnerSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet title="Inner" isOpen={isOpen} onClose={() => setIsOpen(false)}>
      <Text>Inner content</Text>
    </Sheet>
  );
}

function countModals() {
  return screen.UNSAFE_queryAllByType(Modal).length;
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

test('the system’s back action cancels a dialog', async () => {
  await renderWithUi(<Sheets openTitle={null} />);
  const result = requestConfirmation();
  fireEvent(
    screen.getByText('Remove Ana?'),
    Platform.select({ ios: 'accessibilityEscape', android: 'requestClose' }),
  );
  await expect(result).resolves.toBe(false);
});

test('a sheet requests to close when another screen opens', async () => {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef();
  const onClose = jest.fn();
  await renderWithUi(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Home">
          {() => <Sheets openTitle="First" onClose={onClose} />}
        </Stack.Screen>
        <Stack.Screen name="Event">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => navigation.navigate('Event'));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('opening a sheet dismisses the keyboard', async () => {
  jest.spyOn(Keyboard, 'dismiss');
  await renderWithUi(<Sheets openTitle={null} />);
  Keyboard.dismiss.mockClear();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  await screen.rerenderAsync(<Sheets openTitle="First" />);
  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});

test('a sheet does not rotate a phone that is in landscape', async () => {
  await renderWithUi(<Sheets openTitle="First" />);
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain(
    'landscape',
  );
});

test('a sheet is dismissed only after its nested sheet', async () => {
  await renderWithUi(<NestedSheets isOpen />);
  fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose');
  await screen.rerenderAsync(<NestedSheets isOpen={false} />);
  await advanceTime(200);
  expect(countModals()).toBe(1);
  await advanceTime(200);
  expect(countModals()).toBe(0);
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
