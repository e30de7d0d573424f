import { documentPaths } from '@/domain/documentPaths';
import { expect, test } from '@/tests/support/browser';
import { createDressCode, WEDDING_DRESS_CODE } from '@/tests/support/dressCode';
import {
  joinGuest,
  publishEvent,
  readDocument,
  signInDevice,
} from '@/tests/support/scenario';
import {
  advanceThrough,
  expandOption,
  openEditor,
  openQuestion,
  publishDraft,
  startDraft,
} from '@/tests/support/wizardSteps';
import { getButton, getField } from '@/tests/support/controls';

const TEXT_LABEL = 'Dress code in your words';

async function readDressCodeText({ eventId }) {
  return (await readDocument(documentPaths.event(eventId))).dressCode;
}

function writeDressCodeText(user, { eventId, content }, dressCode) {
  return user.call('updateEvent', {
    eventId,
    previous: content,
    next: { ...content, dressCode },
  });
}

async function checkAll(page, names) {
  for (const name of names)
    await page.getByRole('checkbox', { name, exact: true }).click();
}

test('@dress-code text alone is enough', async ({ page, t }) => {
  await startDraft(page, t, 'dinner');
  await advanceThrough(page, t, ['menu', 'dressCode']);
  await getField(page, TEXT_LABEL).fill('Anything with flowers');
  await advanceThrough(page, t, ['questions']);
  const event = await publishDraft(page, t);

  expect(event.dressCodeDetails).toBeNull();
  await getButton(page, t('share.openEvent')).click();
  await getButton(page, /^Dress code Anything with flowers/).click();
  await expect(page.getByTestId('dress-code-guide')).toContainText(
    'Anything with flowers',
  );
});

test('@dress-code a full wedding code reaches the invitation and the guide', async ({
  page,
  openDevice,
  t,
}) => {
  await startDraft(page, t, 'wedding');
  await advanceThrough(page, t, ['menu', 'dressCode']);
  await getField(page, TEXT_LABEL).fill('Be ready to dance');
  await page.getByRole('radio', { name: /^Black tie:/ }).click();
  await getButton(page, /^Colours to wear/).click();
  await checkAll(page, ['Wear: Burgundy', 'Wear: Navy', 'Wear: Emerald']);
  await getButton(page, /^Colours to avoid/).click();
  await checkAll(page, ['Avoid: White', 'Avoid: Ivory']);
  await page
    .getByRole('switch', { name: /^Avoiding them is required/ })
    .click();
  await getField(page, 'Reason to avoid them').fill('Reserved for the couple');
  await getButton(page, /^About the venue/).click();
  await checkAll(page, ['On grass', 'Cold evening']);
  await getButton(page, /^Inspiration/).click();
  await getField(page, 'Inspiration link').fill('example.com/board');
  await advanceThrough(page, t, ['questions']);
  const event = await publishDraft(page, t);
  expect(event).toMatchObject(WEDDING_DRESS_CODE);

  const guestPage = await openDevice();
  await guestPage.goto(`/e/${event.code}`);
  await expect(
    guestPage.getByText(/Black tie.*Avoid white and ivory/),
  ).toBeVisible();
  await getField(guestPage, t('join.nameLabel')).fill('Ana');
  await getButton(guestPage, t('join.replies.yes')).click();
  await getButton(guestPage, /^Dress code Black tie/).click();
  const guide = guestPage.getByTestId('dress-code-guide');
  await expect(
    guide.getByRole('img', { name: 'Example outfits: Black tie' }),
  ).toBeVisible();
  await expect(guide).toContainText('Burgundy');
  await expect(guide).toContainText('Reserved for the couple');
});

test('@dress-code a change reaches a guest, and shows as updated until it is opened', async ({
  page,
  openDevice,
  t,
}) => {
  const event = await publishEvent(createDressCode({ formality: 'cocktail' }));
  const guestPage = await openDevice();
  await signInDevice(guestPage, await joinGuest(event, 'Ana'));
  await guestPage.goto(`/events/${event.eventId}`);
  await expect(getButton(guestPage, /^Dress code Cocktail/)).toBeVisible();

  await openEditor(page, event.organizer, event.eventId, 'dressCode');
  await page.getByRole('radio', { name: /^Black tie:/ }).click();
  await getButton(page, 'Save changes').click();

  await expect(
    guestPage.getByText(/Cocktail.* → Black tie/).first(),
  ).toBeVisible();
  await getButton(guestPage, /^Dress code Updated Black tie/).click();
  await expect(guestPage.getByTestId('dress-code-guide')).toBeVisible();
  await getButton(guestPage, t('common.back')).click();
  await expect(getButton(guestPage, /^Dress code Black tie/)).toBeVisible();
});

test('@dress-code a color team fills up', async ({ page, openDevice, t }) => {
  await startDraft(page, t, 'costumeParty');
  await advanceThrough(page, t, ['menu', 'dressCode']);
  await getButton(page, 'Add team question').click();
  await advanceThrough(page, t, ['questions']);
  await openQuestion(page, 'Pick your team colour');
  await getField(await expandOption(page, t, 'Red'), 'Places').fill('1');
  await getButton(page, 'Done').click();
  const { id: eventId, code, questions } = await publishDraft(page, t);
  const question = questions.at(-1);

  const ana = await joinGuest({ eventId, code }, 'Ana');
  const bea = await joinGuest({ eventId, code }, 'Bea');
  const guestPage = await openDevice();
  await signInDevice(guestPage, bea);
  await guestPage.goto(`/events/${eventId}/answer/${bea.partyId}`);
  const redTeam = guestPage.getByRole('radio', { name: /^Red/ });
  await expect(redTeam).toContainText('1 place left');

  await ana.submit({
    type: 'setAnswer',
    personIds: [ana.partyId],
    questionId: question.id,
    optionIds: [question.options.find(({ swatch }) => swatch === 'red').id],
  });
  await expect(redTeam).toContainText('Full');
  await expect(redTeam).toBeDisabled();
});

test('@dress-code the form refuses 201 characters and accepts 200 emoji', async ({
  page,
  t,
}) => {
  const event = await publishEvent();
  const emojiText = '👨‍👩‍👧'.repeat(200);
  await openEditor(page, event.organizer, event.eventId, 'dressCode');

  await getField(page, TEXT_LABEL).fill('a'.repeat(201));
  await getButton(page, 'Save changes').click();
  await expect(page.getByText(t('validation.tooLong'))).toBeVisible();
  expect(await readDressCodeText(event)).toBeNull();

  await getField(page, TEXT_LABEL).fill(emojiText);
  await expect(page.getByText('200/200')).toBeVisible();
  await getButton(page, 'Save changes').click();
  await expect.poll(() => readDressCodeText(event)).toBe(emojiText);
});

test('@dress-code the callable refuses 201 characters', async () => {
  const event = await publishEvent();
  await expect(
    writeDressCodeText(event.organizer, event, 'a'.repeat(201)),
  ).rejects.toMatchObject({ refusal: { code: 'invalidInput' } });
});

test('@dress-code a guest cannot write it', async ({ page, t }) => {
  const event = await publishEvent({ dressCode: 'Smart' });
  const guest = await joinGuest(event, 'Ana');

  await openEditor(page, guest, event.eventId, 'dressCode');
  await expect(
    page.getByText(t('shell.administratorsOnlyTitle')),
  ).toBeVisible();
  await expect(
    writeDressCodeText(guest, event, 'Pyjamas'),
  ).rejects.toMatchObject({ refusal: { code: 'notAdministrator' } });
  expect(await readDressCodeText(event)).toBe('Smart');
});
