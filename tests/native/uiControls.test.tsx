import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { useForm } from 'react-hook-form';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AmountField } from '@/components/forms/AmountField';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Collapsible } from '@/components/ui/Collapsible';
import { FormTextField } from '@/components/ui/FormTextField';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { validation } from '@/locales/en/validation';
import { renderWithUi } from '@/tests/support/renderWithUi';

function NameForm({ errorMessage }) {
  const { control, trigger } = useForm({
    resolver: () => ({
      values: {},
      errors: { name: { message: errorMessage } },
    }),
  });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <Button label="Save" onPress={() => trigger()} />
    </>
  );
}

test('the back button of a Screen calls onBack', async () => {
  const onBack = jest.fn();
  await renderWithUi(<Screen title="Menu" onBack={onBack} />);
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('a loading Button is disabled', async () => {
  await renderWithUi(<Button label="Publish" isLoading onPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('pressing the label of a SwitchRow toggles it', async () => {
  const onChange = jest.fn();
  await renderWithUi(<SwitchRow label="Required" value onChange={onChange} />);
  fireEvent.press(screen.getByText('Required'));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a selected ChoiceRow is exposed as checked', async () => {
  await renderWithUi(
    <ChoiceRow kind="radio" label="Fish" isSelected onPress={jest.fn()} />,
  );
  expect(screen.getByRole('radio', { name: 'Fish' })).toBeChecked();
});

test.each([
  ['Card', ['cash', 'card']],
  ['Cash', []],
])(
  'pressing %s in a multiple ChipGroup selects %j',
  async (name, expectedValues) => {
    const onChange = jest.fn();
    const options = [
      { value: 'cash', label: 'Cash' },
      { value: 'card', label: 'Card' },
    ];
    await renderWithUi(
      <ChipGroup
        label="Methods"
        isMultiple
        options={options}
        values={['cash']}
        onChange={onChange}
      />,
    );
    fireEvent.press(screen.getByRole('checkbox', { name }));
    expect(onChange).toHaveBeenCalledWith(expectedValues);
  },
);

test('a Stepper cannot exceed max', async () => {
  await renderWithUi(
    <Stepper label="places" value={5} max={5} onChange={jest.fn()} />,
  );
  expect(
    screen.getByRole('button', { name: 'Increase places' }),
  ).toBeDisabled();
});

test('the TextField counter counts an emoji sequence as one character', async () => {
  await renderWithUi(<TextField label="Title" value="👩‍👩‍👧" counterLimit={80} />);
  expect(screen.getByText('1/80')).toBeOnTheScreen();
});

test.each([
  ['validation.required', validation.required],
  ['Invalid input: expected string', validation.invalid],
])(
  'FormTextField translates the error "%s"',
  async (errorMessage, expectedText) => {
    await renderWithUi(<NameForm errorMessage={errorMessage} />);
    await fireEventAsync.press(screen.getByText('Save'));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a Collapsible stays open after shouldOpen returns to false', async () => {
  const content = <Text>Deadline</Text>;
  await renderWithUi(<Collapsible shouldOpen>{content}</Collapsible>);
  await screen.rerenderAsync(<Collapsible>{content}</Collapsible>);
  expect(screen.getByText('Deadline')).toBeOnTheScreen();
});

test.each([
  [3, 12, 25],
  [0, 0, 0],
  [15, 12, 100],
])(
  'a ProgressBar at %d of %d reports %d percent',
  async (value, max, expectedPercent) => {
    await renderWithUi(<ProgressBar label="Places" value={value} max={max} />);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: expectedPercent,
    });
  },
);

test('a press plays the platform’s own haptic feedback', async () => {
  const playFeedback = Platform.select({
    ios: impactAsync,
    android: performAndroidHapticsAsync,
  });
  playFeedback.mockClear();
  await renderWithUi(<Button label="Save" onPress={jest.fn()} />);
  fireEvent.press(screen.getByRole('button'));
  expect(playFeedback).toHaveBeenCalledTimes(1);
});

test('an AmountField has a decimal keypad with a Done button', async () => {
  await renderWithUi(<AmountField label="Price" currency="EUR" value="" />);
  expect(screen.getByLabelText('Price').props).toMatchObject({
    inputMode: 'decimal',
    inputAccessoryViewButtonLabel: 'Done',
  });
});

test('a multiline TextField leaves scrolling to its screen', async () => {
  await renderWithUi(<TextField label="Note" multiline />);
  expect(screen.getByLabelText('Note')).toHaveProp('scrollEnabled', false);
});

describe('a Screen', () => {
  const INSETS = { top: 59, right: 0, bottom: 34, left: 0 };
  const FRAME = { x: 0, y: 0, width: 390, height: 844 };
  const KEYBOARD_HEIGHT = 300;

  const getContainer = () =>
    screen.root.find(
      ({ type, props }) => type === 'View' && props.role === 'main',
    );
  const getFooter = () => getContainer().children.at(-1).findByType('View');

  function showKeyboard() {
    return act(async () =>
      DeviceEventEmitter.emit(
        Platform.select({
          ios: 'keyboardWillShow',
          android: 'keyboardDidShow',
        }),
        {
          endCoordinates: {
            screenY: FRAME.height - KEYBOARD_HEIGHT,
            height: KEYBOARD_HEIGHT,
          },
        },
      ),
    );
  }

  beforeEach(async () => {
    await renderWithUi(
      <SafeAreaInsetsContext value={INSETS}>
        <Screen title="Details" footer={<Text>Next</Text>} />
      </SafeAreaInsetsContext>,
    );
    await fireEventAsync(getContainer(), 'layout', {
      nativeEvent: { layout: FRAME },
      persist: jest.fn(),
    });
  });

  test('stays clear of the status bar', () => {
    expect(getContainer()).toHaveStyle({ paddingTop: INSETS.top });
  });

  test('keeps its footer above the home indicator', () => {
    expect(getFooter()).toHaveStyle({ paddingBottom: INSETS.bottom });
  });

  test('puts its footer directly above the keyboard', async () => {
    await showKeyboard();
    expect(getContainer()).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
    expect(getFooter()).toHaveStyle({ paddingBottom: 0 });
  });
});
