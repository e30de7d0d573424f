import { expect, test } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/captureScreen';

test('the server-rendered invitation and wrong-code pages', async ({
  page,
}) => {
  await page.route('**/*.js', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: '' }),
  );

  await page.goto('/e/K7M3Q9TXA');
  await expect(page.getByTestId('server-page')).toBeVisible();
  await captureScreen(page, 'invitation-page');

  await page.goto('/e/Z9ZZZZZZZ');
  await expect(page.getByTestId('server-page')).toBeVisible();
  await captureScreen(page, 'invitation-page-wrong-code');
});
