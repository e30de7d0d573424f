import { expect, test } from '@/tests/support/browser';

test('the app renders its first screen', async ({ page }) => {
  await page.goto('/');

  await expect(page.locator('#root')).toContainText('Brindalo');
});
