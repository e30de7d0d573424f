import { PersonAvatar } from '@/components/people/PersonAvatar';
import type { Party, Person } from '@/schemas/party';

type PartyAvatarProps = {
  party: Party;
  /** Defaults to the party's guest. */
  person?: Person;
  size?: number;
};

export function PartyAvatar({
  party,
  person = party.persons[0],
  size,
}: PartyAvatarProps) {
  return (
    <PersonAvatar
      name={person.name}
      nameMark={person.isSelf ? party.nameMark : undefined}
      size={size}
    />
  );
}
