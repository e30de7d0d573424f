import { expect, test } from '@/tests/support/browser';

test('the app renders its first screen', async ({ page }) => {
  await page.goto('/');

  await expect(page.locator('#root')).toContainText('Brindalo');
});

test('a button dims while it is pressed', async ({ page }) => {
  await page.goto('/');
  const button = page.getByRole('button').first();
  await button.hover();
  await expect(button).toHaveCSS('opacity', '1');

  await page.mouse.down();

  await expect(button).toHaveCSS('opacity', '0.75');
});
