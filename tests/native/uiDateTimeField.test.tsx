import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { renderWithUi } from '@/tests/support/renderWithUi';

const STARTS_AT = Date.parse('2027-04-03T19:00:00Z');
const PICKED_DATE = new Date('2027-04-10T18:30:00Z');

const openAndroidDialog = jest.mocked(DateTimePickerAndroid.open);

beforeEach(() => openAndroidDialog.mockReset());

async function renderField(props) {
  const onChange = jest.fn();
  await renderWithUi(
    <DateTimeField
      label="Starts"
      value={STARTS_AT}
      timeZone="Europe/Madrid"
      onChange={onChange}
      {...props}
    />,
  );
  return onChange;
}

function pickDate(date) {
  openAndroidDialog.mockImplementation(({ onValueChange }) =>
    onValueChange({}, date),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Starts' }));
  if (Platform.OS === 'ios')
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
}

test('shows the value in timeZone', async () => {
  await renderField({ timeZone: 'Asia/Tokyo' });
  expect(screen.getByText('Sun 4 Apr 2027, 04:00')).toBeOnTheScreen();
});

test('datetime mode reports the picked instant once', async () => {
  const onChange = await renderField();
  pickDate(PICKED_DATE);
  expect(onChange.mock.calls).toEqual([[PICKED_DATE.getTime()]]);
});

test('only Android opens a date dialog followed by a time dialog', async () => {
  await renderField();
  pickDate(PICKED_DATE);
  const modes = openAndroidDialog.mock.calls.map(([options]) => options.mode);
  expect(modes).toEqual(
    Platform.select({ android: ['date', 'time'], ios: [] }),
  );
});

test('date mode reports the end of the picked day in timeZone', async () => {
  const onChange = await renderField({ mode: 'date' });
  pickDate(PICKED_DATE);
  expect(onChange).toHaveBeenCalledWith(Date.parse('2027-04-10T21:59:59.999Z'));
});

test('clearing reports null', async () => {
  const onChange = await renderField({ isClearable: true });
  fireEvent.press(screen.getByRole('button', { name: 'Clear Starts' }));
  expect(onChange).toHaveBeenCalledWith(null);
});
