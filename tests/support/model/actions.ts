import { randomUUID } from 'node:crypto';
import { GOING_OPTION_ID } from '@/constants/attendance';
import { EMPTY_ATTENDANCE } from '@/domain/event/defaults';
import { getUndoStep } from '@/domain/payments/applyPaymentReview';
import { toPaymentItem } from '@/domain/payments/paymentRecords';
import { isDeclared, isOwed, needsReview } from '@/domain/payments/status';
import { buildQuestion, DAY_MS } from '@/tests/support/eventContent';

const NAMES = ['Ana', 'Pepe', 'Lu', '+1'];
const OPTION_IDS = {
  main: ['meat', 'fish', 'vegan'],
  extras: ['bus', 'wine'],
  table: ['table-1', 'table-2'],
};

function pickTerms({ pick }) {
  const priceCents = pick([null, 2000, 3500, 3500, 5000]);
  return {
    capacity: pick([1, 2, 3, null]),
    priceCents,
    depositCents: priceCents && pick([null, 1000]),
  };
}

export function pickQuestions(context) {
  const { pick, now } = context;
  const pickOptions = (questionId) =>
    Object.fromEntries(
      OPTION_IDS[questionId]
        .slice(pick([0, 0, 1]))
        .map((id) => [id, pickTerms(context)]),
    );
  return [
    buildQuestion('main', pickOptions('main'), {
      required: true,
      deadline: pick([null, now + DAY_MS]),
    }),
    buildQuestion('extras', pickOptions('extras'), {
      kind: pick(['multiple', 'multiple', 'single']),
    }),
    buildQuestion('table', pickOptions('table'), { isAdminOnly: true }),
    buildQuestion('allergies', {}, { kind: 'text' }),
  ];
}

const pickNameChoice = ({ pick }) => ({
  name: pick(NAMES),
  isNickname: pick([true, false]),
});
const pickAttending = ({ pick }) =>
  pick(['yes', 'yes', 'yes', 'unknown', 'no']);
const pickPersonId = ({ pick, party }) => pick(party.persons).id;
const pickPersonIds = (context) => [
  ...new Set([pickPersonId(context), pickPersonId(context)]),
];

/** Mostly eligible payments; sometimes any, which stands for a stale screen. */
function pickItems({ pick, party }, isEligible) {
  const payments = party.payments.filter(
    pick([isEligible, isEligible, isEligible, () => true]),
  );
  return payments
    .slice(0, pick([1, 2, 9]))
    .map((payment) => ({ ...toPaymentItem(payment), partyId: party.id }));
}

/** The fields of each party command, by type. */
export const COMMAND_BUILDERS = {
  setAttendance: (context) => ({
    personIds: pickPersonIds(context),
    attending: pickAttending(context),
  }),
  setAnswer(context) {
    const { pick } = context;
    const questionId = pick(['main', 'main', 'extras', 'table']);
    const optionIds = pick([
      [],
      OPTION_IDS[questionId],
      ...Array(4).fill([pick(OPTION_IDS[questionId])]),
    ]);
    return { personIds: pickPersonIds(context), questionId, optionIds };
  },
  setText: (context) => ({
    personId: pickPersonId(context),
    questionId: 'allergies',
    text: context.pick(['Nuts', null]),
  }),
  setWaiting: (context) => ({
    personId: pickPersonId(context),
    optionId: context.pick([
      GOING_OPTION_ID,
      ...OPTION_IDS.main,
      ...OPTION_IDS.extras,
    ]),
    isWaiting: context.pick([true, true, true, false]),
  }),
  addCompanion: (context) => ({
    personId: context.pick(['companion-1', 'companion-2', randomUUID()]),
    name: context.pick(NAMES),
    attending: pickAttending(context),
  }),
  renamePerson: (context) => ({
    personId: pickPersonId(context),
    name: context.pick(NAMES),
  }),
  removeCompanion: (context) => ({ personId: pickPersonId(context) }),
  declarePayments: (context) => ({
    items: pickItems(context, isOwed),
    method: 'card',
    note: null,
  }),
  withdrawPayments: (context) => ({ items: pickItems(context, isDeclared) }),
};

/** The payments that each review applies to, and its fields, by type. */
export const REVIEW_BUILDERS = {
  validate: ({ pick }) => [
    isDeclared,
    { receivedCents: pick([null, null, 700]) },
  ],
  record: ({ pick }) => [
    isOwed,
    { method: 'cash', receivedCents: pick([null, 700, 1500]) },
  ],
  reject: () => [isDeclared, { reason: null }],
  waive: () => [isOwed, {}],
  resolve: ({ pick }) => [needsReview, { outcome: pick(['returned', 'kept']) }],
  transfer: ({ party }) => [
    needsReview,
    { targetPaymentId: party.payments.find(isOwed)?.id ?? 'missing' },
  ],
  undo({ pick }) {
    const step = pick(['validation', 'waiver', 'resolution']);
    return [(payment) => getUndoStep(payment) === step, { step }];
  },
};

