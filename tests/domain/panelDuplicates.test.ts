import { randomUUID } from 'node:crypto';
import { LIMITS } from '@/constants/limits';
import {
  previewImport,
  removePartyLines,
} from '@/domain/guestImport/importPreview';
import {
  createDuplicateFinder,
  findLikelyDuplicates,
  getPairKey,
} from '@/domain/panel/duplicates';
import { orderForMerge, previewMerge } from '@/domain/panel/mergePreview';
import {
  buildParty,
  buildSeatedDinner,
  setPaymentState,
} from '@/tests/support/panelFixtures';

const event = buildSeatedDinner();
const buildListedParty = (name, fields = {}) =>
  buildParty(event, [name], { id: randomUUID(), ...fields });
const buildJoinedParty = (name, fields = {}) =>
  buildListedParty(name, { hasMember: true, ...fields });

describe('findLikelyDuplicates', () => {
  test('pairs a listed companion with a guest who joined under that name', () => {
    const listed = buildParty(event, ['Ana', 'Pepe'], { id: randomUUID() });
    const joined = buildJoinedParty('pepe');
    expect(findLikelyDuplicates([listed, joined]).get(joined.id)).toEqual([
      listed.id,
    ]);
  });

  test.each([
    ['Ana García', 'ana garcia'],
    ['García, Ana', 'Ana García'],
    ['Ana García', 'Ana'],
    ['Ana', 'Ana García'],
    ['Ana García López', 'Ana G.'],
    ['Ana García López', 'Ana García'],
    ['José María Ruiz', 'Jose Ruiz'],
    ['Mari Carmen', 'Maricarmen'],
    ['王伟', '王伟'],
  ])('pairs listed "%s" with joined "%s"', (listedName, joinedName) => {
    const [listed, joined] = [
      buildListedParty(listedName),
      buildJoinedParty(joinedName),
    ];
    expect(findLikelyDuplicates([listed, joined])).toEqual(
      new Map([
        [listed.id, [joined.id]],
        [joined.id, [listed.id]],
      ]),
    );
  });

  test.each([
    ['Ana García', 'Ana López'],
    ['Ana García', 'Luis García'],
    ['Anabel', 'Ana'],
    ['🎉', '🌵'],
  ])('does not pair "%s" with "%s"', (listedName, joinedName) => {
    expect(
      findLikelyDuplicates([
        buildListedParty(listedName),
        buildJoinedParty(joinedName),
      ]).size,
    ).toBe(0);
  });

  test('does not pair a shortened name between two guests who both joined', () => {
    expect(
      findLikelyDuplicates([
        buildJoinedParty('Ana'),
        buildJoinedParty('Ana García'),
      ]).size,
    ).toBe(0);
  });

  test('ignores a first name that fits many listed guests', () => {
    const listed = ['Gil', 'Paz', 'Rey', 'Sanz'].map((surname) =>
      buildListedParty(`Ana ${surname}`),
    );
    expect(
      findLikelyDuplicates([...listed, buildJoinedParty('Ana')]).size,
    ).toBe(0);
  });

  test('uses a full name that its owner consented to share', () => {
    expect(
      findLikelyDuplicates([
        buildListedParty('José Ruiz'),
        buildJoinedParty('Chema', { sharedFullName: 'José Ruiz' }),
      ]).size,
    ).toBe(2);
  });

  test('ignores a party that left', () => {
    expect(
      findLikelyDuplicates([
        buildListedParty('Ana'),
        buildJoinedParty('Ana', { status: 'left' }),
      ]).size,
    ).toBe(0);
  });

  test('ignores a dismissed pair', () => {
    const [listed, joined] = [buildListedParty('Ana'), buildJoinedParty('Ana')];
    expect(
      findLikelyDuplicates([listed, joined], [getPairKey(joined, listed)]).size,
    ).toBe(0);
  });

  test('returns a linear number of pairs for 2,000 parties with one name', () => {
    const parties = Array.from({ length: 2000 }, () => buildListedParty('Ana'));
    const duplicates = findLikelyDuplicates(parties);
    expect(duplicates.size).toBe(2000);
    expect([...duplicates.values()].flat().length).toBeLessThanOrEqual(
      6 * 2000,
    );
  });
});

describe('createDuplicateFinder', () => {
  const [listed, joined] = [buildListedParty('Ana'), buildJoinedParty('Ana')];

  test('reuses its result when only payments change', () => {
    const findDuplicates = createDuplicateFinder([]);
    const duplicates = findDuplicates([listed, joined]);
    expect(findDuplicates([listed, setPaymentState(joined, 'declared')])).toBe(
      duplicates,
    );
  });

  test('searches again after a rename', () => {
    const findDuplicates = createDuplicateFinder([]);
    findDuplicates([listed, joined]);
    expect(
      findDuplicates([listed, buildJoinedParty('Tuti', { id: joined.id })])
        .size,
    ).toBe(0);
  });
});

describe('previewMerge', () => {
  test('frees the double place and keeps the paid money', () => {
    const source = setPaymentState(
      buildParty(event, ['Ana García', 'Pepe']),
      'validated',
    );
    expect(
      previewMerge(buildJoinedParty('Ana'), source, event, randomUUID),
    ).toMatchObject({
      freedPlaceCount: 1,
      paidCents: 9000,
      owedCents: 0,
      newlyFlaggedCents: 0,
    });
  });

  test('reports money paid twice as flagged', () => {
    const [target, source] = [
      buildJoinedParty('Ana'),
      buildListedParty('Ana'),
    ].map((party) => setPaymentState(party, 'validated'));
    expect(previewMerge(target, source, event, randomUUID)).toMatchObject({
      paidCents: 9000,
      newlyFlaggedCents: 4500,
    });
  });
});

test.each([
  [
    'a member over a listed guest',
    buildJoinedParty('Ana'),
    buildListedParty('Ana', { createdAt: 9 }),
  ],
  [
    'the newer of two members',
    buildJoinedParty('Ana', { createdAt: 9 }),
    buildJoinedParty('Ana'),
  ],
  [
    'an administrator over a newer member',
    buildJoinedParty('Ana', { id: 'admin' }),
    buildJoinedParty('Ana', { createdAt: 9 }),
  ],
])('orderForMerge keeps %s', (_, expectedTarget, source) => {
  expect(
    orderForMerge(source, expectedTarget, ({ id }) => id === 'admin'),
  ).toEqual([expectedTarget, source]);
});

test('previewImport marks names that are in the event or repeated in the list', () => {
  const { rows } = previewImport(
    'JOSE NUNEZ\nInés\nLuis\nluis',
    [buildParty(event, ['José Núñez', 'Inés'])],
    randomUUID,
  );
  expect(rows.map(({ repetition }) => repetition)).toEqual([
    'inEvent',
    'inEvent',
    null,
    'inList',
  ]);
});

describe('removePartyLines', () => {
  const removeAddedLines = (text) =>
    removePartyLines(text, previewImport(text, [], randomUUID));

  test('keeps the header and the problem lines', () => {
    expect(
      removeAddedLines('Name\tCompanions\r\nAna\t1\r\n\t2\r\nLuis\t0'),
    ).toBe('Name\tCompanions\n\t2');
  });

  test('keeps the lines beyond the limit of one import', () => {
    expect(
      removeAddedLines(`${'Ana\n'.repeat(LIMITS.partiesPerImport)}Luis\nMarta`),
    ).toBe('Luis\nMarta');
  });
});
