import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

type ValidationKey = Extract<ParseKeys, `validation.${string}`>;

/**
 * Returns a function that translates a form error's `message`, which is a
 * translation key. A message that is not a key, such as one of zod's English
 * defaults, becomes the generic `validation.invalid`.
 */
export function useValidationMessage() {
  const { t, i18n } = useTranslation();
  const isKey = (message: string): message is ValidationKey =>
    i18n.exists(message);

  return function translateError(message: string | undefined) {
    if (message === undefined) return undefined;
    return t(isKey(message) ? message : 'validation.invalid');
  };
}
