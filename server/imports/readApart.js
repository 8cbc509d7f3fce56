import { fork } from 'node:child_process';
import { Problem } from '../http/Problem.js';
import { oversizedFile } from './refusals.js';

const READER = new URL('./readerProcess.js', import.meta.url);
const MEMORY_MB = 1024;
const TIME_LIMIT_MS = 60_000;

const runReader = request =>
  new Promise((resolve, reject) => {
    const reader = fork(READER, {
      // The CSV parser makes an error for each ragged row; their stacks would slow it.
      execArgv: [`--max-old-space-size=${MEMORY_MB}`, '--stack-trace-limit=0'],
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: TIME_LIMIT_MS,
    });
    reader.on('message', ({ result, problem, failure }) => {
      if (result) resolve(result);
      else
        reject(failure ?? new Problem(problem.status, problem.code, problem));
    });
    reader.on('error', reject);
    reader.on('close', (code, signal) =>
      reject(
        signal
          ? oversizedFile('too_heavy')
          : new Error(`The file reader ended with code ${code}`),
      ),
    );
    reader.send(request);
  });

let lastInLine = Promise.resolve();

/**
 * Reads a file in a process of its own, one file at a time, so that no file can
 * stall the server or take its memory.
 */
export const readApart = request => {
  const turn = lastInLine.then(() => runReader(request));
  lastInLine = turn.catch(() => {}).then(() => {});
  return turn;
};
