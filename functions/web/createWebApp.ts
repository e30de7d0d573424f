import path from 'node:path';
import express, { type Express } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';

type WebAppOptions = {
  /** Directory of the exported web build, with its `.br` and `.gz` files. */
  webRoot: string;
};

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function getCacheControl(filePath: string): string {
  return CONTENT_HASH_PATTERN.test(path.basename(filePath))
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';
}

/** Returns the Express app that serves the web build at its origin's root. */
export function createWebApp({ webRoot }: WebAppOptions): Express {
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
  app.use(
    helmet({
      contentSecurityPolicy: false,
      // Google sign-in returns its result through `window.opener`, which any
      // opener policy on the redirect page would clear.
      crossOriginOpenerPolicy: false,
      // API keys restricted by referrer need the origin; the path holds the
      // event code and is never sent.
      referrerPolicy: { policy: 'strict-origin' },
    }),
  );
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
  return app;
}
