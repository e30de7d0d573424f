import '@/lib/pluralRules';
import '@/lib/dateTimeFormat';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import {
  DEFAULT_LANGUAGE,
  LANGUAGES,
  type Language,
} from '@/constants/languages';
import { i18nOptions } from '@/locales';

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported language in the device's preference order. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

/** Importing this module registers the instance for `useTranslation`. */
export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .init({ ...i18nOptions, lng: getDeviceLanguage() });

export function getCurrentLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : DEFAULT_LANGUAGE;
}
