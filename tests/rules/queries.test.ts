import {
  collection,
  collectionGroup,
  getDocs,
  query,
  where,
} from 'firebase/firestore';
import { ADMINISTRATORS, MEMBERS, setUpRulesFixture } from './fixture';

const { listAllowedActors, updateAsServer } = setUpRulesFixture();

const listEventReaders = (collectionId, ...filters) =>
  listAllowedActors((database) =>
    getDocs(
      query(collection(database, 'events/party', collectionId), ...filters),
    ),
  );
const listGroupReaders = (collectionId, ...filters) =>
  listAllowedActors((database) =>
    getDocs(query(collectionGroup(database, collectionId), ...filters)),
  );

describe('members', () => {
  test("only a user can list that user's memberships", async () => {
    expect(
      await listGroupReaders('members', where('userId', '==', 'guest')),
    ).toEqual(['guest']);
  });

  test('members can list those who are going', async () => {
    expect(
      await listEventReaders('members', where('isGoing', '==', true)),
    ).toEqual(MEMBERS);
  });

  test('only administrators can list a hidden guest list', async () => {
    await updateAsServer('events/party', { isGuestListHidden: true });
    expect(
      await listEventReaders('members', where('isGoing', '==', true)),
    ).toEqual(ADMINISTRATORS);
  });

  test('members can list the administrators even when the guest list is hidden', async () => {
    await updateAsServer('events/party', { isGuestListHidden: true });
    expect(
      await listEventReaders(
        'members',
        where('role', 'in', ['organizer', 'admin']),
      ),
    ).toEqual(MEMBERS);
  });
});

test("only a guest can list the Notices addressed to that guest's party", async () => {
  expect(
    await listEventReaders(
      'notices',
      where('audience', 'in', ['members', 'guest-party']),
    ),
  ).toEqual(['guest']);
});

test("a party's history can be listed by its guest and the administrators", async () => {
  expect(
    await listEventReaders('history', where('partyId', '==', 'guest-party')),
  ).toEqual(['guest', ...ADMINISTRATORS]);
});

test.each([
  'members',
  'parties',
  'notices',
  'history',
  'live',
  'contact',
  'state',
])('nobody can list the whole %s collection group', async (collectionId) => {
  expect(await listGroupReaders(collectionId)).toEqual([]);
});

describe('contacts', () => {
  const inEvent = where('eventIds', 'array-contains', 'party');
  const isShared = where('isShared', '==', true);

  test("administrators can list their event's shared contacts", async () => {
    expect(await listGroupReaders('contact', inEvent, isShared)).toEqual(
      ADMINISTRATORS,
    );
  });

  test('nobody can list contacts that are not shared', async () => {
    expect(await listGroupReaders('contact', inEvent)).toEqual([]);
  });

  test('nobody can list shared contacts across events', async () => {
    expect(await listGroupReaders('contact', isShared)).toEqual([]);
  });

  test("viewing one's own event gives no access to another event's contacts", async () => {
    await updateAsServer('users/stranger/state/viewing', { eventId: 'other' });
    expect(await listGroupReaders('contact', inEvent, isShared)).toEqual(
      ADMINISTRATORS,
    );
  });

  test('a demoted administrator loses access at once', async () => {
    await updateAsServer('events/party/members/administrator', {
      role: 'guest',
    });
    expect(await listGroupReaders('contact', inEvent, isShared)).toEqual([
      'organizer',
    ]);
  });
});
