import { setImmediate as waitForMicrotasks } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { RefusalError } from '@/domain/refusal';
import { connectionStore } from '@/lib/connection';
import { openDeviceStorage } from '@/lib/deviceStorage';
import { createOutbox } from '@/lib/outbox';

const RETRY_DELAY_MS = 5000;
const SNAPSHOT_TIMEOUT_MS = 15_000;

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.clearAllTimers());
afterEach(() => connectionStore.setState(connectionStore.getInitialState()));

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function buildAnswerEntry(optionId) {
  return {
    eventId: 'dinner',
    command: {
      type: 'setAnswer',
      personIds: ['marta'],
      questionId: 'main',
      optionIds: [optionId],
    },
    subject: { personName: 'Marta', prompt: 'Main course' },
  };
}

/** `refusalCode` is how every delivery fails until `sendItem` is mocked otherwise. */
function openOutbox({ refusalCode, ...options } = {}) {
  const sendItem = jest.fn(async () => {
    if (refusalCode) throw new RefusalError(refusalCode);
  });
  const outbox = createOutbox({
    storage: openDeviceStorage('marta'),
    deviceId: 'first',
    sendItem,
    ...options,
  });
  const { getItems } = outbox;
  return {
    ...outbox,
    sendItem,
    getItems,
    listStatuses: () => getItems().map(({ status }) => status),
    listSentOptionIds: () =>
      sendItem.mock.calls.flatMap(([{ command }]) => command.optionIds),
    enqueueAnswers(...optionIds) {
      for (const optionId of optionIds)
        outbox.enqueueCommand(buildAnswerEntry(optionId));
      return flushPromises();
    },
  };
}

function buildSnapshot(sequence) {
  return { appliedStamps: [{ deviceId: 'first', sequence }] };
}

async function relaunchOutbox() {
  const outbox = openOutbox({ deviceId: 'relaunched' });
  await outbox.flushQueue();
  return outbox;
}

test('sends commands in the order in which they were enqueued', async () => {
  const outbox = openOutbox();
  await outbox.enqueueAnswers('beef', 'fish', 'rice');
  expect(outbox.listSentOptionIds()).toEqual(['beef', 'fish', 'rice']);
});

test.each([
  ['waits for a timer in the foreground', 0, []],
  ['needs no timer in the background', null, ['beef']],
])('sending %s', async (_, foregroundSince, expectedOptionIds) => {
  connectionStore.setState({ foregroundSince });
  const outbox = openOutbox();
  outbox.enqueueCommand(buildAnswerEntry('beef'));
  await waitForMicrotasks();
  expect(outbox.listSentOptionIds()).toEqual(expectedOptionIds);
});

test.each(['network', 'busy', 'signInRequired'])(
  'a %s failure keeps the item and those after it queued',
  async (refusalCode) => {
    const outbox = openOutbox({ refusalCode });
    await outbox.enqueueAnswers('beef', 'fish');
    expect(outbox.listStatuses()).toEqual(['queued', 'queued']);
    expect(outbox.listSentOptionIds()).toEqual(['beef']);
  },
);

test('sends a queued item again after the retry delay, with the same stamp', async () => {
  const outbox = openOutbox({ refusalCode: 'network' });
  await outbox.enqueueAnswers('beef');
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  expect(
    outbox.sendItem.mock.calls.map(([{ stamp }]) => stamp.sequence),
  ).toEqual([1, 1]);
});

test('a refused item does not stop the next one', async () => {
  const outbox = openOutbox();
  outbox.sendItem.mockRejectedValueOnce(new RefusalError('optionFull'));
  await outbox.enqueueAnswers('beef', 'fish');
  expect(outbox.listStatuses()).toEqual(['refused', 'sent']);
});

test('a refusal survives a relaunch and is not sent again', async () => {
  await openOutbox({ refusalCode: 'optionFull' }).enqueueAnswers('beef');
  const outbox = await relaunchOutbox();
  expect(outbox.getItems()).toMatchObject([
    { status: 'refused', refusal: { code: 'optionFull' } },
  ]);
  expect(outbox.sendItem).not.toHaveBeenCalled();
});

test('a discarded item is gone after a relaunch', async () => {
  const outbox = openOutbox({ refusalCode: 'optionFull' });
  await outbox.enqueueAnswers('beef');
  outbox.discardItem(outbox.getItems()[0]);
  expect((await relaunchOutbox()).getItems()).toEqual([]);
});

test('a server fault parks the item', async () => {
  const outbox = openOutbox({ refusalCode: 'serverFault' });
  await outbox.enqueueAnswers('beef');
  expect(outbox.listStatuses()).toEqual(['parked']);
});

test('retrying a parked item sends it under a new sequence number', async () => {
  const outbox = openOutbox();
  outbox.sendItem.mockRejectedValueOnce(new RefusalError('serverFault'));
  await outbox.enqueueAnswers('beef');
  outbox.retryItem(outbox.getItems()[0]);
  await flushPromises();
  expect(outbox.getItems()).toMatchObject([
    { status: 'sent', stamp: { sequence: 2 } },
  ]);
});

test('a snapshot drops only the items that it includes', async () => {
  const outbox = openOutbox();
  await outbox.enqueueAnswers('beef', 'fish');
  outbox.acknowledgeSnapshot('dinner', buildSnapshot(1));
  expect(outbox.getItems()).toMatchObject([{ stamp: { sequence: 2 } }]);
});

