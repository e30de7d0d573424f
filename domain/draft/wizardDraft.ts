import { dequal } from 'dequal';
import type { TFunction } from 'i18next';
import { WIZARD_STEPS, type WizardStep } from '@/constants/editorSections';
import { LIMITS } from '@/constants/limits';
import { TEMPLATE_QUESTIONS } from '@/constants/suggestedQuestions';
import type { TemplateKey } from '@/constants/templateKeys';
import { toEventDraft } from '@/domain/draft/eventDraft';
import {
  parseEventDraft,
  type DraftContext,
  type FieldErrors,
  type ParseResult,
} from '@/domain/draft/parseDraft';
import { createQuestionDraft } from '@/domain/draft/questionDrafts';
import { buildSuggestedQuestion } from '@/domain/draft/suggestions';
import { createEventContent } from '@/domain/event/defaults';
import type { ContentField } from '@/domain/event/mergeEventEdit';
import type { CallableInput } from '@/schemas/callables';
import { dressCodeFieldsSchema } from '@/schemas/dressCode';
import { eventTimeSchema, menuSchema, venueSchema } from '@/schemas/event';
import type { EventDraft, WizardDraft } from '@/schemas/eventDraft';
import { nameChoiceSchema, type NameChoice } from '@/schemas/profile';

const STEP_FIELDS: Record<WizardStep, (ContentField | 'nameChoice')[]> = {
  template: [],
  details: [
    'title',
    'emoji',
    'nameChoice',
    ...eventTimeSchema.keyof().options,
    ...venueSchema.keyof().options,
  ],
  menu: menuSchema.keyof().options,
  dressCode: dressCodeFieldsSchema.keyof().options,
  questions: ['attendance', 'questions', 'paymentInstructions'],
};

function createEmptyEventDraft(
  templateKey: TemplateKey,
  timeZone: string,
): EventDraft {
  const content = createEventContent({
    templateKey,
    title: '',
    startsAt: 0,
    timeZone,
  });
  // `content` has no amounts, so the locale has no effect.
  return { ...toEventDraft(content, 'en'), startsAt: null };
}

export function createWizardDraft(
  eventId: string,
  timeZone: string,
): WizardDraft {
  return {
    eventId,
    step: 'template',
    event: createEmptyEventDraft('blank', timeZone),
    nameChoice: null,
    prefill: null,
    wasSubmitted: false,
  };
}

/** Replaces what the previous template filled in, and keeps what the user edited, added or removed. */
export function applyTemplate(
  draft: WizardDraft,
  templateKey: TemplateKey,
  { t, createId }: { t: TFunction; createId: () => string },
): WizardDraft {
  const { event } = draft;
  if (draft.prefill && event.templateKey === templateKey) return draft;
  const prefill = draft.prefill ?? event;

  const userQuestions = event.questions.filter(
    (question) =>
      !prefill.questions.some((prefilled) => dequal(prefilled, question)),
  );
  const overriddenQuestions = prefill.questions.filter(
    (prefilled) =>
      !event.questions.some((question) => dequal(prefilled, question)),
  );
  const excludedPrompts = new Set(
    [...userQuestions, ...overriddenQuestions].map(({ prompt }) => prompt),
  );
  const templateQuestions = TEMPLATE_QUESTIONS[templateKey]
    .map((key) => createQuestionDraft(buildSuggestedQuestion(key, t), createId))
    .filter(({ prompt }) => !excludedPrompts.has(prompt))
    .slice(0, LIMITS.questionsPerEvent - userQuestions.length);

  const { emoji, isGuestListHidden } = createEmptyEventDraft(
    templateKey,
    event.timeZone,
  );
  const title = t(`templates.titles.${templateKey}`);
  return {
    ...draft,
    prefill: {
      title,
      emoji,
      questions: [...overriddenQuestions, ...templateQuestions],
    },
    event: {
      ...event,
      templateKey,
      isGuestListHidden,
      title: ['', prefill.title].includes(event.title) ? title : event.title,
      emoji: ['', prefill.emoji].includes(event.emoji) ? emoji : event.emoji,
      questions: [...userQuestions, ...templateQuestions],
    },
  };
}

export function parseWizardDraft(
  { eventId, event, nameChoice }: WizardDraft & { nameChoice: NameChoice },
  context: DraftContext,
  now: number,
): ParseResult<CallableInput<'createEvent'>> {
  const { value: content, errors } = parseEventDraft(event, context, now);
  const nameError =
    nameChoiceSchema.safeParse(nameChoice).error?.issues[0]?.message;
  return {
    value: { eventId, content, nameChoice },
    errors: nameError ? { ...errors, nameChoice: nameError } : errors,
  };
}

/** Lists the steps that hold a field of `errors`, in order. */
export function listInvalidSteps(errors: FieldErrors): WizardStep[] {
  const invalidFields = new Set(
    Object.keys(errors).map((path) => path.split('.')[0]),
  );
  return WIZARD_STEPS.filter((step) =>
    STEP_FIELDS[step].some((field) => invalidFields.has(field)),
  );
}
