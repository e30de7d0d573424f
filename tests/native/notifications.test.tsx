import { mockLiveData } from '@/tests/support/accountMocks';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform, Text } from 'react-native';
import { deferredAppStore } from '@/app/navigation/deferredApp';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { useNotifications } from '@/components/notices/useNotifications';
import { documentPaths } from '@/domain/documentPaths';
import { EMPTY_ATTENDANCE } from '@/domain/event/defaults';
import { createParty } from '@/domain/party/persons';
import { requestNotificationPermission } from '@/lib/notifications/systemNotifications';
import { getUserData } from '@/lib/userData';
import { DAY_MS } from '@/tests/support/eventContent';
import { mockGuestSession } from '@/tests/support/mockGuestSession';
import { renderWithUi } from '@/tests/support/renderWithUi';

const TAP_RESPONSE = {
  notification: { request: { content: { data: { eventId: 'event-1' } } } },
};

function BackgroundTasks() {
  useNotifications();
  return null;
}

async function launchApp() {
  const screens = {
    Start: () => null,
    Event: ({ route }) => <Text>Event {route.params.eventId}</Text>,
  };
  deferredAppStore.setState({
    app: {
      screens,
      BackgroundTasks,
    },
  });
  await renderWithUi(<RootNavigator />);
  await waitFor(() =>
    expect(
      Notifications.addNotificationResponseReceivedListener,
    ).toHaveBeenCalled(),
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });
  const { member } = await mockGuestSession({
    attendance: { ...EMPTY_ATTENDANCE, deadline: Date.now() + 5 * DAY_MS },
  });
  mockLiveData.set(
    documentPaths.party(member.eventId, member.partyId),
    createParty({
      id: member.partyId,
      name: 'Tuti',
      reference: 'A1',
      createdAt: 1,
    }),
  );
});

describe('permission', () => {
  test('is not requested from a user who is in no event', async () => {
    mockLiveData.set('memberships', []);
    await launchApp();
    expect(Notifications.getPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is requested from a member', async () => {
    await launchApp();
    await waitFor(() =>
      expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1),
    );
  });

  test('is not requested again after it was declined', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({
      granted: false,
      canAskAgain: true,
    });
    await requestNotificationPermission(getUserData().storage);
    await requestNotificationPermission(getUserData().storage);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('is not requested when permanently denied', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: false,
    });
    expect(await requestNotificationPermission(getUserData().storage)).toBe(
      false,
    );
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('needs a channel only on Android', async () => {
    await requestNotificationPermission(getUserData().storage);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  });
});

describe('a reminder', () => {
  beforeEach(async () => {
    await launchApp();
    await waitFor(() =>
      expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled(),
    );
  });

  test('is scheduled with a date trigger and its event id', () => {
    expect(
      Notifications.scheduleNotificationAsync.mock.lastCall[0],
    ).toMatchObject({
      content: { title: 'Team dinner', data: { eventId: 'event-1' } },
      trigger: { type: 'date', date: expect.any(Number), channelId: 'events' },
    });
  });

  test('is cancelled as soon as the answer is queued', async () => {
    jest.clearAllMocks();
    const command = {
      type: 'setAttendance',
      personIds: ['party-1'],
      attending: 'yes',
    };
    await act(async () =>
      getUserData().outbox.store.setState({
        items: [
          {
            eventId: 'event-1',
            stamp: { deviceId: 'device-1', sequence: 1 },
            status: 'queued',
            command,
          },
        ],
      }),
    );
    expect(
      Notifications.cancelAllScheduledNotificationsAsync,
    ).toHaveBeenCalled();
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('tapping a notification opens its event', () => {
  test('on a cold start', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
    await launchApp();
    expect(await screen.findByText('Event event-1')).toBeOnTheScreen();
  });

  test('on a warm start', async () => {
    await launchApp();
    const [handleResponse] =
      Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    await act(async () => handleResponse(TAP_RESPONSE));
    expect(await screen.findByText('Event event-1')).toBeOnTheScreen();
  });
});
