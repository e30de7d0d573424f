import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { TFunction } from 'i18next';
import { DEFAULT_LANGUAGE, type Language } from '@/constants/languages';
import { createTranslator } from '@/locales';
import { NETWORK_FAILURE_PATTERNS, watchBrowserErrors } from './browserErrors';

export type VariantOptions = { language: Language };

export type DeviceOptions = BrowserContextOptions & {
  language?: Language;
  /** Set by tests that take the device offline or abort its requests. */
  expectsNetworkFailures?: boolean;
  /** Patterns of other errors that the test causes on purpose. */
  expectedErrors?: RegExp[];
};

/** Opens a blank page in a new browser context: one person's device. */
export type OpenDevice = (options?: DeviceOptions) => Promise<Page>;

type Fixtures = { openDevice: OpenDevice; t: TFunction };

const BROWSER_LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES' };

export const test = baseTest.extend<VariantOptions & Fixtures>({
  language: [DEFAULT_LANGUAGE, { option: true }],

  t: async ({ language }, provide) => {
    await provide(createTranslator(language));
  },

  openDevice: async ({ browser, language: variantLanguage }, provide) => {
    const contexts: BrowserContext[] = [];
    const unexpectedErrors: string[] = [];

    await provide(async (options = {}) => {
      const {
        language = variantLanguage,
        expectsNetworkFailures = false,
        expectedErrors = [],
        ...contextOptions
      } = options;
      const expectedPatterns = expectsNetworkFailures
        ? [...expectedErrors, ...NETWORK_FAILURE_PATTERNS]
        : expectedErrors;

      const context = await browser.newContext({
        locale: BROWSER_LOCALES[language],
        ...contextOptions,
      });
      contexts.push(context);
      watchBrowserErrors(context, (description) => {
        if (!expectedPatterns.some((pattern) => pattern.test(description))) {
          unexpectedErrors.push(description);
        }
      });
      return context.newPage();
    });

    // Asserted first, because closing a context aborts its open requests.
    expect.soft(unexpectedErrors, 'unexpected browser errors').toEqual([]);
    await Promise.all(contexts.map((context) => context.close()));
  },

  page: async ({ openDevice }, provide) => {
    await provide(await openDevice());
  },
});

export { expect };
