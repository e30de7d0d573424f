import { DEFAULT_APPEARANCE } from '@/domain/names/appearance';
import {
  applyEventNameValues,
  countFullNameEvents,
  listRevealingEventIds,
  toEventNameValues,
} from '@/domain/names/nameSettings';
import { getShownName } from '@/domain/names/shownName';
import { eventNameSchema } from '@/schemas/nameForms';

const NAMES = {
  fullName: 'Marta Quiroga',
  nickname: 'Tuti',
  showNickname: true,
};
const NICKNAME_ONLY = { fullName: '', nickname: 'Tuti', showNickname: false };
const APPEARANCES = {
  followsProfile: DEFAULT_APPEARANCE,
  profileNickname: { ...DEFAULT_APPEARANCE, showNickname: true },
  ownNickname: { ...DEFAULT_APPEARANCE, showNickname: true, nickname: 'Chef' },
  fullName: { ...DEFAULT_APPEARANCE, showNickname: false },
};

test.each([
  [
    'clearing the nickname',
    NAMES,
    { nickname: null },
    ['followsProfile', 'profileNickname'],
  ],
  [
    'turning the toggle off',
    NAMES,
    { showNickname: false },
    ['followsProfile'],
  ],
  ['changing the nickname', NAMES, { nickname: 'Martita' }, []],
  ['clearing both names', NAMES, { fullName: '', nickname: null }, []],
  [
    'adding a full name with the toggle off',
    NICKNAME_ONLY,
    { fullName: 'Marta' },
    ['followsProfile', 'fullName'],
  ],
])(
  'lists the events where %s reveals the full name',
  (_title, names, change, expectedIds) => {
    const previous = { names, appearances: APPEARANCES };
    expect(
      listRevealingEventIds(previous, {
        ...previous,
        names: { ...names, ...change },
      }),
    ).toEqual(expectedIds);
  },
);

test.each(Object.entries(APPEARANCES))(
  'an unedited form saves the %s appearance unchanged',
  (_title, appearance) => {
    expect(
      applyEventNameValues(NAMES, toEventNameValues(NAMES, appearance)),
    ).toEqual({ names: NAMES, appearance });
  },
);

test('an event counts as seeing the full name through the choice or through consent', () => {
  const appearances = {
    ...APPEARANCES,
    consent: { ...DEFAULT_APPEARANCE, shareFullName: true },
  };
  expect(countFullNameEvents({ names: NAMES, appearances })).toBe(2);
});

test('a full name typed for consent does not become the shown name', () => {
  const values = {
    ...toEventNameValues(NICKNAME_ONLY),
    fullName: 'Marta Quiroga',
    shareFullName: true,
  };
  const { names } = applyEventNameValues(NICKNAME_ONLY, values);
  expect([names.fullName, getShownName(names)]).toEqual([
    'Marta Quiroga',
    'Tuti',
  ]);
});

test('a typed full name that nothing uses is not stored', () => {
  const values = {
    ...toEventNameValues(NICKNAME_ONLY),
    fullName: 'Marta Quiroga',
  };
  expect(applyEventNameValues(NICKNAME_ONLY, values).names).toEqual(
    NICKNAME_ONLY,
  );
});

test.each([
  [{ source: 'nickname', nickname: ' \u200b' }, 'nickname'],
  [{ source: 'fullName' }, 'fullName'],
  [{ shareFullName: true }, 'fullName'],
])('%j requires the %s field', (change, fieldName) => {
  const { error } = eventNameSchema.safeParse({
    ...toEventNameValues(NICKNAME_ONLY),
    ...change,
  });
  expect(error.issues).toMatchObject([
    { path: [fieldName], message: 'validation.required' },
  ]);
});
