import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Resolves to a program's output, or rejects with it when the program fails. */
export const run = (program, args) =>
  promisify(execFile)(program, args, { maxBuffer: Infinity });

export const runPackageScript = (script, ...args) =>
  run(process.execPath, [`node_modules/${script}`, ...args]);

export const reactNative = (...args) =>
  runPackageScript('react-native/cli.js', ...args);
