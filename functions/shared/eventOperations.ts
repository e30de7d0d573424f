import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import { RefusalError } from '@/domain/refusal';
import type { Backend, EventScope } from '@/functions/backend';
import { runUnitOfWork, type UnitOfWork } from '@/functions/store/unitOfWork';
import { settleWaitingLists } from './waitingLists';

const MAX_BATCH_SIZE = 250;

/** What an operation is likely to read, so that a batch can fetch it in few round trips. */
type ReadHints = {
  /** The user whose member and party documents it reads. */
  userId?: string | null;
  otherPaths?: string[];
  /** The `nameKey` of a party that it creates. */
  newNameKey?: string;
};

type Operation = ReadHints & {
  /** Returns a callback that resolves the caller's promise, to be called after the commit. */
  run: (scope: EventScope) => Promise<() => void>;
  reject: (error: unknown) => void;
};

/** Waiting operations by backend and event id. A queue exists while it is being drained. */
const queuesByBackend = new WeakMap<Backend, Map<string, Operation[]>>();

async function preloadBatch(
  unit: UnitOfWork,
  eventId: string,
  batch: Operation[],
): Promise<void> {
  const memberPaths = batch.flatMap(({ userId }) =>
    userId ? [documentPaths.member(eventId, userId)] : [],
  );
  await unit.preload([
    documentPaths.event(eventId),
    documentPaths.places(eventId),
    ...memberPaths,
    ...batch.flatMap(({ otherPaths = [] }) => otherPaths),
  ]);
  if (batch.length === 1) return;
  const members = await Promise.all(memberPaths.map((path) => unit.get(path)));
  await unit.preload(
    members.flatMap((member) =>
      member ? [documentPaths.party(eventId, member.partyId)] : [],
    ),
  );
  await unit.preloadMatches(
    collectionPaths.parties(eventId),
    'nameKey',
    batch.flatMap(({ newNameKey }) => newNameKey ?? []),
  );
}

async function commitBatch(
  backend: Backend,
  eventId: string,
  batch: Operation[],
): Promise<void> {
  let completions: (() => void)[] = [];
  try {
    await runUnitOfWork(backend.database, async (unit) => {
      completions = [];
      await preloadBatch(unit, eventId, batch);
      for (const { run, reject } of batch) {
        try {
          completions.push(
            await unit.runAtomically(() =>
              run({ backend, unit, eventId, now: backend.getNow() }),
            ),
          );
        } catch (error) {
          if (!(error instanceof RefusalError)) throw error;
          completions.push(() => reject(error));
        }
      }
    });
    for (const complete of completions) complete();
  } catch (error) {
    if (batch.length === 1 || error instanceof RefusalError) {
      for (const { reject } of batch) reject(error);
      return;
    }
    // One transaction each confines an unexpected fault to the operation that caused it.
    for (const operation of batch)
      await commitBatch(backend, eventId, [operation]);
  }
}

async function enqueueOperation(
  backend: Backend,
  eventId: string,
  operation: Operation,
): Promise<void> {
  const queues = queuesByBackend.get(backend) ?? new Map<string, Operation[]>();
  queuesByBackend.set(backend, queues);
  const drainingQueue = queues.get(eventId);
  if (drainingQueue) {
    drainingQueue.push(operation);
    return;
  }
  const queue = [operation];
  queues.set(eventId, queue);
  while (queue.length > 0)
    await commitBatch(backend, eventId, queue.splice(0, MAX_BATCH_SIZE));
  queues.delete(eventId);
}

/**
 * Runs `work` atomically on one event, then serves the waiting lists.
 *
 * Calls that arrive during a transaction share the next one, in arrival order,
 * because concurrent transactions on one event's counters abort each other.
 * `work` may run more than once, so its only side effects go through `scope.unit`.
 */
export function runEventOperation<Result>(
  backend: Backend,
  { eventId, ...readHints }: ReadHints & { eventId: string },
  work: (scope: EventScope) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const run = async (scope: EventScope) => {
      const result = await work(scope);
      await settleWaitingLists(scope);
      return () => resolve(result);
    };
    void enqueueOperation(backend, eventId, { ...readHints, run, reject });
  });
}
