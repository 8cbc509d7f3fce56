// Runs a command with TEST_DATABASE_URL set to a PostgreSQL cluster that lives
// only as long as the command.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './throwawayPostgres.js';

const [command, ...args] = process.argv.slice(2);
if (!command) {
  console.error('Usage: node scripts/withPostgres.js COMMAND [ARGUMENT...]');
  process.exit(2);
}

// A signal ends the command and not this process, which has yet to clean up.
const interruption = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => interruption.abort());
}

const postgres = await startPostgres({ settings: { max_connections: 300 } });
try {
  const child = spawn(command, args, {
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
    signal: interruption.signal,
    stdio: 'inherit',
  });
  const [status] = await once(child, 'exit');
  process.exitCode = status ?? 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await postgres.remove();
}
