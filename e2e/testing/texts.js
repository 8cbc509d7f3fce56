import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import i18next from 'i18next';
import { messages } from '../../domain/messages/index.js';

/** The app's `t` in one language, so that one journey can run in both. */
export const textsIn = locale => {
  const folder = new URL(`../../app/locales/${locale}/`, import.meta.url);
  const features = readdirSync(folder)
    .filter(file => file.endsWith('.json'))
    .map(file => [
      basename(file, '.json'),
      JSON.parse(readFileSync(new URL(file, folder))),
    ]);
  const translation = {
    ...Object.fromEntries(features),
    messages: messages[locale],
  };
  const texts = i18next.createInstance();
  texts.init({
    lng: locale,
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: { [locale]: { translation } },
  });
  return texts.t;
};
