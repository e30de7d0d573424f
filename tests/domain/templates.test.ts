import { randomUUID } from 'node:crypto';
import { LANGUAGES } from '@/constants/languages';
import { TEMPLATE_KEYS } from '@/constants/templateKeys';
import { parseEventDraft } from '@/domain/draft/parseDraft';
import {
  buildDishQuestion,
  buildSeatingQuestion,
  listUnusedSuggestions,
} from '@/domain/draft/suggestions';
import { applyTemplate, createWizardDraft } from '@/domain/draft/wizardDraft';
import { createTranslator } from '@/locales';

const t = createTranslator('en');
const EMPTY_DRAFT = createWizardDraft(randomUUID(), 'Europe/Madrid');

function selectTemplate(templateKey, draft = EMPTY_DRAFT) {
  return applyTemplate(draft, templateKey, { t, createId: randomUUID });
}

function editEvent(draft, fields) {
  return { ...draft, event: { ...draft.event, ...fields } };
}

const listPrompts = ({ event }) => event.questions.map(({ prompt }) => prompt);
const getPrompt = (key) => t(`templates.questions.${key}.prompt`);

describe.each(LANGUAGES)('in %s', (locale) => {
  test.each(TEMPLATE_KEYS)(
    '%s needs only a start to be published',
    (templateKey) => {
      const { event } = applyTemplate(EMPTY_DRAFT, templateKey, {
        t: createTranslator(locale),
        createId: randomUUID,
      });
      const { errors } = parseEventDraft(
        event,
        { ...event, locale, takenCounts: {} },
        0,
      );
      expect(errors).toEqual({ startsAt: 'validation.dateRequired' });
    },
  );
});

test('a plain dinner asks only about allergies', () => {
  expect(selectTemplate('dinner').event.questions).toMatchObject([
    { prompt: getPrompt('allergies'), kind: 'text', required: false },
  ]);
});

describe('changing the template', () => {
  const birthday = selectTemplate('birthday');

  test('replaces unedited values', () => {
    const wedding = selectTemplate('wedding', birthday);
    expect(wedding.event).toMatchObject({
      title: 'Our wedding',
      emoji: '💍',
      isGuestListHidden: true,
    });
    expect(listPrompts(wedding)).toEqual(
      listPrompts(selectTemplate('wedding')),
    );
  });

  test('keeps an edited title and emoji', () => {
    const edits = { title: 'Ana turns 40', emoji: '🦄' };
    expect(
      selectTemplate('dinner', editEvent(birthday, edits)).event,
    ).toMatchObject(edits);
  });

  test('keeps an edited question, without repeating it', () => {
    const questions = birthday.event.questions.map((question) =>
      question.prompt === getPrompt('allergies')
        ? { ...question, required: true }
        : question,
    );
    expect(
      selectTemplate('dinner', editEvent(birthday, { questions })).event
        .questions,
    ).toMatchObject([{ prompt: getPrompt('allergies'), required: true }]);
  });

  test('does not restore a removed question', () => {
    expect(
      listPrompts(
        selectTemplate('friends', editEvent(birthday, { questions: [] })),
      ),
    ).toEqual([getPrompt('potluck')]);
  });
});

describe('suggestions', () => {
  const { event } = selectTemplate('dinner');

  test('omit the questions that are already asked', () => {
    expect(listUnusedSuggestions(event, t)).toEqual([
      'diet',
      'bus',
      'gift',
      'song',
    ]);
  });

  test('offer no choice of dish without dishes', () => {
    expect(buildDishQuestion(event, t)).toBeNull();
  });

  test('offer each distinct dish as an option', () => {
    const dishes = ['Paella ', 'paella', 'Risotto'].map((name) => ({ name }));
    expect(
      buildDishQuestion({ ...event, menuType: 'dishes', dishes }, t).options,
    ).toEqual([{ label: 'Paella' }, { label: 'Risotto' }]);
  });

  test('make seating a question for administrators, with one option a table', () => {
    expect(buildSeatingQuestion(2, 8, t)).toMatchObject({
      isAdminOnly: true,
      options: [
        { label: 'Table 1', capacity: '8' },
        { label: 'Table 2', capacity: '8' },
      ],
    });
  });
});
