import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {
  fireEventAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { AdministratorsScreen } from '@/app/stack/AdministratorsScreen';
import { SettingsScreen } from '@/app/stack/SettingsScreen';
import { ScheduleEditor } from '@/components/editor/ScheduleEditor';
import { createParty } from '@/domain/party/persons';
import { RefusalError } from '@/domain/refusal';
import { callFunction } from '@/lib/firebase/callFunction';
import { buildMemberEvent } from '@/tests/support/memberEvents';
import { renderWithUi } from '@/tests/support/renderWithUi';

jest.mock('@/lib/firebase/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('@/lib/firebase/client', () => ({
  getAppConfig: () => ({ linkOrigin: 'https://brindalo.example' }),
}));
jest.mock('@/lib/live/sources', () => ({
  liveSources: { administrators: jest.fn() },
}));
jest.mock('@/hooks/useLive', () => ({
  useLive: () => ({ status: 'ready', data: [mockPanelData.member] }),
}));
jest.mock('@/hooks/useUserData', () => ({ useUserData: () => null }));
jest.mock('@/hooks/usePartyCommands', () => ({
  usePartyCommands: () => ({ status: 'loading' }),
}));
jest.mock('@/hooks/useRootNavigation', () => ({
  useRootNavigation: () => ({}),
}));
jest.mock('@/components/shell/PartiesGate', () => ({
  PartiesGate: ({ children }) => children(mockPanelData),
}));

const { event, member } = buildMemberEvent();
const route = { params: { eventId: event.id } };
const mockPanelData = {
  event,
  member: { ...member, shownName: 'Olga', nameMark: 1, joinedAt: 0 },
  parties: [
    buildJoinedParty(member.partyId, 'Olga'),
    buildJoinedParty('party-2', 'Ana'),
  ],
};

function buildJoinedParty(id, name) {
  return {
    ...createParty({ id, name, reference: id, createdAt: 0 }),
    hasMember: true,
  };
}

async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

beforeEach(() => callFunction.mockReset());

test('a sent update is offered to the system share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: Share.sharedAction });
  callFunction.mockImplementation(async (_name, { body }) => ({
    notice: { kind: 'update', body, changes: [] },
  }));
  await renderWithUi(<SettingsScreen route={route} />);

  await pressControl(/^Send an update/);
  await fireEventAsync.changeText(
    screen.getByLabelText('Your message'),
    ' Bring a coat ',
  );
  await pressControl('Send');
  await pressControl('Share the message');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('\nBring a coat\n'),
  });
});

test('a blank update is not sent', async () => {
  await renderWithUi(<SettingsScreen route={route} />);
  await pressControl(/^Send an update/);
  await pressControl('Send');
  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalled();
});

test('a switch that fails to save reverts and reports it', async () => {
  callFunction.mockRejectedValue(new RefusalError('network'));
  await renderWithUi(<SettingsScreen route={route} />);
  await pressControl(/^Close joining/, 'switch');
  expect(await screen.findByText('That change wasn’t saved')).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', { name: /^Close joining/ }),
  ).not.toBeChecked();
});

test('a guest is promoted after confirmation', async () => {
  await renderWithUi(<AdministratorsScreen route={route} />);
  await pressControl('Promote Ana to administrator');
  await pressControl('Make administrator');
  expect(callFunction.mock.calls).toEqual([
    ['setRole', { eventId: event.id, partyId: 'party-2', role: 'admin' }],
  ]);
});

test('the organizer has no button to remove their role', async () => {
  await renderWithUi(<AdministratorsScreen route={route} />);
  expect(screen.getByText('Organizer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Remove Olga/ })).toBeNull();
});

test('the time picker sets the wall-clock time of a schedule item', async () => {
  const item = { id: 'item', time: '20:00', label: 'Cake', location: null };
  const pickedDate = new Date('2020-01-01T23:45:00Z');
  const onChange = jest.fn();
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
    onValueChange({}, pickedDate),
  );
  await renderWithUi(
    <ScheduleEditor
      value={[item]}
      onChange={onChange}
      shouldShowErrors={false}
    />,
  );

  await pressControl('Time');
  if (Platform.OS === 'ios')
    await fireEventAsync(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      pickedDate,
    );

  expect(onChange).toHaveBeenLastCalledWith([{ ...item, time: '23:45' }]);
});
