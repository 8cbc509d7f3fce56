import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { LOCALES } from '../vocabulary.js';
import { messages } from './index.js';

// The check that both languages agree reads only what the index gathers.
test('the index holds every text of every catalogue, and none replaces another', async () => {
  const files = readdirSync(new URL('.', import.meta.url)).filter(
    name => name !== 'index.js' && !name.endsWith('.test.js'),
  );
  for (const file of files) {
    const { default: catalogue } = await import(`./${file}`);
    for (const locale of LOCALES) {
      for (const [group, entries] of Object.entries(catalogue[locale])) {
        for (const [key, text] of Object.entries(entries))
          assert.equal(
            messages[locale][group]?.[key],
            text,
            `${file}: ${group}.${key}`,
          );
      }
    }
  }
});
