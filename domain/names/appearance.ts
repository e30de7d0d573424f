import { getShownName } from '@/domain/names/shownName';
import type { Party } from '@/schemas/party';
import type { Appearance, NameChoice, ProfileNames } from '@/schemas/profile';

export const EMPTY_NAMES: ProfileNames = {
  fullName: '',
  nickname: null,
  showNickname: false,
};

export const DEFAULT_APPEARANCE: Appearance = {
  showNickname: null,
  nickname: null,
  shareFullName: false,
};

/** Returns the name that a user shows in one event, and whether it is a nickname. */
export function getEventNameChoice(
  names: ProfileNames,
  appearance: Appearance = DEFAULT_APPEARANCE,
): NameChoice {
  const name = getShownName({
    fullName: names.fullName,
    nickname: appearance.nickname ?? names.nickname,
    showNickname: appearance.showNickname ?? names.showNickname,
  });
  return { name, isNickname: name !== names.fullName };
}

/** Fills an empty profile field, but only where that changes the name shown in no other event. */
function fillEmptyName(
  names: ProfileNames,
  { name, isNickname }: NameChoice,
): ProfileNames {
  const { fullName, nickname, showNickname } = names;
  if (!isNickname && fullName === '')
    return { fullName: name, nickname, showNickname: nickname !== null };
  if (isNickname && nickname === null)
    return { fullName, nickname: name, showNickname: fullName === '' };
  return { fullName, nickname, showNickname };
}

/** Returns the profile names and the appearance under which a user shows as `choice` in one event. */
export function applyNameChoice(
  currentNames: ProfileNames,
  choice: NameChoice,
): { names: ProfileNames; appearance: Appearance } {
  const names = fillEmptyName(currentNames, choice);
  if (getShownName(names) === choice.name)
    return { names, appearance: DEFAULT_APPEARANCE };
  if (choice.name === names.fullName)
    return {
      names,
      appearance: { ...DEFAULT_APPEARANCE, showNickname: false },
    };
  const nickname = choice.name === names.nickname ? null : choice.name;
  return {
    names,
    appearance: { ...DEFAULT_APPEARANCE, showNickname: true, nickname },
  };
}

/** Returns `party` with the names that its guest shows, and consents to share, in its event. */
export function applyAppearance(
  party: Party,
  names: ProfileNames,
  appearance: Appearance,
): Party {
  const [guest, ...companions] = party.persons;
  const isSharing =
    appearance.shareFullName &&
    party.status === 'active' &&
    names.fullName !== '';
  return {
    ...party,
    sharedFullName: isSharing ? names.fullName : null,
    persons: [
      { ...guest, name: getEventNameChoice(names, appearance).name },
      ...companions,
    ],
  };
}
