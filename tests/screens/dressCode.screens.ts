import { DECADES, FORMALITY_LEVELS } from '@/constants/dressCode';
import { openAsUser } from '@/tests/support/accountSteps';
import { expect, test } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/captureScreen';
import { createDressCode, WEDDING_DRESS_CODE } from '@/tests/support/dressCode';
import { publishEvent } from '@/tests/support/scenario';
import { clickButton } from '@/tests/support/controls';

const DRESS_CODES = [
  ['text', createDressCode({}, 'Come as you are, with something red')],
  ...['none', ...FORMALITY_LEVELS].map((formality) => [
    formality,
    createDressCode({ formality }),
  ]),
  ...[
    { kind: 'allWhite' },
    { kind: 'costume', subject: 'Pirates' },
    { kind: 'festiveJumpers' },
    { kind: 'custom', name: 'Tropical night' },
    ...DECADES.map((decade) => ({ kind: 'decade', decade })),
  ].map((theme) => [theme.decade ?? theme.kind, createDressCode({ theme })]),
];

test('the dress code page for every level and theme', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent({
    templateKey: 'wedding',
    title: 'Lucía & Daniel',
  });
  const page = await openAsUser(
    openDevice,
    event.organizer,
    `/events/${event.eventId}/dress-code`,
  );
  const guide = page.getByTestId('dress-code-guide');
  await expect(page.getByText(t('event.dressCode.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'dress-code-empty');

  await event.updateContent(WEDDING_DRESS_CODE);
  await expect(guide).toBeVisible();
  await captureScreen(page, 'dress-code', { fullHeight: true });
  await clickButton(page, t('event.dressCode.share'));
  await expect(page.getByTestId('dress-code-poster')).toBeVisible();
  await captureScreen(page, 'dress-code-share');
  await clickButton(page.getByRole('dialog'), t('common.close'));
  await expect(page.getByRole('dialog')).toBeHidden();

  // The levels and themes share their markup, so an audit needs only the first few.
  const isAudit = test.info().project.metadata.isAccessibilityAudit;
  for (const [name, dressCode] of isAudit
    ? DRESS_CODES.slice(0, 3)
    : DRESS_CODES) {
    const previousText = await guide.textContent();
    await event.updateContent(dressCode);
    await expect(guide).not.toHaveText(previousText);
    await captureScreen(page, `dress-code-${name}`);
  }
});
