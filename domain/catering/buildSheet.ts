import type { TFunction } from 'i18next';
import type { Language } from '@/constants/languages';
import { createRedactor } from '@/domain/catering/redactText';
import { formatEventTime } from '@/domain/dates';
import { getGoingEntry } from '@/domain/event/questions';
import { formatAmount } from '@/domain/money';
import type { Attendee } from '@/domain/panel/attendees';
import {
  formatAnswers,
  getOptionResponses,
  listGoingAttendees,
  listUnansweredAttendees,
} from '@/domain/panel/responses';
import { isAnswered } from '@/domain/party/progress';
import { formatOptionLabel } from '@/domain/payments/describePayment';
import { sumAmounts } from '@/domain/payments/totals';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';
import type { Option, Question } from '@/schemas/question';

export type SheetRow = {
  id: string;
  label: string;
  detail: string;
  value: string;
  /** For the screen only. */
  attendees: Attendee[];
  /** For the screen only: the free-text answer as typed, if `label` is a redacted copy. */
  originalText?: string;
};
export type SheetTable = { id: string; caption: string; rows: SheetRow[] };
export type SheetSection = {
  id: string;
  heading: string;
  tables: SheetTable[];
};
export type CateringSheet = {
  title: string;
  details: string[];
  sections: SheetSection[];
};

type SheetOptions = {
  questions: Question[];
  groupQuestion: Question | null;
  hasPrices: boolean;
  language: Language;
  t: TFunction;
};
type TableOptions = Pick<SheetOptions, 'questions' | 't'> & {
  redactText: ReturnType<typeof createRedactor>;
};

function formatUnansweredLabel(
  { isAdminOnly }: Question,
  t: TFunction,
): string {
  return t(isAdminOnly ? 'exports.sheet.unassigned' : 'exports.sheet.noAnswer');
}

function buildCountRows(
  attendees: Attendee[],
  question: Question,
  t: TFunction,
): SheetRow[] {
  const groups = question.options.map(({ id, label }) => ({
    id,
    label,
    attendees: attendees.filter(({ person }) =>
      person.answers.some(({ optionId }) => optionId === id),
    ),
  }));
  if (question.required || question.isAdminOnly) {
    groups.push({
      id: question.id,
      label: formatUnansweredLabel(question, t),
      attendees: attendees.filter(
        ({ person }) => !isAnswered(person, question),
      ),
    });
  }
  return groups
    .filter((group) => group.attendees.length > 0)
    .map((group) => ({
      ...group,
      detail: '',
      value: String(group.attendees.length),
    }));
}

/** Each answer carries its author's choices, so that the kitchen knows which dish it concerns. */
function buildTextRows(
  attendees: Attendee[],
  question: Question,
  options: TableOptions,
): SheetRow[] {
  const choiceQuestions = options.questions.filter(
    ({ kind }) => kind !== 'text',
  );
  return attendees.flatMap((attendee) => {
    const text = attendee.person.texts[question.id];
    if (text === undefined) return [];
    const label = options.redactText(text, attendee.party);
    return {
      id: attendee.id,
      label,
      detail: formatAnswers(attendee.person, choiceQuestions),
      value: '',
      attendees: [attendee],
      originalText: label === text ? undefined : text,
    };
  });
}

function buildTables(
  attendees: Attendee[],
  options: TableOptions,
): SheetTable[] {
  return options.questions
    .map((question) => ({
      id: question.id,
      caption: question.prompt,
      rows:
        question.kind === 'text'
          ? buildTextRows(attendees, question, options)
          : buildCountRows(attendees, question, options.t),
    }))
    .filter(({ rows }) => rows.length > 0);
}

function buildGroupSections(
  parties: Party[],
  groupQuestion: Question,
  options: TableOptions,
): SheetSection[] {
  const { t } = options;
  const questions = options.questions.filter(
    ({ id }) => id !== groupQuestion.id,
  );
  return [
    ...groupQuestion.options.map(({ id, label }) => ({
      id,
      label,
      attendees: getOptionResponses(parties, id).holders,
    })),
    {
      id: groupQuestion.id,
      label: formatUnansweredLabel(groupQuestion, t),
      attendees: listUnansweredAttendees(parties, groupQuestion),
    },
  ]
    .filter(({ attendees }) => attendees.length > 0)
    .map(({ id, label, attendees }) => ({
      id: `group/${id}`,
      heading: t('exports.sheet.heading', { label, count: attendees.length }),
      tables: buildTables(attendees, { ...options, questions }),
    }));
}

export function listPricedOptions(
  event: EventRecord,
  questions: Question[],
): Option[] {
  return [
    getGoingEntry(event).option,
    ...questions.flatMap(({ options }) => options),
  ].filter(({ priceCents }) => priceCents);
}

function buildPriceTable(
  event: EventRecord,
  parties: Party[],
  { questions, language, t }: SheetOptions,
): SheetTable {
  const formatCents = (cents: number) =>
    formatAmount(cents, event.currency, language);
  const lines = listPricedOptions(event, questions).map(
    ({ id, label, priceCents }) => {
      const count = getOptionResponses(parties, id).holders.length;
      const unitCents = priceCents ?? 0;
      return {
        id,
        label: formatOptionLabel(label, t),
        detail: `${count} × ${formatCents(unitCents)}`,
        amountCents: count * unitCents,
      };
    },
  );
  const total = {
    id: 'prices/total',
    label: t('exports.sheet.total'),
    detail: '',
    amountCents: sumAmounts(lines),
  };
  return {
    id: 'totals/prices',
    caption: t('exports.sheet.prices'),
    rows: [...lines, total].map(({ amountCents, ...line }) => ({
      ...line,
      value: formatCents(amountCents),
      attendees: [],
    })),
  };
}

/** Counts only those who are going: for each option of `groupQuestion`, then overall. */
export function buildCateringSheet(
  event: EventRecord,
  parties: Party[],
  options: SheetOptions,
): CateringSheet {
  const { questions, groupQuestion, hasPrices, language, t } = options;
  const attendees = listGoingAttendees(parties);
  const tableOptions = { questions, t, redactText: createRedactor(parties) };
  const time = formatEventTime(event, {
    language,
    viewerTimeZone: event.timeZone,
    t,
  });
  const totals: SheetSection = {
    id: 'totals',
    heading: t('exports.sheet.heading', {
      label: t('exports.sheet.everyone'),
      count: attendees.length,
    }),
    tables: [
      ...buildTables(attendees, tableOptions),
      ...(hasPrices ? [buildPriceTable(event, parties, options)] : []),
    ],
  };
  return {
    title: event.title,
    details: [
      time,
      event.venueName,
      t('panel.people', { count: attendees.length }),
    ].filter((detail) => detail !== null),
    sections: [
      ...(groupQuestion
        ? buildGroupSections(parties, groupQuestion, tableOptions)
        : []),
      totals,
    ],
  };
}
