import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import locales from './index';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const FORMS = {
  en: ['one', 'other'],
  ar: ['few', 'many', 'one', 'other', 'two', 'zero'],
};

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

/** Each key with its texts by plural form; a text with no plural has the form ''. */
const byKey = tree => {
  const keys = new Map();
  const entries = flatten(tree);
  const written = new Set(entries.map(([key]) => key));
  for (const [key, text] of entries) {
    const stem = key.replace(PLURAL, '');
    const plural = stem !== key && written.has(`${stem}_other`);
    const name = plural ? stem : key;
    keys.set(name, {
      ...keys.get(name),
      [plural ? key.match(PLURAL)[1] : '']: text,
    });
  }
  return keys;
};

const texts = { en: byKey(locales.en), ar: byKey(locales.ar) };

const placeholders = forms =>
  [
    ...new Set(
      Object.values(forms)
        .join(' ')
        .match(/(?<=\{\{-?\s*)\w+/g),
    ),
  ]
    .sort()
    .join();

test('both languages have the same keys', () => {
  const missingFrom = (locale, other) =>
    [...texts[other].keys()].filter(key => !texts[locale].has(key));
  expect({ en: missingFrom('en', 'ar'), ar: missingFrom('ar', 'en') }).toEqual({
    en: [],
    ar: [],
  });
});

test('both languages fill in the same values', () => {
  const differing = [...texts.en]
    .filter(
      ([key, forms]) =>
        texts.ar.has(key) &&
        placeholders(forms) !== placeholders(texts.ar.get(key)),
    )
    .map(([key]) => key);
  expect(differing).toEqual([]);
});

test.each(['en', 'ar'])('every plural has all the forms of %s', locale => {
  const incomplete = [...texts[locale]]
    .filter(
      ([key, forms]) =>
        'other' in forms || 'other' in (texts.en.get(key) ?? {}),
    )
    .filter(([, forms]) => !FORMS[locale].every(form => forms[form]))
    .map(([key]) => key);
  expect(incomplete).toEqual([]);
});

test('Arabic texts use Western digits', () => {
  const eastern = [...texts.ar].filter(([, forms]) =>
    /[\u0660-\u0669]/.test(Object.values(forms).join()),
  );
  expect(eastern).toEqual([]);
});

test('every key that a screen spells out exists', () => {
  const app = join(__dirname, '..');
  const unknown = readdirSync(app, { recursive: true })
    .filter(file => file.endsWith('.js') && !file.endsWith('.test.js'))
    .flatMap(file =>
      [...readFileSync(join(app, file), 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g)]
        .filter(([, key]) => !texts.en.has(key))
        .map(([, key]) => `${file}: ${key}`),
    );
  expect(unknown).toEqual([]);
});
