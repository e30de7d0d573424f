import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import {
  COVER_IMAGE_DIRECTORY,
  EMBEDDED_INVITATION_ID,
} from '@/constants/invitationPage';
import type { Language } from '@/constants/languages';
import { formatEventTime } from '@/domain/dates';
import {
  getInvitationState,
  type InvitationState,
} from '@/domain/invitation/invitation';
import { listInvitationDetails } from '@/domain/invitation/invitationDetails';
import type { EventPreview } from '@/schemas/event';
import type { EmbeddedInvitation } from '@/types/embeddedInvitation';
import {
  renderCover,
  renderDocument,
  renderScreen,
  renderText,
} from './pageMarkup';

export type PageContext = {
  /** The web build's index.html. */
  indexHtml: string;
  linkOrigin: string;
  language: Language;
  t: TFunction;
  now: number;
};

const FIELD_SKELETON = '<div class="field skeleton"></div>';
const BUTTON_SKELETON = '<div class="button skeleton"></div>';
const REPLIES_SKELETON = `${BUTTON_SKELETON}<div class="row actions">${BUTTON_SKELETON.repeat(2)}</div>`;

/** A chat app stores these tags, so they name no person, not even the host. */
function renderOpenGraphTags(
  preview: EventPreview,
  { linkOrigin, language, t }: PageContext,
): string {
  const time = formatEventTime(preview, {
    language,
    t,
    viewerTimeZone: preview.timeZone,
  });
  const state =
    preview.status === 'cancelled' && t('invitation.phases.cancelled');
  const venue = preview.venueName ?? preview.address;
  return Object.entries({
    type: 'website',
    site_name: t('common.appName'),
    title: `${preview.emoji} ${preview.title}`,
    description: [state, time, venue].filter(Boolean).join(' · '),
    image: `${linkOrigin}/${COVER_IMAGE_DIRECTORY}/${preview.templateKey}.jpg`,
    'image:width': '1200',
    'image:height': '630',
  })
    .map(
      ([name, content]) =>
        `<meta property="og:${name}" content="${escapeHtml(content)}">`,
    )
    .concat('<meta name="twitter:card" content="summary_large_image">')
    .join('');
}

function renderEmbeddedJson(invitation: EmbeddedInvitation): string {
  // With no "<" left, no text can close the element.
  const json = JSON.stringify(invitation).replaceAll('<', '\\u003c');
  return `<script type="application/json" id="${EMBEDDED_INVITATION_ID}">${json}</script>`;
}

function renderStateBanner(state: InvitationState, t: TFunction): string {
  if (state === 'open') return '';
  return `<div class="stack banner text-label tone-${state === 'cancelled' ? 'danger' : 'warning'}">
<strong>${escapeHtml(t(`invitation.states.${state}.title`))}</strong>
<p>${escapeHtml(t(`invitation.states.${state}.message`))}</p>
</div>`;
}

function renderPreview(preview: EventPreview, context: PageContext): string {
  const { hostName, title } = preview;
  const venue = preview.venueName ?? preview.address;
  // A request does not tell the viewer's time zone; the app names the event's if they differ.
  const time = formatEventTime(preview, {
    ...context,
    viewerTimeZone: preview.timeZone,
  });
  const coverHtml = renderCover(preview, [
    renderText(
      'p',
      'badge text-small',
      context.t('invitation.invitedBy', { hostName }),
    ),
    renderText('h2', 'text-title', title),
    renderText('p', 'text-label', time),
    venue ? renderText('p', 'text-label', venue) : '',
  ]);
  const rowsHtml = listInvitationDetails(preview, context)
    .map(
      ({ tone, text }) =>
        `<div class="row"><div class="chip tone-${tone}"></div>${renderText('p', 'text-label', text)}</div>`,
    )
    .join('');
  const cardHtml = rowsHtml && `<div class="stack card">${rowsHtml}</div>`;
  return `<div class="stack">${coverHtml}${cardHtml}</div>`;
}

/** Returns the Join screen as HTML, with skeletons where the app will mount its controls. */
export function renderInvitationPage(
  invitation: EmbeddedInvitation,
  context: PageContext,
): string {
  const { preview } = invitation;
  const { indexHtml, language, t, now } = context;
  const state = getInvitationState(preview, now);
  const canJoin = state !== 'cancelled' && state !== 'joiningClosed';
  const contentHtml =
    renderStateBanner(state, t) +
    renderPreview(preview, context) +
    (canJoin ? FIELD_SKELETON : '');
  const footerHtml = canJoin ? REPLIES_SKELETON : BUTTON_SKELETON;

  return renderDocument(indexHtml, {
    language,
    title: preview.title,
    headHtml:
      renderOpenGraphTags(preview, context) + renderEmbeddedJson(invitation),
    rootHtml: renderScreen({ contentHtml, footerHtml }, t),
  });
}
