import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { COVERS } from '@/constants/covers';
import { UNMEASURED_COVER_SIZE } from '@/constants/invitationPage';
import type { Language } from '@/constants/languages';
import { createCoverSvg } from '@/domain/event/coverArt';
import type { EventPreview } from '@/schemas/event';
import { PAGE_STYLES } from './pageStyles';

type DocumentParts = {
  language: Language;
  title: string;
  headHtml?: string;
  rootHtml: string;
};

type ScreenParts = { contentHtml: string; footerHtml: string };

const BACK_ICON =
  '<svg aria-hidden="true" width="20" height="20" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"><path d="M19 12H5m7 7-7-7 7-7"/></svg>';

/** Returns an element whose content is `text`, escaped. */
export function renderText(
  tagName: string,
  className: string,
  text: string,
): string {
  return `<${tagName} class="${className}" dir="auto">${escapeHtml(text)}</${tagName}>`;
}

export function renderCover(
  { templateKey, emoji }: Pick<EventPreview, 'templateKey' | 'emoji'>,
  childrenHtml: string[],
): string {
  const gradient = COVERS[templateKey].gradient.join();
  return `<div class="stack cover" style="background:linear-gradient(135deg,${gradient})">
${createCoverSvg(templateKey, UNMEASURED_COVER_SIZE)}
<div class="medallion" aria-hidden="true">${escapeHtml(emoji)}</div>
${childrenHtml.join('')}
</div>`;
}

export function renderScreen(
  { contentHtml, footerHtml }: ScreenParts,
  t: TFunction,
): string {
  return `<main class="page" data-testid="server-page">
<header class="column row">
<a class="back tone-primary" href="/" aria-label="${escapeHtml(t('common.back'))}">${BACK_ICON}</a>
${renderText('h1', 'text-heading', t('invitation.title'))}
</header>
<div class="scroll" tabindex="0"><div class="column stack content">${contentHtml}</div></div>
<footer><div class="column stack actions">${footerHtml}</div></footer>
</main>`;
}

/**
 * Fills `indexHtml`, the web build's page. React replaces `rootHtml` in its first
 * commit. The replacers are functions because `$` is special in a replacement string.
 */
export function renderDocument(
  indexHtml: string,
  { language, title, headHtml = '', rootHtml }: DocumentParts,
): string {
  return indexHtml
    .replace(/<html[^>]*>/, () => `<html lang="${language}">`)
    .replace(
      /<title>.*<\/title>/,
      () =>
        `<title>${escapeHtml(title)}</title><meta name="robots" content="noindex">${headHtml}<style>${PAGE_STYLES}</style>`,
    )
    .replace('<div id="root">', (openingTag) => openingTag + rootHtml);
}
