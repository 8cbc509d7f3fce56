import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { delimiter, dirname, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

const onPath = () =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(existsSync);

const playwrightsOwn = () => {
  if (!existsSync(chromium.executablePath())) {
    const manifest = createRequire(import.meta.url).resolve(
      'playwright-core/package.json',
    );
    execFileSync(
      process.execPath,
      [join(dirname(manifest), 'cli.js'), 'install', '--no-shell', 'chromium'],
      { stdio: 'inherit' },
    );
  }
  return chromium.executablePath();
};

/** Chromium from CHROMIUM_PATH, from the PATH, or else Playwright's, installed if need be. */
export const launchChromium = () =>
  chromium.launch({
    executablePath: process.env.CHROMIUM_PATH || onPath() || playwrightsOwn(),
  });
