import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { QUICK_START } from './quickStart.js';

const PROGRAM = fileURLToPath(
  new URL('../../bin/wasteops.js', import.meta.url),
);
const ADDRESS = /https?:\/\/127\.0\.0\.1:\d+/;

const launch = (words, env) => {
  const child = spawn(process.execPath, [QUICK_START, PROGRAM, ...words], {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', text => (output += text));
  return {
    child,
    output: () => output,
    exitCode: once(child, 'close').then(([code]) => code),
  };
};

/** Runs `wasteops` to its end. */
export const runCommand = async (words, env) => {
  const { output, exitCode } = launch(words, env);
  return { code: await exitCode, output: output() };
};

/** Starts a serving command and waits until it has printed `ready`. `stop` gives its exit code. */
export const startCommand = async (words, env, ready = ADDRESS) => {
  const { child, output, exitCode } = launch(words, env);
  await new Promise((resolve, reject) => {
    child.stdout.on('data', () => ready.test(output()) && resolve());
    exitCode.then(() => reject(new Error(`wasteops stopped: ${output()}`)));
  });
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exitCode;
  };
  return {
    url: ADDRESS.exec(output())[0],
    pid: child.pid,
    output,
    stop,
    exitCode,
  };
};
