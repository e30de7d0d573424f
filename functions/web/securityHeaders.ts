import helmet from 'helmet';
import type { WebSettings } from './webSettings';

export function createSecurityHeaders({ connectOrigins }: WebSettings) {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The QR scanner's decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web, the invitation page and the print frame use inline styles.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Shared images are drawn through data: URLs.
        imgSrc: ["'self'", 'data:', 'blob:'],
        // A picked PDF is read from a local URL.
        connectSrc: ["'self'", 'data:', 'blob:', ...connectOrigins],
        // A tab that shows a blob: PDF inherits this policy.
        objectSrc: ['blob:'],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    // Google sign-in returns its result through `window.opener`, which any
    // opener policy on the redirect page would clear.
    crossOriginOpenerPolicy: false,
    // API keys restricted by referrer need the origin; the path holds the
    // event code and is never sent.
    referrerPolicy: { policy: 'strict-origin' },
  });
}
