import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { connectionStore, isOffline } from '@/lib/connection';
import { callFunction } from '@/lib/firebase/callFunction';
import {
  restartFirestoreNetwork,
  watchListenerHealth,
} from '@/lib/firebase/firestore';
import { monitorConnection } from '@/lib/monitorConnection';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => jest.fn()),
}));
jest.mock('@/lib/firebase/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('@/lib/firebase/firestore', () => ({
  restartFirestoreNetwork: jest.fn(),
  watchListenerHealth: jest.fn(() => jest.fn()),
}));
jest.mock('@/lib/firebase/queries', () => ({
  buildMembershipsQuery: jest.fn(),
}));

let stopMonitoring;

const isAppOffline = () => isOffline(connectionStore.getState());
const reportNetwork = (isConnected) =>
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
const reportListeners = (isCurrent) =>
  watchListenerHealth.mock.lastCall[1](isCurrent);
const reportAppState = (appState) =>
  AppState.addEventListener.mock.lastCall[1](appState);

function mockBackend(areFunctionsReachable) {
  callFunction.mockImplementation(async () =>
    connectionStore.setState({ areFunctionsReachable }),
  );
}

beforeEach(() => {
  connectionStore.setState(connectionStore.getInitialState());
  jest.clearAllMocks();
  mockBackend(true);
  stopMonitoring = monitorConnection('marta');
  reportListeners(true);
});

afterEach(() => stopMonitoring());

test('a healthy connection costs no calls', async () => {
  reportNetwork(true);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(callFunction).not.toHaveBeenCalled();
});

test('airplane mode counts as offline at once', () => {
  mockBackend(false);
  reportNetwork(false);
  expect(isAppOffline()).toBe(true);
});

test('a back end that replies counts as online although the system reports no network', () => {
  reportNetwork(false);
  expect(isAppOffline()).toBe(false);
});

test('stale listeners count as offline only after the grace period', async () => {
  reportListeners(false);
  await jest.advanceTimersByTimeAsync(4999);
  expect(isAppOffline()).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(isAppOffline()).toBe(true);
});

test('a periodic probe finds the back end again and restarts Firestore', async () => {
  connectionStore.setState({ areFunctionsReachable: false });
  await jest.advanceTimersByTimeAsync(3000);
  expect(restartFirestoreNetwork).toHaveBeenCalledTimes(1);
});

test('a signed-out user comes back online without starting Firestore', async () => {
  stopMonitoring();
  stopMonitoring = monitorConnection(null);
  connectionStore.setState({ areFunctionsReachable: false });
  await jest.advanceTimersByTimeAsync(3000);
  expect(isAppOffline()).toBe(false);
  expect(restartFirestoreNetwork).not.toHaveBeenCalled();
});

describe('in the background', () => {
  test('the back end is not probed', async () => {
    connectionStore.setState({ areFunctionsReachable: false });
    reportAppState('background');
    await jest.advanceTimersByTimeAsync(60_000);
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('the grace period of stale listeners does not elapse', async () => {
    reportListeners(false);
    reportAppState('background');
    await jest.advanceTimersByTimeAsync(60_000);
    reportAppState('active');
    expect(isAppOffline()).toBe(false);
  });
});

describe('returning to the foreground', () => {
  test('restarts Firestore', () => {
    reportAppState('background');
    reportAppState('active');
    expect(restartFirestoreNetwork).toHaveBeenCalledTimes(1);
  });

  test('probes at once if the app was offline', () => {
    connectionStore.setState({ areFunctionsReachable: false });
    reportAppState('background');
    reportAppState('active');
    expect(isAppOffline()).toBe(false);
  });

  test('from the inactive state restarts nothing', () => {
    reportAppState('inactive');
    reportAppState('active');
    expect(restartFirestoreNetwork).not.toHaveBeenCalled();
  });
});
