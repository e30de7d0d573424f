import { Avatar } from '@/components/ui/Avatar';
import { getAvatarColorIndex, getInitials } from '@/domain/names/shownName';

type PersonAvatarProps = { name: string; nameMark?: number; size?: number };

export function PersonAvatar({ name, nameMark = 1, size }: PersonAvatarProps) {
  return (
    <Avatar
      initials={getInitials(name)}
      colorIndex={getAvatarColorIndex(name, nameMark)}
      size={size}
    />
  );
}
