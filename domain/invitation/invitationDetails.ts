import type { TFunction } from 'i18next';
import type { Language } from '@/constants/languages';
import type { Tone } from '@/constants/theme';
import { summarizeDressCode } from '@/domain/dressCode/summary';
import { formatAmount } from '@/domain/money';
import type { EventPreview } from '@/schemas/event';

type InvitationDetail = {
  icon: 'map-pin' | 'star' | 'tag';
  tone: Tone;
  text: string;
};

/** The rows below an invitation's cover, on the Join screen and on the server-rendered page. */
export function listInvitationDetails(
  preview: EventPreview,
  { t, language }: { t: TFunction; language: Language },
): InvitationDetail[] {
  const { venueName, address, goingPriceCents, currency } = preview;
  const summary = summarizeDressCode(preview, t);
  const details: InvitationDetail[] = [];
  // Without a venue name, the cover shows the address.
  if (venueName !== null && address) {
    details.push({ icon: 'map-pin', tone: 'teal', text: address });
  }
  if (summary) {
    const text = t('invitation.dressCode', { summary });
    details.push({ icon: 'star', tone: 'coral', text });
  }
  if (goingPriceCents !== null) {
    const amount = formatAmount(goingPriceCents, currency, language);
    const text = t('invitation.price', { amount });
    details.push({ icon: 'tag', tone: 'yellow', text });
  }
  return details;
}
