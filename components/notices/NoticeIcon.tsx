import type { IconName } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import type { Tone } from '@/constants/theme';
import type { EventChange, Notice } from '@/schemas/notice';

type NoticeIconProps = { notice: Notice; isOnTint?: boolean };
type Subject = Notice['kind'] | EventChange['topic'];

const CHIP_PROPS: Record<Subject, { icon: IconName; tone: Tone }> = {
  update: { icon: 'message-circle', tone: 'primary' },
  time: { icon: 'calendar', tone: 'coral' },
  venue: { icon: 'map-pin', tone: 'teal' },
  menu: { icon: 'book-open', tone: 'yellow' },
  dressCode: { icon: 'star', tone: 'coral' },
  paymentInstructions: { icon: 'credit-card', tone: 'warning' },
  fullNameRequest: { icon: 'user-check', tone: 'info' },
  cancelled: { icon: 'slash', tone: 'danger' },
  reactivated: { icon: 'rotate-ccw', tone: 'success' },
  reminder: { icon: 'bell', tone: 'warning' },
  placeGranted: { icon: 'check-circle', tone: 'success' },
  chooseAgain: { icon: 'list', tone: 'warning' },
  priceChanged: { icon: 'credit-card', tone: 'warning' },
  paymentRejected: { icon: 'x-circle', tone: 'danger' },
  roleChanged: { icon: 'shield', tone: 'primary' },
  accountDeleted: { icon: 'user-x', tone: 'neutral' },
};

export function NoticeIcon({ notice, isOnTint }: NoticeIconProps) {
  const firstChange = notice.kind === 'update' ? notice.changes[0] : undefined;
  return (
    <IconChip
      {...CHIP_PROPS[firstChange?.topic ?? notice.kind]}
      size={36}
      isOnTint={isOnTint}
    />
  );
}
