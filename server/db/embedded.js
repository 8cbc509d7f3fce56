import { once } from 'node:events';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { Duplex } from 'node:stream';
import { Worker } from 'node:worker_threads';
import { tryLock } from 'fs-native-extensions';
import { StartupError } from '../StartupError.js';

// Two processes on one folder silently lose each other's rows.
const lockFolder = dataDir => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = openSync(join(dataDir, 'lock'), 'a');
  if (tryLock(lock)) return lock;
  closeSync(lock);
  throw new StartupError(
    `Another wasteops process is using ${dataDir}. Stop it first, or set DATA_DIR.`,
  );
};

/** Stands in for the socket of `pg`, so that both engines share one driver. */
class ThreadSocket extends Duplex {
  constructor(thread) {
    super();
    this.thread = thread;
    thread.on('message', reply => this.push(reply));
  }

  connect() {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay() {}

  ref() {}

  _read() {}

  _writev(parts, done) {
    this.thread.postMessage(
      new Uint8Array(Buffer.concat(parts.map(part => part.chunk))),
    );
    done();
  }

  _final(done) {
    done();
    this.destroy();
  }
}

const ADVICE = 'Check that its disk has room, then start wasteops again.';

// Thrown where nothing catches it: a process with no engine must end, not look healthy.
const endProcess = () => {
  throw new Error(`The embedded database stopped. ${ADVICE}`);
};

export const startEmbedded = async dataDir => {
  const lock = lockFolder(dataDir);
  const syncCount = new Int32Array(new SharedArrayBuffer(4));
  const thread = new Worker(new URL('./embeddedThread.js', import.meta.url), {
    workerData: { folder: join(dataDir, 'database'), syncCount },
    // Deep enough that PostgreSQL's own limit, which fails one statement, is met first.
    resourceLimits: { stackSizeMb: 64 },
  });
  await once(thread, 'message').catch(cause => {
    closeSync(lock);
    throw new StartupError(
      `The embedded database in ${dataDir} did not open (${cause.message}). ${ADVICE}`,
    );
  });
  thread.once('exit', endProcess);
  return {
    poolOptions: {
      user: 'postgres',
      database: 'postgres',
      ssl: false,
      max: 1,
      idleTimeoutMillis: 0,
      connectionTimeoutMillis: 60_000,
      stream: () => new ThreadSocket(thread),
    },
    syncCount: () => Atomics.load(syncCount, 0),
    stop: async () => {
      thread.off('exit', endProcess).postMessage('close');
      await once(thread, 'exit');
      closeSync(lock);
    },
  };
};
