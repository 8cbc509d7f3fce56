import i18next from 'i18next';
import { messages } from '../domain/messages/index.js';
import { LOCALES } from '../domain/vocabulary.js';

const translations = i18next.createInstance();
await translations.init({
  resources: Object.fromEntries(
    LOCALES.map(locale => [locale, { translation: messages[locale] }]),
  ),
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
});

const translators = Object.fromEntries(
  LOCALES.map(locale => [locale, translations.getFixedT(locale)]),
);

export const translatorFor = locale => translators[locale ?? 'en'];

/** The language that a request asks for first, if it is one of ours. */
export const requestedLocale = request => {
  const first = request.headers['accept-language']?.slice(0, 2).toLowerCase();
  return LOCALES.includes(first) ? first : undefined;
};
