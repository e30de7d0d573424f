import { defineConfig } from '@playwright/test';
import baseConfig from '@/playwright.config';
import type { VariantOptions } from '@/tests/support/browser';

/** Each project is a variant of `npm run screens`, written to screens/<name>/. */
export default defineConfig<VariantOptions>({
  ...baseConfig,
  testMatch: '*.screens.ts',
  projects: [
    { name: 'phone' },
    { name: 'spanish', use: { language: 'es' } },
    { name: 'narrow', use: { viewport: { width: 320, height: 568 } } },
    { name: 'wide', use: { viewport: { width: 1280, height: 800 } } },
    { name: 'large-text', metadata: { textScale: 2 } },
  ],
});
