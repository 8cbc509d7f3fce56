import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { after, afterEach, before } from 'node:test';
import { startTestServer } from '../../server/testing/harness.js';
import { launchChromium } from './chromium.js';
import { openPage } from './pages.js';

export { DESK, PHONE, signInOnPage } from './pages.js';

const BUILD = new URL('../../dist/index.html', import.meta.url);

/**
 * Call once at the top of a test file: one server and one browser serve all its
 * tests. After each test its pages close, and any error in them fails it.
 */
export const setUpJourneys = serverOptions => {
  const errors = [];
  const journeys = {
    server: null,
    browser: null,
    newOrganisation: fields => journeys.server.newOrganisation(fields),

    /** `{as, locale, path, viewport, colorScheme}`; `as` is one of an organisation's clients. */
    openApp: async (options = {}) => {
      const { as, locale } = options;
      if (as && locale) await as.patch('/me', { locale });
      return openPage(journeys.browser, journeys.server.url, {
        ...options,
        onError: error => errors.push(error),
      });
    },
  };

  before(async () => {
    assert.ok(
      existsSync(BUILD),
      'Build the browser app first: npm run build:web',
    );
    // In turn: a server that came up after a failed launch would never be closed.
    journeys.browser = await launchChromium();
    journeys.server = await startTestServer(serverOptions);
  });

  afterEach(async () => {
    const found = errors.splice(0);
    await Promise.all(
      journeys.browser.contexts().map(context => context.close()),
    );
    errors.length = 0;
    journeys.server.clock.release();
    assert.deepEqual(found, [], 'The page reported errors');
  });

  after(async () => {
    await journeys.browser?.close();
    await journeys.server?.close();
  });

  return journeys;
};
