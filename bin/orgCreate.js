import askPassword from '@inquirer/password';
import { organisationInput } from '../domain/schemas/accounts.js';
import { validate } from '../domain/validation.js';
import { createOrganisation } from '../server/accounts/organisations.js';
import { findAccount } from '../server/accounts/users.js';
import { StartupError } from '../server/StartupError.js';
import { translatorFor } from '../server/translate.js';
import { withDatabase } from './withDatabase.js';

const SOURCES = {
  organisationName: '--name',
  email: '--admin-email',
  name: '--admin-name',
  timeZone: '--time-zone',
  locale: '--locale',
  password: 'The password (WASTEOPS_ADMIN_PASSWORD)',
};

const readPassword = () =>
  process.env.WASTEOPS_ADMIN_PASSWORD ??
  (process.stdin.isTTY
    ? askPassword({ message: "The admin's password" })
    : undefined);

export default async (config, options) => {
  const { data, problems } = validate(organisationInput, {
    organisationName: options.name,
    email: options['admin-email'],
    name: options['admin-name'] ?? 'Admin',
    timeZone: options['time-zone'],
    locale: options.locale,
    password: await readPassword(),
  });
  if (problems) {
    const t = translatorFor('en');
    const lines = Object.entries(problems).map(
      ([field, { key, params }]) =>
        `${SOURCES[field]}: ${t(`field.${key}`, params)}`,
    );
    throw new StartupError(lines.join('\n'));
  }
  await withDatabase(config, async db => {
    if (await findAccount(db, data.email))
      throw new StartupError(`${data.email} already has an account.`);
    await createOrganisation(db, data);
  });
  console.log(`Created ${data.organisationName}. Sign in as ${data.email}.`);
};
