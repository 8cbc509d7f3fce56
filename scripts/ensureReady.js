// Lets `npm start`, `npm run demo` and `npm test` work on a fresh clone. It runs
// before any package is installed, so it imports only from Node.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const BROWSER_APP_SOURCES = [
  'App.js',
  'app',
  'assets',
  'domain',
  'package-lock.json',
  'services',
  'vite.config.mjs',
  'web',
];

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

/** When a file, or anything in a folder, last changed; 0 when it is absent. */
const changedAt = path => {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const inside = readdirSync(path).map(name => changedAt(join(path, name)));
  return Math.max(stats.mtimeMs, ...inside);
};

const npm = command => {
  // Through a shell, because npm is a batch file on Windows.
  const { status } = spawnSync(`npm ${command}`, {
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
};

const packagesIn = lockFile =>
  existsSync(lockFile) ? JSON.parse(readFileSync(lockFile)).packages : {};

/** Compares versions, since git gives a lock file a new date at any checkout. */
const hasLockedPackages = () => {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      path === '' ||
      (installed[path] ? installed[path].version === version : optional),
  );
};

const isInstalledPackage = !existsSync('package-lock.json');
const isServerOnly =
  existsSync('node_modules') &&
  !existsSync('node_modules/vite') &&
  existsSync('dist/index.html');
if (isInstalledPackage || isServerOnly) process.exit(0);

if (!hasLockedPackages()) {
  // No package needs an install script, and ours would build the browser app.
  npm('ci --include=dev --ignore-scripts --no-audit --no-fund');
}

const builtAt = changedAt('dist/index.html');
if (
  !process.argv.includes('--packages-only') &&
  BROWSER_APP_SOURCES.some(source => changedAt(source) > builtAt)
) {
  npm('run build:web');
}
