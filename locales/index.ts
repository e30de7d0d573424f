import { createInstance, type InitOptions, type TFunction } from 'i18next';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en }, es: { translation: es } };

export const i18nOptions: InitOptions = {
  resources,
  fallbackLng: 'en',
  initAsync: false,
  // React escapes rendered text; HTML producers escape at the point of output.
  interpolation: { escapeValue: false },
};

/** Returns a `t` function fixed to `language`, for code outside React. */
export function createTranslator(language: keyof typeof resources): TFunction {
  const instance = createInstance();
  void instance.init({ ...i18nOptions, lng: language });
  return instance.t;
}
