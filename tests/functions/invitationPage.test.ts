import { JSDOM } from 'jsdom';
import { EMBEDDED_INVITATION_ID } from '@/constants/invitationPage';
import { LIMITS } from '@/constants/limits';
import { PREVIEW_WEB_SETTINGS } from '@/dev/previewSettings';
import { getClientAddress } from '@/functions/clientAddress';
import { createTranslator } from '@/locales';
import { hostWebApp, INDEX_HTML } from '@/tests/support/hostedWebApp';

jest.mock('firebase-functions/logger');

const t = createTranslator('en');
const { backend, fetchPath, joinGuest, publishEvent } =
  hostWebApp(PREVIEW_WEB_SETTINGS);

async function fetchDocument(urlPath, headers = {}) {
  const response = await fetchPath(urlPath, headers);
  return new JSDOM(await response.text()).window.document;
}

const getOpenGraphValue = (document, name) =>
  document.querySelector(`meta[property="og:${name}"]`).content;
const getEmbeddedInvitation = (document) =>
  JSON.parse(document.getElementById(EMBEDDED_INVITATION_ID).textContent);

test('has the title, host and venue in its HTML', async () => {
  const { code } = await publishEvent({ venueName: 'Casa Lucio' });
  const { body } = await fetchDocument(`/e/${code}`);

  expect(body.textContent).toMatch(
    /Olga Ortiz invites you.*Team dinner.*Casa Lucio/,
  );
});

test('embeds the preview that lookupEvent returns, for a link as chat apps alter it', async () => {
  const { code, organizer } = await publishEvent();
  const { preview } = await organizer.call('lookupEvent', { code });
  const document = await fetchDocument(
    `/e/${code.toLowerCase()}./?utm_source=chat`,
  );

  expect(getEmbeddedInvitation(document)).toEqual({ code, preview });
});

test('gives a chat app the title, date, venue and cover', async () => {
  const { code } = await publishEvent({
    emoji: '🍷',
    startsAt: Date.parse('2040-03-03T20:00:00Z'),
    venueName: 'Casa Lucio',
  });
  const document = await fetchDocument(`/e/${code}`);

  expect(
    ['title', 'description', 'image'].map((name) =>
      getOpenGraphValue(document, name),
    ),
  ).toEqual([
    '🍷 Team dinner',
    'Sat 3 Mar 2040, 21:00 · Casa Lucio',
    `${PREVIEW_WEB_SETTINGS.linkOrigin}/covers/dinner.jpg`,
  ]);
});

test.each([
  '</title></script><img src=x>',
  '"><img src=x>',
  "$& $` $' {{x}}",
  '<div id="root">',
])('keeps %s as text', async (text) => {
  const { code } = await publishEvent(
    { title: text, venueName: text, address: text, dressCode: text },
    { name: text },
  );
  const document = await fetchDocument(`/e/${code}`);

  expect(document.querySelector('img')).toBeNull();
  expect(document.querySelector('h2').textContent).toBe(text);
  expect(getOpenGraphValue(document, 'title')).toContain(text);
  expect(getEmbeddedInvitation(document).preview.title).toBe(text);
});

test('keeps a mistyped code as text', async () => {
  const codeText = '"><img src=x>';
  const document = await fetchDocument(`/e/${encodeURIComponent(codeText)}`);

  expect(document.querySelector('input').value).toBe(codeText);
});

test('names no guest', async () => {
  const event = await publishEvent();
  await joinGuest(event, 'Marta Gil');
  const response = await fetchPath(`/e/${event.code}`);

  expect(await response.text()).not.toContain('Marta');
});

test.each([
  ['es-MX,es;q=0.9,en;q=0.8', 'Tu invitación'],
  ['ca,es;q=0.9', 'Tu invitación'],
  ['de', 'Your invitation'],
])('answers Accept-Language "%s" with "%s"', async (languages, heading) => {
  const { code } = await publishEvent();
  const document = await fetchDocument(`/e/${code}`, {
    'Accept-Language': languages,
  });

  expect(document.querySelector('h1').textContent).toBe(heading);
});

test('is compressed, and is neither stored nor indexed', async () => {
  const { code } = await publishEvent();
  const { headers } = await fetchPath(`/e/${code}`, {
    'Accept-Encoding': 'gzip',
  });

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'private, no-store',
    'x-robots-tag': 'noindex, nofollow',
  });
});

test('says that the event is cancelled', async () => {
  const { code, eventId, organizer } = await publishEvent();
  await organizer.call('setEventStatus', {
    eventId,
    status: 'cancelled',
    message: null,
  });
  const { body } = await fetchDocument(`/e/${code}`);

  expect(body.textContent).toContain(t('invitation.states.cancelled.title'));
});

test('answers a replaced code with an explanation and nothing of the event', async () => {
  const { code, eventId, organizer } = await publishEvent();
  await organizer.call('replaceCode', { eventId });
  const response = await fetchPath(`/e/${code}`);
  const html = await response.text();

  expect(response.status).toBe(404);
  expect(html).toContain(t('refusals.codeNotFound'));
  expect(html).not.toContain('Team dinner');
});

test('sends a truncated link to the code entry screen', async () => {
  const { url } = await fetchPath('/e/K7M3Q9TXA%E2%8');

  expect(new URL(url).pathname).toBe('/e');
});

test('serves the app alone when the database fails', async () => {
  const { code } = await publishEvent();
  jest
    .spyOn(backend.database, 'getDocuments')
    .mockRejectedValueOnce(new Error('unavailable'));
  const response = await fetchPath(`/e/${code}`);

  expect(await response.text()).toBe(INDEX_HTML);
});

test('counts wrong codes by the address that the proxy appended', async () => {
  const fetchStatus = async (forwardedFor) =>
    (await fetchPath('/e/Z9ZZZZZZZ', { 'X-Forwarded-For': forwardedFor }))
      .status;
  for (let index = 0; index < LIMITS.wrongCodesPerWindow; index += 1)
    await fetchStatus(`192.0.2.${index}, 203.0.113.1`);

  expect(await fetchStatus('203.0.113.1')).toBe(429);
  expect(await fetchStatus('203.0.113.1, 203.0.113.2')).toBe(404);
});

test('skips the address of a second proxy', () => {
  const headers = { 'x-forwarded-for': '192.0.2.1, 203.0.113.1, 198.51.100.1' };

  expect(getClientAddress({ headers }, 2)).toBe('203.0.113.1');
});
