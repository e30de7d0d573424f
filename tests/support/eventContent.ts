import {
  createEventContent,
  createOption,
  createQuestion,
} from '@/domain/event/defaults';

export const DAY_MS = 24 * 60 * 60 * 1000;

export function buildContent(fields = {}) {
  return createEventContent({
    templateKey: 'dinner',
    title: 'Team dinner',
    startsAt: Date.now() + 30 * DAY_MS,
    timeZone: 'Europe/Madrid',
    ...fields,
  });
}

/** `options` maps each option id to its fields; a label or prompt defaults to the id. */
export function buildQuestion(id, options, fields = {}) {
  return createQuestion({
    id,
    prompt: id,
    options: Object.entries(options).map(([optionId, terms]) =>
      createOption({ id: optionId, label: optionId, ...terms }),
    ),
    ...fields,
  });
}
