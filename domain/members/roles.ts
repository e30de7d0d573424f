import type { Member } from '@/schemas/member';

export function isAdministrator({
  role,
  removed,
}: Pick<Member, 'role' | 'removed'>): boolean {
  return !removed && role !== 'guest';
}

/** The administrator who joined first becomes the organizer when the current one deletes their account. */
export function findNextOrganizer(members: Member[]): Member | undefined {
  return members
    .filter(({ role, removed }) => role === 'admin' && !removed)
    .sort((first, second) => first.joinedAt - second.joinedAt)[0];
}