test('a sent item whose stamp the party lacks is dropped with a later applied item', async () => {
  await openOutbox({ deviceId: 'before-merge' }).enqueueAnswers('beef');
  const outbox = openOutbox();
  await outbox.flushQueue();
  await outbox.enqueueAnswers('fish');
  outbox.acknowledgeSnapshot('dinner', buildSnapshot(1));
  expect(outbox.getItems()).toEqual([]);
});

test.each([
  ['drops a sent item', undefined, []],
  ['keeps a queued item', 'network', ['queued']],
])(
  'a snapshot of a replacement party %s',
  async (_, refusalCode, expectedStatuses) => {
    const outbox = openOutbox({ refusalCode });
    await outbox.enqueueAnswers('beef');
    outbox.acknowledgeSnapshot('dinner', { id: 'original', appliedStamps: [] });
    outbox.acknowledgeSnapshot('dinner', { id: 'merged', appliedStamps: [] });
    expect(outbox.listStatuses()).toEqual(expectedStatuses);
  },
);

describe('a sent item of an earlier launch whose stamp the party lacks', () => {
  let outbox;

  beforeEach(async () => {
    await openOutbox().enqueueAnswers('beef');
    outbox = await relaunchOutbox();
    outbox.acknowledgeSnapshot('dinner', { id: 'merged', appliedStamps: [] });
  });

  test('is dropped after the snapshot timeout', async () => {
    await jest.advanceTimersByTimeAsync(SNAPSHOT_TIMEOUT_MS);
    expect((await relaunchOutbox()).getItems()).toEqual([]);
  });

  test.each([
    ['offline', { areListenersCurrent: false }],
    ['in the background', { foregroundSince: null }],
  ])('is kept while the app is %s', async (_, connectionState) => {
    connectionStore.setState(connectionState);
    await jest.advanceTimersByTimeAsync(SNAPSHOT_TIMEOUT_MS);
    expect(outbox.listStatuses()).toEqual(['sent']);
  });
});

test('a snapshot with a later stamp keeps a refusal', async () => {
  const outbox = openOutbox({ refusalCode: 'optionFull' });
  await outbox.enqueueAnswers('beef');
  outbox.acknowledgeSnapshot('dinner', buildSnapshot(2));
  expect(outbox.listStatuses()).toEqual(['refused']);
});

test('a reply that arrives after the snapshot does not restore the item', async () => {
  const outbox = openOutbox();
  outbox.sendItem.mockImplementation(async () =>
    outbox.acknowledgeSnapshot('dinner', buildSnapshot(1)),
  );
  await outbox.enqueueAnswers('beef');
  expect(outbox.getItems()).toEqual([]);
});

test('a relaunch sends what two tabs had queued, in order', async () => {
  await openOutbox({ refusalCode: 'network' }).enqueueAnswers('beef');
  await jest.advanceTimersByTimeAsync(10);
  await openOutbox({
    refusalCode: 'network',
    deviceId: 'second',
  }).enqueueAnswers('fish');
  expect((await relaunchOutbox()).listSentOptionIds()).toEqual([
    'beef',
    'fish',
  ]);
});

test('a tab adopts the refusal that another tab received for its item', async () => {
  const firstTab = openOutbox();
  firstTab.sendItem.mockRejectedValueOnce(new RefusalError('network'));
  await firstTab.enqueueAnswers('beef');
  await openOutbox({
    refusalCode: 'optionFull',
    deviceId: 'second',
  }).flushQueue();
  await firstTab.flushQueue();
  expect(firstTab.listStatuses()).toEqual(['refused']);
});

test('a snapshot with a later stamp keeps the refusal that another tab received', async () => {
  const firstTab = openOutbox({ refusalCode: 'network' });
  await firstTab.enqueueAnswers('beef');
  await openOutbox({
    refusalCode: 'optionFull',
    deviceId: 'second',
  }).flushQueue();
  firstTab.acknowledgeSnapshot('dinner', buildSnapshot(2));
  await flushPromises();
  expect(firstTab.listStatuses()).toEqual(['refused']);
});

test('another user’s outbox does not adopt the items', async () => {
  await openOutbox({ refusalCode: 'network' }).enqueueAnswers('beef');
  const outbox = openOutbox({ storage: openDeviceStorage('pepe') });
  await outbox.flushQueue();
  expect(outbox.getItems()).toEqual([]);
});

test('a disposed outbox stops sending', async () => {
  const outbox = openOutbox({ refusalCode: 'network' });
  await outbox.enqueueAnswers('beef');
  outbox.dispose();
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  expect(outbox.sendItem).toHaveBeenCalledTimes(1);
});

test('sends from memory when the storage fails', async () => {
  const rejectAccess = () =>
    Promise.reject(new Error('Storage is unavailable'));
  const outbox = openOutbox({
    storage: { write: rejectAccess, readAll: rejectAccess },
  });
  await outbox.enqueueAnswers('beef');
  expect(outbox.listStatuses()).toEqual(['sent']);
});

test('without storage, a network failure parks the item', async () => {
  const outbox = openOutbox({ storage: null, refusalCode: 'network' });
  await outbox.enqueueAnswers('beef');
  expect(outbox.listStatuses()).toEqual(['parked']);
});
