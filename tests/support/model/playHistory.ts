import assert from 'node:assert/strict';
import fc from 'fast-check';
import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import { isStampApplied } from '@/domain/party/stamps';
import { runJob } from '@/functions/jobs/runJob';
import { createScenario } from '@/tests/support/createScenario';
import { DAY_MS } from '@/tests/support/eventContent';
import { ACTIONS, pickQuestions } from './actions';
import { checkPaidMoney, checkState } from './invariants';

const STEP_DURATION_MS = DAY_MS / 40;
const USER_KINDS = [
  'linked',
  'linked',
  'anonymous',
  'anonymous',
  'anonymous',
  'anonymous',
];
const INITIAL_GUEST_COUNT = 3;

const choicesArbitrary = fc.noShrink(
  fc.noBias(fc.uint16Array({ minLength: 40, maxLength: 40 })),
);

const stepArbitrary = fc.record({
  actionIndex: fc.noBias(
    fc.constantFrom(
      ...ACTIONS.flatMap(({ weight }, index) => Array(weight).fill(index)),
    ),
  ),
  // `hold` keeps a request back; `resend` delivers an earlier one, held or not.
  delivery: fc.noBias(
    fc.constantFrom(...Array(8).fill('send'), 'hold', 'resend'),
  ),
  choices: choicesArbitrary,
});

export function createHistoryArbitrary(stepCount) {
  return fc.record({
    choices: choicesArbitrary,
    steps: fc.array(stepArbitrary, {
      minLength: stepCount,
      maxLength: stepCount,
    }),
  });
}

function createPicker(choices) {
  let index = 0;
  return (values) => values[choices[index++ % choices.length] % values.length];
}

async function readState(host, eventId) {
  const parties = await host.readCollection(collectionPaths.parties(eventId));
  return {
    event: await host.readDocument(documentPaths.event(eventId)),
    places: await host.readDocument(documentPaths.places(eventId)),
    members: await host.readCollection(collectionPaths.members(eventId)),
    // Ids are random, so the serial number in the reference gives the repeatable order.
    parties: parties.sort(
      (first, second) => first.reference.slice(2) - second.reference.slice(2),
    ),
  };
}

function findOwnParty({ members, parties }, { userId }) {
  const partyId = members.find((member) => member.userId === userId)?.partyId;
  return parties.find(({ id }) => id === partyId);
}

function buildRequest({ actionIndex, choices }, state, world) {
  const { name, label, needsAdministrator, buildInput } = ACTIONS[actionIndex];
  const pick = createPicker(choices);
  const administrators = world.users.filter(({ userId }) =>
    state.members.some(
      (member) => member.userId === userId && member.role !== 'guest',
    ),
  );
  // An organizer without a successor would take the event along, and end the history.
  const isSoleAdministrator = (user) =>
    administrators.length === 1 && administrators[0] === user;
  const others = world.users.filter(
    (user) => name !== 'deleteAccount' || !isSoleAdministrator(user),
  );
  const user = pick(needsAdministrator ? administrators : others);
  const input = buildInput({
    ...state,
    pick,
    now: world.now,
    party:
      (!needsAdministrator && findOwnParty(state, user)) || pick(state.parties),
    linkedUsers: world.users.filter(
      (_, index) => USER_KINDS[index] === 'linked',
    ),
    lastLinkToken: world.lastLinkToken,
    createStamp: () => ({
      deviceId: `device-${world.users.indexOf(user)}`,
      sequence: world.requests.length + 1,
    }),
  });
  return { name, label, user, input: { eventId: state.event.id, ...input } };
}

/** Resolves to the reply in an object, or to `null` for a refusal. An unexpected fault fails the history. */
async function sendRequest({ user, name, input }) {
  try {
    return { reply: await user.call(name, input) };
  } catch (error) {
    const refusal = error.refusal ?? error.details;
    if (!refusal || refusal.code === 'serverFault') throw error;
    return null;
  }
}

/**
 * Plays `history` on `host`, checking every invariant after each step.
 * Resolves to the labels of the actions that the server applied.
 */
export async function playHistory(host, { choices, steps }) {
  const { publishEvent, joinGuest } = createScenario(host);
  const users = await Promise.all(
    USER_KINDS.map((kind) => host.createUser(kind)),
  );
  const world = {
    users,
    requests: [],
    lastLinkToken: 'none',
    now: host.backend.getNow(),
  };
  const event = await publishEvent(
    {
      questions: pickQuestions({ pick: createPicker(choices), now: world.now }),
    },
    { user: users[0] },
  );
  for (const user of users.slice(1, 1 + INITIAL_GUEST_COUNT))
    await joinGuest(event, 'Ana', { user });

  const appliedLabels = [];
  let state = await readState(host, event.eventId);
  for (const step of steps) {
    host.clock.offsetMs += STEP_DURATION_MS;
    world.now = host.backend.getNow();
    world.requests.push(buildRequest(step, state, world));
    if (step.delivery === 'hold') continue;

    const request =
      step.delivery === 'resend'
        ? createPicker(step.choices)(world.requests.slice(-10))
        : world.requests.at(-1);
    const ownParty = findOwnParty(state, request.user);
    const isRepeat = Boolean(
      request.input.stamp &&
      ownParty &&
      isStampApplied(ownParty, request.input.stamp),
    );
    const result = await sendRequest(request);
    for (const jobId of await host.listJobIds())
      await runJob(host.backend, jobId);

    const before = state;
    const isApplied = result !== null && !isRepeat;
    state = await readState(host, event.eventId);
    // A late `deleteAccount` can reach an organizer who no longer has a successor.
    if (!state.event && request.name === 'deleteAccount') break;
    checkState(state, host.backend.getNow());
    checkPaidMoney(before, state, isApplied ? request : null);
    if (!isApplied) {
      assert.deepEqual(
        state,
        before,
        `a refused or repeated ${request.label} changed the event`,
      );
      continue;
    }

    appliedLabels.push(request.label);
    world.lastLinkToken = result.reply?.token ?? world.lastLinkToken;
    const userIndex = users.indexOf(request.user);
    if (
      ['deleteAccount', 'mergeAccounts'].includes(request.name) &&
      userIndex !== -1
    ) {
      users[userIndex] = await host.createUser(USER_KINDS[userIndex]);
    }
  }
  return appliedLabels;
}
