import { readdirSync, readFileSync } from 'node:fs';
import indexConfig from '@/firestore.indexes.json';
import * as queries from '@/lib/firebase/queries';

// The emulator enforces no indexes, so each query is built as plain data and checked against the index file.
jest.mock('firebase/firestore', () => ({
  query: (source, ...constraints) => ({ ...source, constraints }),
  where: (fieldPath, operator) => ({ fieldPath, operator }),
  orderBy: (fieldPath, direction = 'asc') => ({ fieldPath, direction }),
  startAfter: () => ({}),
  limit: () => ({}),
}));
jest.mock('@/lib/firebase/firestore', () => ({
  getCollectionQuery: (path) => ({
    collectionGroup: path.split('/').at(-1),
    queryScope: 'COLLECTION',
    constraints: [],
  }),
  getCollectionGroupQuery: (collectionGroup) => ({
    collectionGroup,
    queryScope: 'COLLECTION_GROUP',
    constraints: [],
  }),
}));

const MEMBER = {
  eventId: 'event',
  partyId: 'party',
  role: 'admin',
  removed: false,
};

const QUERY_ARGUMENTS = {
  buildAdministratorsQuery: ['event'],
  buildGuestPageQuery: ['event', 30, MEMBER],
  buildHistoryQuery: ['event', 'party'],
  buildMembershipsQuery: ['user'],
  buildNoticesQuery: [MEMBER, 0, 10],
  buildPartiesQuery: ['event'],
  buildSharedContactsQuery: ['event'],
};

function listIndexFields(constraints) {
  const fieldsByPath = new Map();
  for (const { fieldPath, operator, direction } of constraints.filter(
    (constraint) => constraint.fieldPath,
  )) {
    const mode =
      operator === 'array-contains'
        ? { arrayConfig: 'CONTAINS' }
        : { order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING' };
    fieldsByPath.set(fieldPath, { fieldPath, ...mode });
  }
  return [...fieldsByPath.values()];
}

function describeQuery(name) {
  const { constraints, ...scope } = queries[name](...QUERY_ARGUMENTS[name]);
  return { ...scope, fields: listIndexFields(constraints) };
}

function readSources(directory) {
  return readdirSync(directory, { recursive: true })
    .filter(
      (name) => name.endsWith('.ts') && !/^(dist|node_modules)\b/.test(name),
    )
    .map((name) => ({
      path: `${directory}/${name}`,
      text: readFileSync(`${directory}/${name}`, 'utf8'),
    }));
}

test('every query builder has a row', () => {
  expect(Object.keys(queries).sort()).toEqual(Object.keys(QUERY_ARGUMENTS));
});

test('the app builds queries in one module only', () => {
  const sources = readSources('lib').filter(({ text }) =>
    /\b(where|orderBy)\(/.test(text),
  );
  expect(sources.map(({ path }) => path)).toEqual(['lib/firebase/queries.ts']);
});

test('the composite indexes are exactly those that the queries need', () => {
  const neededIndexes = Object.keys(QUERY_ARGUMENTS)
    .map(describeQuery)
    .filter(
      ({ queryScope, fields }) =>
        queryScope === 'COLLECTION_GROUP' || fields.length > 1,
    );
  expect(new Set(indexConfig.indexes)).toEqual(new Set(neededIndexes));
});

test('the server queries only through its single-field filter', () => {
  const sources = readSources('functions').filter(({ text }) =>
    /\.(where|orderBy|collectionGroup)\(/.test(text),
  );
  expect(sources.map(({ path }) => path)).toEqual([
    'functions/store/firestoreDatabase.ts',
  ]);
});

test('no queried field is exempt from automatic indexing', () => {
  const serverFields = readSources('functions').flatMap(({ text }) =>
    [...text.matchAll(/field: '(\w+)'/g)].map(([, field]) => field),
  );
  const appFields = Object.keys(QUERY_ARGUMENTS).flatMap((name) =>
    describeQuery(name).fields.map(({ fieldPath }) => fieldPath),
  );
  expect(serverFields).toContain('waitingTickets');
  expect(
    indexConfig.fieldOverrides.filter(({ fieldPath }) =>
      [...serverFields, ...appFields].includes(fieldPath),
    ),
  ).toEqual([]);
});
