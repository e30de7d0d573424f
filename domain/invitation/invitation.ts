import type { TFunction } from 'i18next';
import type { Language } from '@/constants/languages';
import { formatEventTime } from '@/domain/dates';
import { summarizeDressCode } from '@/domain/dressCode/summary';
import { isEventOver } from '@/domain/event/questions';
import { buildEventLink, formatEventCode } from '@/domain/invitation/eventCode';
import { formatVenue } from '@/domain/venue/formatVenue';
import type { EventPreview, EventRecord } from '@/schemas/event';

export type InvitationState =
  'open' | 'full' | 'repliesClosed' | 'over' | 'joiningClosed' | 'cancelled';

type InvitationTextOptions = {
  linkOrigin: string;
  language: Language;
  viewerTimeZone: string;
  t: TFunction;
};

export function getInvitationState(
  preview: EventPreview,
  now: number,
): InvitationState {
  if (preview.status === 'cancelled') return 'cancelled';
  if (!preview.isJoiningOpen) return 'joiningClosed';
  if (isEventOver(preview, now)) return 'over';
  return preview.goingAvailability === 'closed'
    ? 'repliesClosed'
    : preview.goingAvailability;
}

/** The message for a chat. It leaves the app, so it names no person, not even the host. */
export function buildInvitationText(
  event: EventRecord,
  { linkOrigin, language, viewerTimeZone, t }: InvitationTextOptions,
): string {
  const summary = summarizeDressCode(event, t);
  const details = [
    `${event.emoji} ${event.title}`,
    formatEventTime(event, { language, viewerTimeZone, t }),
    formatVenue(event),
    summary && t('invitation.dressCode', { summary }),
  ];
  return [
    ...details.filter(Boolean),
    '',
    t('share.textLink', { link: buildEventLink(linkOrigin, event.code) }),
    t('share.textCode', { code: formatEventCode(event.code) }),
  ].join('\n');
}