function pickEdit(context) {
  const { pick, event, now } = context;
  const index = pick([0, 1, 2]);
  const attendance = {
    ...EMPTY_ATTENDANCE,
    ...pickTerms(context),
    capacity: pick([4, 7, null]),
    deadline: pick([null, now + DAY_MS]),
  };
  return pick([
    { attendance },
    { questions: event.questions.with(index, pickQuestions(context)[index]) },
  ]);
}

const targetParty = ({ party }) => ({ partyId: party.id });

/**
 * Each callable that changes an event: its relative frequency, whether it
 * needs an administrator, and its input apart from `eventId`.
 */
export const ACTIONS = [
  ...Object.entries(COMMAND_BUILDERS).flatMap(([type, buildFields]) =>
    [false, true].map((needsAdministrator) => ({
      name: 'submitAnswer',
      label: type,
      needsAdministrator,
      weight:
        (['setAnswer', 'setWaiting', 'declarePayments'].includes(type)
          ? 4
          : 1) * (needsAdministrator ? 1 : 2),
      buildInput: (context) => ({
        partyId: needsAdministrator ? context.party.id : null,
        stamp: needsAdministrator ? null : context.createStamp(),
        command: { type, ...buildFields(context) },
      }),
    })),
  ),
  ...Object.entries(REVIEW_BUILDERS).map(([type, buildReview]) => ({
    name: 'reviewPayments',
    label: type,
    needsAdministrator: true,
    weight: 3,
    buildInput(context) {
      const [isEligible, fields] = buildReview(context);
      return {
        review: { type, ...fields },
        items: pickItems(context, isEligible),
      };
    },
  })),
  ...[
    [
      'joinEvent',
      8,
      (context) => ({
        code: context.event.code,
        nameChoice: pickNameChoice(context),
        attending: context.pick(['waiting', pickAttending(context)]),
      }),
    ],
    [
      'claimParty',
      2,
      (context) => ({
        token: context.lastLinkToken,
        nameChoice: pickNameChoice(context),
      }),
    ],
    ['leaveEvent', 1, () => ({})],
    [
      'updateProfile',
      1,
      ({ pick }) => ({
        fullName: pick(NAMES),
        nickname: pick([null, 'Lu']),
        showNickname: pick([true, false]),
      }),
    ],
    [
      'setAppearance',
      1,
      ({ pick }) => ({
        appearance: {
          showNickname: pick([null, true]),
          nickname: pick(NAMES),
          shareFullName: pick([true, false]),
        },
      }),
    ],
    [
      'mergeAccounts',
      1,
      ({ pick, linkedUsers }) => ({
        accountIdToken: pick(linkedUsers).idToken,
      }),
    ],
    ['deleteAccount', 1, () => ({})],
  ].map(([name, weight, buildInput]) => ({
    name,
    label: name,
    needsAdministrator: false,
    weight,
    buildInput,
  })),
  ...[
    [
      'updateEvent',
      8,
      (context) => ({
        previous: context.event,
        next: { ...context.event, ...pickEdit(context) },
      }),
    ],
    [
      'setEventStatus',
      4,
      ({ pick }) => ({
        status: pick([...Array(9).fill('active'), 'cancelled']),
        message: null,
      }),
    ],
    [
      'addParties',
      2,
      (context) => ({
        attending: pickAttending(context),
        parties: [
          {
            partyId: randomUUID(),
            name: context.pick(NAMES),
            companionNames: [],
            unnamedCompanionCount: context.pick([0, 1]),
          },
        ],
      }),
    ],
    [
      'mergeParties',
      2,
      ({ pick, party, parties }) => ({
        partyId: party.id,
        duplicatePartyId: pick(parties).id,
      }),
    ],
    [
      'setRole',
      2,
      ({ pick, party }) => ({
        partyId: party.id,
        role: pick(['admin', 'guest']),
      }),
    ],
    [
      'setCompanionLimit',
      1,
      ({ pick, party }) => ({
        partyId: party.id,
        companionLimit: pick([null, 0, 2]),
      }),
    ],
    ['createPersonalLink', 2, targetParty],
    ['removeParty', 1, targetParty],
    ['replaceCode', 1, () => ({})],
    ['sendReminder', 1, ({ pick }) => ({ topic: pick(['answer', 'payment']) })],
    ['sendUpdate', 1, () => ({ noticeId: randomUUID(), body: 'Hello' })],
  ].map(([name, weight, buildInput]) => ({
    name,
    label: name,
    needsAdministrator: true,
    weight,
    buildInput,
  })),
];
