import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Request, RequestHandler } from 'express';
import * as logger from 'firebase-functions/logger';
import {
  DEFAULT_LANGUAGE,
  LANGUAGES,
  type Language,
} from '@/constants/languages';
import { findEventCode } from '@/domain/invitation/eventCode';
import { RefusalError } from '@/domain/refusal';
import { getClientAddress } from '@/functions/clientAddress';
import { lookupEvent } from '@/functions/callables/lookupEvent';
import { createTranslator } from '@/locales';
import type { Refusal } from '@/schemas/refusal';
import type { WebAppOptions } from './createWebApp';
import { renderInvitationPage } from './renderInvitationPage';
import { renderRefusalPage } from './renderRefusalPage';

const HTTP_STATUSES: Partial<Record<Refusal['code'], number>> = {
  tooManyAttempts: 429,
};

function negotiateLanguage(request: Request): Language {
  const acceptedLanguage = request.acceptsLanguages(...LANGUAGES);
  return (
    LANGUAGES.find((language) => language === acceptedLanguage) ??
    DEFAULT_LANGUAGE
  );
}

/** Handles `/e/:code`. After a server fault it passes the request on, so that the app loads and retries the lookup. */
export function createInvitationHandler({
  backend,
  webRoot,
  settings: { linkOrigin, proxyCount },
}: WebAppOptions): RequestHandler<{ code: string }> {
  return async (request, response, next) => {
    const codeText = request.params.code;
    const code = findEventCode(codeText) ?? '';
    const language = negotiateLanguage(request);
    const pageContext = {
      indexHtml: await readFile(path.join(webRoot, 'index.html'), 'utf8'),
      linkOrigin,
      language,
      t: createTranslator(language),
      now: backend.getNow(),
    };
    // A stored copy would outlive an edit, a cancellation or a replaced code.
    response.set('Cache-Control', 'private, no-store');

    try {
      const ipAddress = getClientAddress(request, proxyCount);
      const { preview } = await lookupEvent(
        { code },
        { backend, caller: null, ipAddress },
      );
      response.send(renderInvitationPage({ code, preview }, pageContext));
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        logger.error('Rendering the invitation page failed', error);
        next();
        return;
      }
      response
        .status(HTTP_STATUSES[error.refusal.code] ?? 404)
        .send(
          renderRefusalPage({ codeText, refusal: error.refusal }, pageContext),
        );
    }
  };
}
