import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { documentPaths } from '@/domain/documentPaths';
import { serverPaths } from '@/functions/store/serverDocuments';
import {
  ACTORS,
  ADMINISTRATORS,
  DOCUMENTS,
  MEMBERS,
  setUpRulesFixture,
} from './fixture';

const { listAllowedActors } = setUpRulesFixture();

/** Who may do what to each document. An operation that is not listed is denied to everyone. */
const ACCESS_TABLE = {
  'users/guest': {
    get: ['guest'],
    update: ['guest'],
    change: { language: 'es' },
  },
  'users/guest/state/viewing': {
    get: ['guest'],
    set: ['guest'],
    update: ['guest'],
    delete: ['guest'],
    change: { eventId: 'other' },
  },
  'users/guest/contact/phone': {
    get: ['guest', ...ADMINISTRATORS],
    list: ['guest'],
    update: ['guest'],
    change: { value: '+34600000001' },
  },
  'users/guest/contact/email': {
    get: ['guest'],
    list: ['guest'],
    update: ['guest'],
    change: { isShared: true },
  },
  'codes/K7M3Q9TXA': {},
  'personalLinks/link': {},
  'jobs/job': {},
  'events/party': { get: MEMBERS, change: { dressCode: 'Anything' } },
  'events/party/live/places': { get: MEMBERS, change: { takenCounts: {} } },
  'events/party/members/organizer': { get: MEMBERS, list: ADMINISTRATORS },
  'events/party/members/guest': {
    get: MEMBERS,
    list: ADMINISTRATORS,
    change: { role: 'admin' },
  },
  'events/party/members/otherGuest': {
    get: ['otherGuest', ...ADMINISTRATORS],
    list: ADMINISTRATORS,
  },
  'events/party/members/removedGuest': {
    get: ['removedGuest', ...ADMINISTRATORS],
    list: ADMINISTRATORS,
    change: { removed: false },
  },
  'events/party/parties/guest-party': {
    get: ['guest', ...ADMINISTRATORS],
    list: ADMINISTRATORS,
    change: { payments: [] },
  },
  'events/party/parties/removedGuest-party': {
    get: ADMINISTRATORS,
    list: ADMINISTRATORS,
  },
  'events/party/notices/toMembers': { get: MEMBERS },
  'events/party/notices/toAdministrators': { get: ADMINISTRATORS },
  'events/party/notices/toGuest': { get: ['guest'] },
  'events/party/history/entry': {
    get: ['guest', ...ADMINISTRATORS],
    list: ADMINISTRATORS,
  },
};

const getParentPath = (path) => path.slice(0, path.lastIndexOf('/'));

const OPERATIONS = {
  get: (database, path) => getDoc(doc(database, path)),
  list: (database, path) => getDocs(collection(database, getParentPath(path))),
  create: (database, path, _change, actor) =>
    setDoc(
      doc(database, getParentPath(path), actor === 'stranger' ? actor : 'new'),
      DOCUMENTS[path],
    ),
  set: (database, path, change) => setDoc(doc(database, path), change),
  update: (database, path, change) => updateDoc(doc(database, path), change),
  delete: (database, path) => deleteDoc(doc(database, path)),
};

describe.each(Object.entries(ACCESS_TABLE))(
  '%s',
  (path, { change = { extra: true }, ...allowedActors }) => {
    test.each(Object.entries(OPERATIONS))(
      `%s, by each of the ${ACTORS.length} actors`,
      async (operation, runOperation) => {
        const actors = await listAllowedActors(
          (database, actor) => runOperation(database, path, change, actor),
          !['get', 'list'].includes(operation),
        );
        expect(actors).toEqual(allowedActors[operation] ?? []);
      },
    );
  },
);

test('the table has a row for every collection', () => {
  const toCollectionIds = (path) =>
    path
      .split('/')
      .filter((_, index) => index % 2 === 0)
      .join('/');
  const storedPaths = Object.values({ ...documentPaths, ...serverPaths }).map(
    (buildPath) => buildPath('a', 'b'),
  );
  expect(new Set(Object.keys(ACCESS_TABLE).map(toCollectionIds))).toEqual(
    new Set(storedPaths.map(toCollectionIds)),
  );
});
