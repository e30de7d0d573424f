import type { ProfileNames } from '@/schemas/profile';
import { cleanLine } from '@/schemas/text';

/** Returns names as they would be stored, without rejecting any, for a preview while typing. */
export function cleanTypedNames(
  fullName: string | null,
  nickname: string | null,
): Pick<ProfileNames, 'fullName' | 'nickname'> {
  return {
    fullName: cleanLine(fullName ?? ''),
    nickname: cleanLine(nickname ?? '') || null,
  };
}
