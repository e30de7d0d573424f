import { findNextOrganizer } from '@/domain/members/roles';
import { getMemberName } from '@/domain/names/shownName';
import type { Member } from '@/schemas/member';

export type DeletionOutcome =
  { kind: 'leave' | 'delete' } | { kind: 'handOver'; successorName: string };

/** Returns what deleting the account of `member` does to their event. */
export function getDeletionOutcome(
  member: Member,
  administrators: Member[],
): DeletionOutcome {
  if (member.role !== 'organizer') return { kind: 'leave' };
  const successor = findNextOrganizer(administrators);
  if (!successor) return { kind: 'delete' };
  return {
    kind: 'handOver',
    successorName: getMemberName(successor),
  };
}
