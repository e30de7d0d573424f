import path from 'node:path';
import compression from 'compression';
import express, {
  type ErrorRequestHandler,
  type Express,
  type RequestHandler,
} from 'express';
import expressStaticGzip from 'express-static-gzip';
import { APP_LINK_PATH_PREFIXES } from '@/constants/appLinks';
import { COVER_IMAGE_DIRECTORY } from '@/constants/invitationPage';
import { findEventCode } from '@/domain/invitation/eventCode';
import type { Backend } from '@/functions/backend';
import { buildAppLinkFiles } from './appLinkFiles';
import { createInvitationHandler } from './createInvitationHandler';
import { createSecurityHeaders } from './securityHeaders';
import type { WebSettings } from './webSettings';

export type WebAppOptions = {
  backend: Backend;
  /** Directory of the exported web build, with its `.br` and `.gz` files. */
  webRoot: string;
  settings: WebSettings;
};

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;
const PRIVATE_PATH_PREFIXES = [...APP_LINK_PATH_PREFIXES, '/events/'];

function getCacheControl(filePath: string): string {
  return CONTENT_HASH_PATTERN.test(path.basename(filePath))
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';
}

function createHeaderSetter(name: string, value: string): RequestHandler {
  return (_request, response, next) => {
    response.setHeader(name, value);
    next();
  };
}

/** Handles the wrong-code page's form, which submits `/e?code=…`. */
const redirectSubmittedCode: RequestHandler = ({ query }, response, next) => {
  if (typeof query.code !== 'string') {
    next();
    return;
  }
  const code = findEventCode(query.code) ?? query.code;
  response.redirect(`/e/${encodeURIComponent(code)}`);
};

/** A link cut off inside a percent-encoded character leads to the code entry screen. */
const redirectMalformedPath: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (error instanceof URIError) response.redirect('/e');
  else next(error);
};

/** Returns the Express app that serves the web build and the invitation pages at its origin's root. */
export function createWebApp(options: WebAppOptions): Express {
  const { webRoot, settings } = options;
  const serveBuildFile = expressStaticGzip(webRoot, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      setHeaders: (response, filePath) => {
        response.setHeader('Cache-Control', getCacheControl(filePath));
      },
    },
  });

  const app = express();
  app.use(createSecurityHeaders(settings));
  app.use(
    PRIVATE_PATH_PREFIXES,
    createHeaderSetter('X-Robots-Tag', 'noindex, nofollow'),
  );
  // A chat app's web client embeds the cover in its own page.
  app.use(
    `/${COVER_IMAGE_DIRECTORY}`,
    createHeaderSetter('Cross-Origin-Resource-Policy', 'cross-origin'),
  );

  for (const [urlPath, content] of buildAppLinkFiles(settings)) {
    app.get(urlPath, (_request, response) => void response.json(content));
  }
  app.get('/e', redirectSubmittedCode);
  app.get('/e/:code', compression(), createInvitationHandler(options));
  app.use(serveBuildFile);

  // A path without an extension is a client-side route; a missing file is 404.
  app.get('/{*route}', (request, response, next) => {
    if (path.extname(request.path)) {
      response.sendStatus(404);
      return;
    }
    request.url = '/index.html';
    serveBuildFile(request, response, next);
  });
  app.use(redirectMalformedPath);
  return app;
}
