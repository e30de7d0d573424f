import { cleanName } from '@/domain/names/shownName';
import type { ProfileNames } from '@/schemas/profile';

/** Returns names as they would be stored, without rejecting any, for a preview while typing. */
export function cleanTypedNames(
  fullName: string | null,
  nickname: string | null,
): Pick<ProfileNames, 'fullName' | 'nickname'> {
  return {
    fullName: cleanName(fullName ?? ''),
    nickname: cleanName(nickname ?? '') || null,
  };
}
