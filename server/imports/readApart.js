import { fork } from 'node:child_process';
import { Problem } from '../http/Problem.js';
import { oversizedFile } from './refusals.js';

const READER = new URL('./readerProcess.js', import.meta.url);
const MEMORY_MB = 1024;
const TIME_LIMIT_MS = 60_000;

const runReader = prepare =>
  new Promise((resolve, reject) => {
    const reader = fork(READER, {
      execArgv: [
        `--max-old-space-size=${MEMORY_MB}`,
        // Nearly all that it makes stays alive, so early collections find nothing.
        '--min-semi-space-size=64',
        // The CSV parser makes an error for each ragged row; their stacks would slow it.
        '--stack-trace-limit=0',
      ],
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
    prepare().then(
      request => reader.send(request),
      error => {
        reject(error);
        reader.kill();
      },
    );
  });

let lastInLine = Promise.resolve();

/**
 * Reads a file in a process of its own, one file at a time, so that no file can
 * stall the server or take its memory. `prepare` gives the request while that process starts.
 */
export const readApart = prepare => {
  const turn = lastInLine.then(() => runReader(prepare));
  lastInLine = turn.catch(() => {}).then(() => {});
  return turn;
};
