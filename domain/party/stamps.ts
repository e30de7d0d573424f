import { LIMITS } from '@/constants/limits';
import type { CommandStamp, Party } from '@/schemas/party';

export function isStampApplied(
  party: Party,
  { deviceId, sequence }: CommandStamp,
): boolean {
  return party.appliedStamps.some(
    (applied) => applied.deviceId === deviceId && applied.sequence >= sequence,
  );
}

export function recordStamp(party: Party, stamp: CommandStamp): Party {
  const otherStamps = party.appliedStamps.filter(
    ({ deviceId }) => deviceId !== stamp.deviceId,
  );
  return {
    ...party,
    appliedStamps: [...otherStamps, stamp].slice(-LIMITS.devicesPerParty),
  };
}
