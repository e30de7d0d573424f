import { createStore } from 'zustand/vanilla';
import { isPendingForEvent, isPendingItem } from '@/domain/party/outboxItems';
import { isStampApplied } from '@/domain/party/stamps';
import { toRefusal } from '@/domain/refusal';
import {
  connectionStore,
  isInForegroundSince,
  isOffline,
} from '@/lib/connection';
import type { DeviceStorage } from '@/lib/deviceStorage';
import { outboxItemSchema, type OutboxItem } from '@/schemas/outbox';
import type { Party } from '@/schemas/party';
import type { Refusal, RefusalCode } from '@/schemas/refusal';

export type OutboxEntry = Pick<OutboxItem, 'eventId' | 'command' | 'subject'>;

type OutboxOptions = {
  /** With `null`, nothing outlives the app, so a network failure parks the item instead of keeping it queued. */
  storage: DeviceStorage | null;
  /** Unique to this launch or browser tab, so that no two share a sequence. */
  deviceId: string;
  sendItem: (item: OutboxItem) => Promise<unknown>;
};

const RECORD_PREFIX = 'outbox/';
const RETRY_DELAY_MS = 5000;
/** Longer than it takes a stalled listener to count as offline. */
const SNAPSHOT_TIMEOUT_MS = 15_000;
const TRANSIENT_CODES: RefusalCode[] = ['network', 'busy', 'signInRequired'];

export function getItemId({ stamp }: OutboxItem): string {
  return `${stamp.deviceId}/${stamp.sequence}`;
}

function isTransient(refusal: Refusal | null): boolean {
  return refusal !== null && TRANSIENT_CODES.includes(refusal.code);
}

function getStatusAfterSending(refusal: Refusal | null): OutboxItem['status'] {
  if (!refusal) return 'sent';
  return refusal.code === 'serverFault' || isTransient(refusal)
    ? 'parked'
    : 'refused';
}

/**
 * A durable, ordered queue of one user's party commands. Each item is a record
 * of its own, so browser tabs never overwrite each other. Two tabs may send the
 * same item; its stamp makes the second delivery a no-op.
 */
