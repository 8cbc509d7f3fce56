#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { readConfig } from '../server/config.js';
import { StartupError } from '../server/StartupError.js';

const USAGE = `Usage: wasteops <command>

  serve                    Serve the API, the jobs and the browser app
  demo [--locale en|ar]    Serve a made-up contractor from a throwaway folder
  org create --name N --admin-email E [--time-zone Z] [--admin-name N] [--locale en|ar]
                           Add an organisation. The password comes from a prompt
                           or from WASTEOPS_ADMIN_PASSWORD
  user reset --email E     Print a password reset link
  backup FILE              Write all data, photos included, to FILE
  restore FILE             Load FILE into an empty database

Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL,
TLS_CERT, TLS_KEY, TRUST_PROXY, SMTP_URL, MAIL_FROM, MAP_TILE_URL, MAP_ATTRIBUTION, LOG_LEVEL.`;

const COMMANDS = {
  serve: { module: './serve.js' },
  demo: { module: './demo.js', options: ['locale'] },
  'org create': {
    module: './orgCreate.js',
    options: ['name', 'admin-email', 'admin-name', 'time-zone', 'locale'],
  },
  'user reset': { module: './userReset.js', options: ['email'] },
  backup: { module: './backup.js', takesFile: true },
  restore: { module: './restore.js', takesFile: true },
};

const run = async words => {
  if (words.includes('--help') || words.includes('-h'))
    return console.log(USAGE);
  const name = Object.keys(COMMANDS).find(each =>
    each.split(' ').every((word, index) => words[index] === word),
  );
  if (!name) throw new StartupError(USAGE);
  const { module, options = [], takesFile = false } = COMMANDS[name];
  const { values, positionals } = parseArgs({
    args: words.slice(name.split(' ').length),
    options: Object.fromEntries(
      options.map(option => [option, { type: 'string' }]),
    ),
    allowPositionals: takesFile,
  });
  if (takesFile && positionals.length !== 1)
    throw new StartupError(`Usage: wasteops ${name} FILE`);
  const { default: command } = await import(module);
  return command(readConfig(process.env), { ...values, file: positionals[0] });
};

run(process.argv.slice(2)).catch(error => {
  // A system or database error names its cause; any other is a fault worth its stack.
  const explained =
    error instanceof StartupError || error.code || error.cause?.code;
  console.error(explained ? error.message || error.cause.code : error);
  process.exit(1);
});
