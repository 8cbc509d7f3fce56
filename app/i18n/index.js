// Hermes has no Intl.PluralRules, and without it i18next picks wrong Arabic plurals.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import texts from '../locales';

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
  resources: { en: { translation: texts.en }, ar: { translation: texts.ar } },
});

export default i18next;
