import { randomUUID } from 'node:crypto';
import { collectionPaths } from '@/domain/documentPaths';
import { createScenario } from '@/tests/support/createScenario';
import { createMemoryBackend } from '@/tests/support/memoryBackend';

/** More distinct names than one `in` filter takes, then two namesakes of a stored guest. */
const NAMES = [
  ...Array.from({ length: 40 }, (_, index) => `Guest ${index}`),
  'Pepe',
  'PEPE',
];

const host = createMemoryBackend();
const { publishEvent, joinGuest } = createScenario(host);

const joinConcurrently = (event) =>
  Promise.all(NAMES.map((name) => joinGuest(event, name)));
const importList = ({ eventId, organizer }) =>
  organizer.call('addParties', {
    eventId,
    attending: 'yes',
    parties: NAMES.map((name) => ({
      partyId: randomUUID(),
      name,
      companionNames: [],
      unnamedCompanionCount: 0,
    })),
  });

/** Returns a list that receives the filter of each query that a transaction runs. */
function recordQueries() {
  const { database } = host.backend;
  const { runTransaction } = database;
  const filters = [];
  jest.spyOn(database, 'runTransaction').mockImplementation((work) =>
    runTransaction((reader) =>
      work({
        ...reader,
        findDocuments(collectionPath, filter) {
          filters.push(filter);
          return reader.findDocuments(collectionPath, filter);
        },
      }),
    ),
  );
  return filters;
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['concurrent joins', joinConcurrently],
  ['imported guests', importList],
])('%s', (_title, addGuests) => {
  test('number namesakes in sequence', async () => {
    const event = await publishEvent();
    await joinGuest(event, 'Pepe');

    await addGuests(event);

    const nameMarks = host
      .readCollection(collectionPaths.parties(event.eventId))
      .filter(({ nameKey }) => nameKey === 'pepe')
      .map(({ nameMark }) => nameMark);
    expect(nameMarks.sort()).toEqual([1, 2, 3]);
  });

  test('share their name queries', async () => {
    const event = await publishEvent();
    const filters = recordQueries();

    await addGuests(event);

    expect(filters.length).toBeLessThanOrEqual(3);
  });
});
