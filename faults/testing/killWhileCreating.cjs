// Preloaded into a server, this kills it at the worst moment of its first start: a
// new database has its PG_VERSION, and so looks whole, but has no settings file yet.
const fs = require('node:fs');

const { openSync } = fs;
fs.openSync = (path, ...rest) => {
  if (String(path).endsWith('postgresql.conf'))
    process.kill(process.pid, 'SIGKILL');
  return openSync(path, ...rest);
};
