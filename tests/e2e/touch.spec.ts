import {
  addCompanion,
  getOption,
  openAnswers,
  readChosenOptionIds,
} from '@/tests/support/answerSteps';
import { expect, test } from '@/tests/support/browser';
import { fillField, getButton, getSheet } from '@/tests/support/controls';
import { buildQuestion } from '@/tests/support/eventContent';
import { joinGuest, publishEvent } from '@/tests/support/scenario';

let guest;
let page;

test.beforeEach(async ({ openDevice }) => {
  const event = await publishEvent({
    questions: [
      buildQuestion('main', { Beef: {}, Fish: {} }),
      buildQuestion('Allergies', {}, { kind: 'text' }),
    ],
  });
  guest = await joinGuest(event, 'Marta Gil');
  await addCompanion(guest, 'Ana');
  page = await openAnswers(openDevice, event, guest, { hasTouch: true });
});

/** Returns the function that ends the touch, with `touchEnd` or `touchCancel`. */
async function startTouch(control) {
  const session = await page.context().newCDPSession(page);
  const { x, y, width, height } = await control.boundingBox();
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + width / 2, y: y + height / 2 }],
  });
  return (type) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: [] });
}

test('a touch chooses an option', async () => {
  await getOption(page, 'Fish').tap();
  await expect.poll(() => readChosenOptionIds(guest)).toEqual(['Fish']);
});

test('a control looks pressed until its touch ends or is cancelled', async () => {
  const option = getOption(page, 'Fish');
  for (const endType of ['touchCancel', 'touchEnd']) {
    const endTouch = await startTouch(option);
    await expect(option).toHaveCSS('opacity', '0.75');
    await endTouch(endType);
    await expect(option).toHaveCSS('opacity', '1');
  }
});

test('touching a control takes the focus from a text field', async () => {
  await fillField(page, 'Allergies', 'Peanuts');
  await getOption(page, 'Fish').tap();
  await expect(page.getByRole('textbox')).not.toBeFocused();
});

/** Returns the button that opens the sheet. */
async function openSheetByTouch() {
  await getOption(page, 'Fish').tap();
  const button = getButton(page, /^Same for everyone/);
  await button.tap();
  await expect(getButton(getSheet(page), 'Close')).toBeFocused();
  return button;
}

test('a sheet opened by touch shows no focus ring', async () => {
  await openSheetByTouch();
  await expect(page.locator(':focus-visible')).toHaveCount(0);
});

test('closing a sheet returns the focus to the touched control', async () => {
  const button = await openSheetByTouch();
  await getButton(getSheet(page), 'Close').tap();
  await expect(button).toBeFocused();
});
