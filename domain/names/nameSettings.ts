import {
  applyNameChoice,
  DEFAULT_APPEARANCE,
  getEventNameChoice,
} from '@/domain/names/appearance';
import type { EventNameValues } from '@/schemas/nameForms';
import type { Appearance, Profile, ProfileNames } from '@/schemas/profile';

export type NameSettings = {
  names: ProfileNames;
  appearances: Profile['appearances'];
};

export function toNameSettings({
  fullName,
  nickname,
  showNickname,
  appearances,
}: Profile): NameSettings {
  return { names: { fullName, nickname, showNickname }, appearances };
}

/** Returns the ids of the events that show a nickname under `previous` and the full name under `next`. */
export function listRevealingEventIds(
  previous: NameSettings,
  next: NameSettings,
): string[] {
  if (next.names.fullName === '') return [];
  const showsNickname = (
    { names, appearances }: NameSettings,
    eventId: string,
  ) => getEventNameChoice(names, appearances[eventId]).isNickname;
  return Object.keys(next.appearances).filter(
    (eventId) =>
      showsNickname(previous, eventId) && !showsNickname(next, eventId),
  );
}

/** Counts the events that show the full name, or share it with their administrators. */
export function countFullNameEvents({
  names,
  appearances,
}: NameSettings): number {
  return Object.values(appearances).filter(
    (appearance) =>
      appearance.shareFullName ||
      !getEventNameChoice(names, appearance).isNickname,
  ).length;
}

function getNameSource({
  showNickname,
}: Appearance): EventNameValues['source'] {
  if (showNickname === null) return 'profile';
  return showNickname ? 'nickname' : 'fullName';
}

export function toEventNameValues(
  names: ProfileNames,
  appearance = DEFAULT_APPEARANCE,
): EventNameValues {
  return {
    source: getNameSource(appearance),
    fullName: names.fullName,
    nickname: appearance.nickname ?? names.nickname,
    shareFullName: appearance.shareFullName,
  };
}

/** Returns what to store for `values`. A typed full name is kept only if the choice or the consent uses it. */
export function applyEventNameValues(
  currentNames: ProfileNames,
  { source, fullName, nickname, shareFullName }: EventNameValues,
): { names: ProfileNames; appearance: Appearance } {
  const usesFullName = source === 'fullName' || shareFullName;
  const hasOwnNickname =
    source === 'nickname' && nickname !== currentNames.nickname;
  return {
    names: usesFullName
      ? applyNameChoice(currentNames, { name: fullName, isNickname: false })
          .names
      : currentNames,
    appearance: {
      showNickname: source === 'profile' ? null : source === 'nickname',
      nickname: hasOwnNickname ? nickname : null,
      shareFullName,
    },
  };
}
