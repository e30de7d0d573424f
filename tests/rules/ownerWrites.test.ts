import { deleteField, doc, getDoc, updateDoc } from 'firebase/firestore';
import { setUpRulesFixture } from './fixture';

const { listAllowedActors, updateAsServer } = setUpRulesFixture();

const PROFILE = 'users/guest';
const PHONE = 'users/guest/contact/phone';
const VIEWING = 'users/guest/state/viewing';

const listWriters = (path, change) =>
  listAllowedActors((database) => updateDoc(doc(database, path), change), true);

describe.each([
  ['an unknown language', PROFILE, { language: 'es' }, { language: 'fr' }],
  [
    'an oversized push token',
    PROFILE,
    { pushToken: 'x'.repeat(4096) },
    { pushToken: 'x'.repeat(4097) },
  ],
  [
    'a non-boolean isAnonymous',
    PROFILE,
    { isAnonymous: false },
    { isAnonymous: 'no' },
  ],
  [
    'a name, whose copies the server keeps',
    PROFILE,
    { language: 'es' },
    { language: 'es', fullName: 'Other' },
  ],
  [
    'an oversized contact value',
    PHONE,
    { value: 'x'.repeat(254) },
    { value: 'x'.repeat(255) },
  ],
  ['a non-text contact value', PHONE, { value: null }, { value: 600 }],
  [
    'a missing share flag',
    PHONE,
    { isShared: false },
    { isShared: deleteField() },
  ],
  [
    "a contact's event list",
    PHONE,
    { isShared: true },
    { isShared: true, eventIds: ['other'] },
  ],
  [
    'a path as the viewed event',
    VIEWING,
    { eventId: 'other' },
    { eventId: 'party/members/guest' },
  ],
  [
    'an extra field beside the viewed event',
    VIEWING,
    { eventId: 'other' },
    { eventId: 'other', role: 'admin' },
  ],
])('%s', (_, path, validChange, invalidChange) => {
  test('is denied', async () => {
    expect(await listWriters(path, invalidChange)).toEqual([]);
  });

  test('has a valid twin that only the owner can write', async () => {
    expect(await listWriters(path, validChange)).toEqual(['guest']);
  });
});

test.each([
  ['the share flag goes off', { isShared: false }],
  ['the guest leaves the event', { eventIds: [] }],
])('administrators lose a contact as soon as %s', async (_, change) => {
  await updateAsServer(PHONE, change);
  expect(
    await listAllowedActors((database) => getDoc(doc(database, PHONE))),
  ).toEqual(['guest']);
});
