import fc from 'fast-check';
import * as capacity from '@/domain/places/capacity';
import { CALLABLE_NAMES } from '@/schemas/callables';
import { partyCommandSchema, paymentReviewSchema } from '@/schemas/commands';
import { createMemoryBackend } from '@/tests/support/memoryBackend';
import { ACTIONS } from '@/tests/support/model/actions';
import {
  createHistoryArbitrary,
  playHistory,
} from '@/tests/support/model/playHistory';

const STEPS_PER_HISTORY = 100;
const STEP_COUNT = Number(process.env.SOAK_STEPS ?? 6000);
const PARAMETERS = {
  seed: Number(process.env.SOAK_SEED ?? 2027),
  numRuns: STEP_COUNT / STEPS_PER_HISTORY,
  endOnFailure: true,
};
const TIMEOUT_MS = 60_000 + STEP_COUNT * 20;

/** Read-only callables, and those that begin and end a history. */
const UNMODELED_CALLABLES = [
  'checkConnection',
  'lookupEvent',
  'lookupPersonalLink',
  'createEvent',
  'deleteEvent',
];

async function checkHistories() {
  const appliedLabels = new Set();
  const property = fc.asyncProperty(
    createHistoryArbitrary(STEPS_PER_HISTORY),
    async (history) => {
      for (const label of await playHistory(createMemoryBackend(), history))
        appliedLabels.add(label);
    },
  );
  const { errorInstance } = await fc.check(property, PARAMETERS);
  return { error: errorInstance, appliedLabels };
}

afterEach(() => jest.restoreAllMocks());

describe(`${STEP_COUNT} random steps`, () => {
  let result;
  beforeAll(async () => {
    result = await checkHistories();
  }, TIMEOUT_MS);

  test('keep every invariant', () => {
    expect(result.error?.stack).toBeUndefined();
  });

  test('include an applied instance of every action', () => {
    expect(result.appliedLabels).toEqual(
      new Set(ACTIONS.map(({ label }) => label)),
    );
  });
});

test('the model has an action for every callable, command and review', () => {
  const listTypes = (schema) =>
    schema.options.map(({ shape }) => shape.type.value);
  const modeledNames = [
    ...ACTIONS.flatMap(({ name, label }) => [name, label]),
    ...UNMODELED_CALLABLES,
  ];
  expect(new Set(modeledNames)).toEqual(
    new Set([
      ...CALLABLE_NAMES,
      ...listTypes(partyCommandSchema),
      ...listTypes(paymentReviewSchema),
    ]),
  );
});

test('the model fails without the capacity check', async () => {
  jest.spyOn(capacity, 'assertCapacity').mockImplementation(() => undefined);
  const { error } = await checkHistories();
  expect(error.message).toMatch(/over capacity/);
});
