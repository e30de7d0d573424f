// These libraries publish their own Jest mocks.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// These libraries throw on import without their native module. A component
// mocked as a string renders as a host element that keeps its props.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
}));

// jest-expo has no mock of the Android notification channel modules.
jest.mock('expo-notifications', () => {
  const permission = { status: 'granted', granted: true, canAskAgain: true };
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    PermissionStatus: jest.requireActual('expo').PermissionStatus,
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(() => ({
      remove: jest.fn(),
    })),
    cancelAllScheduledNotificationsAsync: jest.fn(async () => undefined),
    cancelScheduledNotificationAsync: jest.fn(async () => undefined),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(async () => undefined),
    getAllScheduledNotificationsAsync: jest.fn(async () => []),
    getLastNotificationResponse: jest.fn(() => null),
    getPermissionsAsync: jest.fn(async () => permission),
    requestPermissionsAsync: jest.fn(async () => permission),
    scheduleNotificationAsync: jest.fn(async () => 'notification-id'),
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
    useLastNotificationResponse: jest.fn(() => null),
  };
});

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

// Jest itself transforms the TypeScript that app.config.ts imports.
jest.mock('tsx/cjs', () => ({}));

// jest-expo's mock returns zeros, which would make every id the same.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));

// A sheet needs only the root view, and the real module loads all of Reanimated.
// A test that renders a SortableList calls `jest.unmock`.
jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: 'GestureHandlerRootView',
}));

// The preset's `jest.fn` retains every call, and React reads the clock for each fiber.
performance.now = Date.now;