export function createOutbox({ storage, deviceId, sendItem }: OutboxOptions) {
  const store = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));
  const getItems = () => store.getState().items;
  const knownIds = new Set<string>();
  const partyIdsByEvent = new Map<string, string>();
  let lastSequence = 0;
  let activeFlush: Promise<void> | null = null;
  let isDisposed = false;
  let flushTimeout: ReturnType<typeof setTimeout> | undefined;

  function listOtherItems(item: OutboxItem): OutboxItem[] {
    return getItems().filter((other) => getItemId(other) !== getItemId(item));
  }

  function publishItem(item: OutboxItem): void {
    knownIds.add(getItemId(item));
    store.setState({
      items: [...listOtherItems(item), item].sort(
        (first, second) => first.order - second.order,
      ),
    });
  }

  /** If the device's storage is full, the item is still sent from memory. */
  async function saveItem(item: OutboxItem): Promise<void> {
    publishItem(item);
    await Promise.allSettled([
      storage?.write(RECORD_PREFIX + getItemId(item), item),
    ]);
  }

  function discardItem(item: OutboxItem): void {
    store.setState({ items: listOtherItems(item) });
    void storage?.remove(RECORD_PREFIX + getItemId(item));
  }

  /** Unreadable storage never stops the items in memory from being sent. */
  async function readStoredItems(): Promise<OutboxItem[]> {
    if (!storage) return [];
    return storage.readAll(RECORD_PREFIX, outboxItemSchema).catch(() => []);
  }

  /** Returns `false` if the item must be sent again later. */
  async function deliverItem(item: OutboxItem): Promise<boolean> {
    const refusal = await sendItem(item).then(() => null, toRefusal);
    if (isDisposed || (storage && isTransient(refusal))) return false;
    // A snapshot may have acknowledged the item before its reply arrived.
    if (getItems().includes(item))
      await saveItem({
        ...item,
        status: getStatusAfterSending(refusal),
        refusal,
      });
    return true;
  }

  function findQueuedItem(): OutboxItem | undefined {
    if (isDisposed) return undefined;
    return getItems().find(({ status }) => status === 'queued');
  }

  /** Whether a stored item is new to this tab, or another tab has already had the reply to it. */
  function shouldAdopt(storedItem: OutboxItem): boolean {
    const itemId = getItemId(storedItem);
    const item = getItems().find(
      (candidate) => getItemId(candidate) === itemId,
    );
    return (
      !knownIds.has(itemId) ||
      (item?.status === 'queued' && storedItem.status !== 'queued')
    );
  }

  /** A later stamp also covers an earlier command that was refused, perhaps in another tab. */
  async function acknowledgeItem(item: OutboxItem): Promise<void> {
    store.setState({ items: listOtherItems(item) });
    const storedItem = await storage?.read(
      RECORD_PREFIX + getItemId(item),
      outboxItemSchema,
    );
    if (storedItem && !isPendingItem(storedItem)) publishItem(storedItem);
    else discardItem(item);
  }

  /**
   * The party of another launch's item may since have been merged, or have
   * evicted the stamp. The server has applied `item`, so a current snapshot
   * includes it either way.
   */
  function scheduleExpiry(item: OutboxItem): void {
    const startedAt = Date.now();
    setTimeout(() => {
      const isSnapshotCurrent =
        isInForegroundSince(startedAt) &&
        !isOffline(connectionStore.getState());
      if (isSnapshotCurrent && getItems().includes(item)) discardItem(item);
    }, SNAPSHOT_TIMEOUT_MS);
  }

  /** Drops the items that `party`, a server snapshot, already includes or never will. */
  function acknowledgeSnapshot(eventId: string, party: Party): void {
    const previousPartyId = partyIdsByEvent.get(eventId) ?? party.id;
    partyIdsByEvent.set(eventId, party.id);
    const items = getItems().filter((item) => isPendingForEvent(item, eventId));
    const isApplied = ({ stamp }: OutboxItem) => isStampApplied(party, stamp);
    const lastAppliedOrder = items.filter(isApplied).at(-1)?.order ?? 0;
    // A party that replaces another, after a merge or a personal link, lacks its stamps.
    const isSuperseded = ({ status, order }: OutboxItem) =>
      status === 'sent' &&
      (party.id !== previousPartyId || order < lastAppliedOrder);

    for (const item of items) {
      if (isApplied(item)) void acknowledgeItem(item);
      else if (isSuperseded(item)) discardItem(item);
      else if (item.status === 'sent' && item.stamp.deviceId !== deviceId)
        scheduleExpiry(item);
    }
  }

  async function sendQueuedItems(): Promise<void> {
    clearTimeout(flushTimeout);
    (await readStoredItems()).filter(shouldAdopt).forEach(publishItem);
    let item = findQueuedItem();
    while (item && (await deliverItem(item))) item = findQueuedItem();
    activeFlush = null;
    if (findQueuedItem()) scheduleFlush(RETRY_DELAY_MS);
  }

  /** Adopts the stored items of earlier launches and other tabs, then sends all queued items in order. */
  function flushQueue(): Promise<void> {
    activeFlush ??= sendQueuedItems();
    return activeFlush;
  }

  function scheduleFlush(delayMs: number): void {
    clearTimeout(flushTimeout);
    flushTimeout = setTimeout(flushQueue, delayMs);
  }

  /** In the background nothing is painted, and Android may hold timers until the app returns. */
  function flushAfterPaint(): void {
    if (connectionStore.getState().foregroundSince === null) void flushQueue();
    else scheduleFlush(0);
  }

  function enqueueCommand({ eventId, command, subject }: OutboxEntry): void {
    lastSequence += 1;
    const stamp = { deviceId, sequence: lastSequence };
    const order = Math.max(Date.now(), (getItems().at(-1)?.order ?? 0) + 1);
    void saveItem({
      stamp,
      order,
      eventId,
      command,
      subject,
      status: 'queued',
      refusal: null,
    }).then(flushAfterPaint);
  }

  return {
    store,
    getItems,
    enqueueCommand,
    flushQueue,
    discardItem,
    /** Queues a parked item again. It needs a new stamp, since later commands may have been applied. */
    retryItem(item: OutboxItem): void {
      enqueueCommand(item);
      discardItem(item);
    },
    acknowledgeSnapshot,
    dispose(): void {
      isDisposed = true;
      clearTimeout(flushTimeout);
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
