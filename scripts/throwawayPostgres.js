import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import {
  appendFile,
  chown,
  mkdtemp,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

const findBinDir = () => {
  const versions = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a)
    : [];
  const binDir = [
    ...versions.map(version => join(DEBIAN_VERSIONS, version, 'bin')),
    ...process.env.PATH.split(delimiter),
  ].find(folder => existsSync(join(folder, 'initdb')));
  if (!binDir) {
    throw new Error('Install PostgreSQL 15 or later and put initdb on PATH.');
  }
  return binDir;
};

/** PostgreSQL refuses to run as root, which therefore runs it as `postgres`. */
const findAccount = () => {
  if (process.getuid?.() !== 0) return null;
  const id = flag => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
};

const findFreePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

const toConfiguration = settings =>
  Object.entries(settings)
    .map(([name, value]) => `${name} = '${value}'\n`)
    .join('');

/**
 * Starts a PostgreSQL cluster in a temporary folder, on a free loopback port.
 * `settings` are lines of postgresql.conf, and `url` signs in as the superuser.
 *
 * `stop` and `restart` keep the data and the port, and take pg_ctl's shutdown
 * mode ('immediate' acts as a crash). `restart` also starts a stopped cluster.
 * `remove` stops it and deletes the folder. `handOver` lets it own another folder.
 */
export const startPostgres = async ({ settings = {} } = {}) => {
  const binDir = findBinDir();
  const account = findAccount();
  const folder = await mkdtemp(join(tmpdir(), 'wasteops-postgres-'));
  const data = join(folder, 'data');
  const log = join(folder, 'log');
  const passwordFile = join(folder, 'password');
  const password = randomBytes(16).toString('hex');

  const run = (program, ...args) =>
    promisify(execFile)(join(binDir, program), ['--pgdata', data, ...args], {
      cwd: folder,
      ...account,
    });
  const handOver = path => account && chown(path, account.uid, account.gid);

  const stop = async (mode = 'fast') => {
    if (existsSync(join(data, 'postmaster.pid'))) {
      await run('pg_ctl', '--wait', '--mode', mode, 'stop');
    }
  };
  const restart = async mode => {
    await stop(mode);
    await run('pg_ctl', '--wait', '--log', log, 'start').catch(async cause => {
      const output = await readFile(log, 'utf8');
      throw new Error(`PostgreSQL did not start:\n${output}`, { cause });
    });
  };
  const remove = async () => {
    await stop('immediate');
    await rm(folder, { recursive: true, force: true });
  };

  try {
    await writeFile(passwordFile, password);
    await handOver(folder);
    await run(
      'initdb',
      '--username=postgres',
      `--pwfile=${passwordFile}`,
      '--auth=scram-sha-256',
      '--encoding=UTF8',
      `--locale=${process.platform === 'linux' ? 'C.UTF-8' : 'en_US.UTF-8'}`,
      '--no-sync',
    );
    const port = await findFreePort();
    await appendFile(
      join(data, 'postgresql.conf'),
      toConfiguration({
        ...settings,
        port,
        listen_addresses: '127.0.0.1',
        unix_socket_directories: '',
      }),
    );
    await restart();
    const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
    return { url, binDir, handOver, stop, restart, remove };
  } catch (error) {
    await remove();
    throw error;
  }
};
