import {
  applyNameChoice,
  EMPTY_NAMES,
  getEventNameChoice,
} from '@/domain/names/appearance';
import { getShownName } from '@/domain/names/shownName';

const PROFILES = ['', 'José García'].flatMap((fullName) =>
  [null, 'Pepe'].flatMap((nickname) =>
    [false, true].map((showNickname) => ({ fullName, nickname, showNickname })),
  ),
);
const CHOICES = ['José García', 'Pepe', 'Other'].flatMap((name) =>
  [false, true].map((isNickname) => ({ name, isNickname })),
);
const CASES = PROFILES.flatMap((profile) =>
  CHOICES.map((choice) => ({
    profile,
    choice,
    ...applyNameChoice(profile, choice),
  })),
);

test('an event shows exactly the name that was chosen, whatever the profile holds', () => {
  expect(
    CASES.filter(
      ({ names, appearance, choice }) =>
        getEventNameChoice(names, appearance).name !== choice.name,
    ),
  ).toEqual([]);
});

test('a choice for one event never changes the name that the profile shows elsewhere', () => {
  expect(
    CASES.filter(
      ({ profile, names }) =>
        getShownName(profile) !== '' &&
        getShownName(names) !== getShownName(profile),
    ),
  ).toEqual([]);
});

test('a guest who joined with a nickname keeps it after adding a full name', () => {
  const { names, appearance } = applyNameChoice(EMPTY_NAMES, {
    name: 'Pepe',
    isNickname: true,
  });
  expect(
    getEventNameChoice({ ...names, fullName: 'José García' }, appearance),
  ).toEqual({ name: 'Pepe', isNickname: true });
});
