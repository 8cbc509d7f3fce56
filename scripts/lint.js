// Runs ESLint and Prettier side by side, since each takes as long and uses one core.
import { spawn } from 'node:child_process';

for (const command of ['eslint .', 'prettier --check .']) {
  spawn(command, { shell: true, stdio: 'inherit' }).on('exit', status => {
    if (status !== 0) process.exitCode = 1;
  });
}
