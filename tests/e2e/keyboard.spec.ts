import { getOption } from '@/tests/support/answerSteps';
import { expect, test } from '@/tests/support/browser';
import { buildQuestion } from '@/tests/support/eventContent';
import { createTextPattern } from '@/tests/support/paymentPages';
import { publishEvent, readParties } from '@/tests/support/scenario';
import { getByLabelStart } from '@/tests/support/controls';

const MAX_TAB_COUNT = 40;

async function tabTo(page, control) {
  await expect(control).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement))
      break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function activateControl(page, control, key = 'Enter') {
  await tabTo(page, control);
  await page.keyboard.press(key);
}

test.use({ reducedMotion: 'no-preference' });

test(
  'a guest joins, answers and pays with the keyboard alone',
  { tag: '@a11y' },
  async ({ page, t }) => {
    const event = await publishEvent({
      questions: [
        buildQuestion(
          'Main',
          { Beef: { priceCents: 3500 } },
          { required: true },
        ),
      ],
    });
    const getButton = (label) => getByLabelStart(page, 'button', label);
    await page.goto(`/e/${event.code}`);

    await tabTo(page, page.getByRole('textbox', { name: t('join.nameLabel') }));
    await page.keyboard.type('Pepe');
    await activateControl(page, getButton(t('join.replies.yes')));

    await activateControl(page, getButton(t('event.tasks.answerNow')));
    await activateControl(page, getOption(page, 'Beef'), 'Space');
    await activateControl(page, getButton(t('common.done')));

    await activateControl(page, getButton(t('event.tasks.seePayments')));
    await activateControl(page, getButton(t('payments.mark.title')).last());
    const sheet = page.getByRole('dialog');
    await activateControl(
      page,
      getOption(sheet, t('ledger.methods.card')),
      'Space',
    );
    await activateControl(
      page,
      sheet.getByRole('button', {
        name: createTextPattern(t, 'payments.mark.submit'),
      }),
    );

    await expect
      .poll(async () =>
        (await readParties(event.eventId)).flatMap(({ payments }) => payments),
      )
      .toMatchObject([
        { amountCents: 3500, state: 'declared', method: 'card' },
      ]);
  },
);
