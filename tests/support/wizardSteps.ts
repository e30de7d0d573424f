import { expect } from '@playwright/test';
import { documentPaths } from '@/domain/documentPaths';
import { readDocument, signInDevice } from './scenario';
import { getButton, getByLabelStart, getField } from './controls';

export const NEXT_YEAR = new Date().getFullYear() + 1;

export async function fillRequiredDetails(page, t) {
  await getField(page, t('wizard.details.start')).fill(
    `${NEXT_YEAR}-04-03T21:00`,
  );
  await getField(page, t('join.nameLabel')).fill('Olga Ortiz');
}

/** Opens a new draft and fills in step 2. */
export async function startDraft(page, t, templateKey) {
  await page.goto('/create');
  await getButton(page, t(`templates.names.${templateKey}`)).click();
  await fillRequiredDetails(page, t);
}

export async function expectStep(page, t, step) {
  await expect(
    page.getByRole('heading', { level: 1, name: t(`wizard.titles.${step}`) }),
  ).toBeVisible();
}

/** Presses Next once for each of `steps`. */
export async function advanceThrough(
  page,
  t,
  steps = ['menu', 'dressCode', 'questions'],
) {
  for (const step of steps) {
    await getButton(page, t('common.next')).click();
    await expectStep(page, t, step);
  }
}

/** Returns the stored event that the Share screen shows. */
export async function readSharedEvent(page) {
  await expect(page.getByTestId('event-code')).toBeVisible();
  const [, eventId] = /events\/([^/]+)/.exec(page.url());
  return readDocument(documentPaths.event(eventId));
}

export async function publishDraft(page, t) {
  await getButton(page, t('wizard.publish')).click();
  return readSharedEvent(page);
}

export async function openEditor(page, user, eventId, section) {
  await signInDevice(page, user);
  await page.goto(`/events/${eventId}/edit/${section}`);
}

export async function openQuestion(page, prompt) {
  await getByLabelStart(
    page.getByTestId('question-card'),
    'button',
    prompt,
  ).click();
}

/** Expands an option's price and places, and returns its card. */
export async function expandOption(page, t, label) {
  const toggle = page.getByRole('button', {
    name: t('questions.options.detailsOf', { label }),
  });
  await toggle.click();
  return page.getByTestId('option-card').filter({ has: toggle });
}

export async function pasteOptions(page, t, lines) {
  await getButton(page, t('questions.paste.title')).click();
  await getField(page, t('questions.paste.label')).fill(lines.join('\n'));
  await getButton(
    page,
    t('questions.paste.add', { count: lines.length }),
  ).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
