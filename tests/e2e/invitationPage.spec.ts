import { expect, test } from '@/tests/support/browser';
import { publishEvent } from '@/tests/support/scenario';

const CONTENT = {
  title: 'Autumn dinner',
  venueName: 'Casa Lucio',
  address: 'Cava Baja 35, Madrid',
};

/** Returns a function that lets the withheld requests continue. */
async function withholdRequests(page, urlPattern) {
  let releaseRequests;
  const release = new Promise((resolve) => {
    releaseRequests = resolve;
  });
  await page.route(urlPattern, (route) => release.then(() => route.continue()));
  return releaseRequests;
}

function measureTextPositions(page) {
  return Promise.all(
    Object.values(CONTENT).map(async (text) => {
      const { x, y } = await page.getByText(text).boundingBox();
      return { text, x: Math.round(x), y: Math.round(y) };
    }),
  );
}

test('the app puts the invitation’s texts where the server’s page had them', async ({
  page,
}) => {
  const { code } = await publishEvent(CONTENT);
  await withholdRequests(page, '**/assets/**');
  const releaseScripts = await withholdRequests(page, '**/*.js');
  await page.goto(`/e/${code}`, { waitUntil: 'commit' });
  const serverPositions = await measureTextPositions(page);

  releaseScripts();
  await expect(page.getByTestId('invitation-preview')).toBeVisible();

  expect(await measureTextPositions(page)).toEqual(serverPositions);
});

test('the title never leaves the page while the app starts without a lookup', async ({
  page,
  t,
}) => {
  const { code } = await publishEvent(CONTENT);
  await withholdRequests(page, '**/lookupEvent');
  const releaseScripts = await withholdRequests(page, '**/*.js');
  await page.goto(`/e/${code}`, { waitUntil: 'commit' });
  await expect(page.getByText(CONTENT.title)).toBeVisible();
  const titlePresence = await page.evaluateHandle((title) => {
    const states = new Set();
    new MutationObserver(() =>
      states.add(document.body.innerText.includes(title)),
    ).observe(document.body, {
      childList: true,
      attributes: true,
      subtree: true,
    });
    return states;
  }, CONTENT.title);

  releaseScripts();
  await expect(page.getByLabel(t('join.nameLabel'))).toBeVisible();

  expect(await titlePresence.evaluate((states) => [...states])).toEqual([true]);
});

test('a wrong code can be corrected on its page', async ({ page, t }) => {
  const { code } = await publishEvent(CONTENT);
  await page.goto('/e/Z9ZZZZZZZ');

  await page.getByLabel(t('join.codeLabel')).fill(code.toLowerCase());
  await page.getByRole('button', { name: t('join.findEvent') }).click();

  await expect(page.getByTestId('invitation-preview')).toContainText(
    CONTENT.title,
  );
});

test('the scripts that Join needs fit the budget of 500 KB', async ({
  request,
}) => {
  const { code } = await publishEvent(CONTENT);
  const html = await (await request.get(`/e/${code}`)).text();
  let byteCount = 0;

  for (const [, scriptPath] of html.matchAll(/<script src="([^"]+)"/g)) {
    const response = await request.head(scriptPath);
    byteCount += Number(response.headers()['content-length']);
  }

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThan(500_000);
});
