// Installs the package outside the checkout and starts it as a user would: from the
// packed tarball, or from the git URL that is given as an argument.
import assert from 'node:assert/strict';
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const START_TIMEOUT_MS = 300_000;
const ADDRESS = /http:\/\/127\.0\.0\.1:\d+(?=\D)/;

const folder = mkdtempSync(join(tmpdir(), 'wasteops-package-'));

const npm = (command, cwd) =>
  execSync(`npm ${command} --loglevel=error`, {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const pack = () => {
  npm(`pack --pack-destination "${folder}"`);
  return `./${readdirSync(folder)[0]}`;
};

const source = process.argv[2] ?? pack();

const install = () => {
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(`install "${source}" --engine-strict --no-audit --no-fund`, folder);
};

const assertNoReactNative = () => {
  const { packages } = JSON.parse(
    readFileSync(join(folder, 'package-lock.json')),
  );
  assert.deepEqual(
    Object.keys(packages).filter(path => path.includes('react-native')),
    [],
    'The installed package must hold no React Native.',
  );
};

const printedAddress = child =>
  new Promise((resolve, reject) => {
    let output = '';
    child.stdout.on('data', text => {
      output += text;
      const [address] = output.match(ADDRESS) ?? [];
      if (address) resolve(address);
    });
    child.on('close', () =>
      reject(new Error(`It printed no address:\n${output}`)),
    );
  });

const get = async url => {
  const response = await fetch(url);
  assert.equal(response.status, 200, `${url} answered ${response.status}.`);
  return response;
};

const assertServes = async command => {
  // Only these settings, so that it cannot reach the caller's database or mail.
  const child = spawn(join(folder, 'node_modules/.bin/wasteops'), [command], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: join(folder, command) },
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: START_TIMEOUT_MS,
  });
  const closed = once(child, 'close');
  try {
    const address = await printedAddress(child);
    await get(`${address}/health`);
    const page = await get(`${address}/app/`);
    const [, script] =
      (await page.text()).match(/<script[^>]* src="([^"]+)"/) ?? [];
    assert(script, 'The browser app names no script.');
    const { headers } = await get(new URL(script, page.url));
    assert.match(headers.get('content-type'), /javascript/);
    console.log(`wasteops ${command} works from ${source}`);
  } finally {
    child.kill();
    await closed;
  }
};

try {
  install();
  assertNoReactNative();
  await assertServes('serve');
  await assertServes('demo');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
