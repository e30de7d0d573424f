import escapeHtml from 'escape-html';
import { describeRefusal } from '@/domain/refusal';
import type { Refusal } from '@/schemas/refusal';
import {
  renderCover,
  renderDocument,
  renderScreen,
  renderText,
} from './pageMarkup';
import type { PageContext } from './renderInvitationPage';

const SCRIPT_ELEMENT = /<script[^>]*><\/script>/g;

/** Returns the page for a wrong or replaced code. It loads no script. */
export function renderRefusalPage(
  { codeText, refusal }: { codeText: string; refusal: Refusal },
  { indexHtml, language, t }: PageContext,
): string {
  const title = t('join.claim.failedTitle');
  const coverHtml = renderCover({ templateKey: 'blank', emoji: '✉️' }, [
    renderText('h2', 'text-title', title),
    renderText('p', 'text-body', describeRefusal(refusal, t)),
  ]);
  const contentHtml = `${coverHtml}
<form id="code-form" class="stack actions" action="/e">
<label class="text-label" for="code">${escapeHtml(t('join.codeLabel'))}</label>
<input class="field" id="code" name="code" value="${escapeHtml(codeText)}" required autocomplete="off" autocapitalize="characters" spellcheck="false">
</form>`;
  const footerHtml = `<button class="button primary" form="code-form">${escapeHtml(t('join.findEvent'))}</button>`;

  return renderDocument(indexHtml.replace(SCRIPT_ELEMENT, ''), {
    language,
    title,
    rootHtml: renderScreen({ contentHtml, footerHtml }, t),
  });
}
