import { createPasswordLink } from '../server/accounts/passwordLinks.js';
import { findAccount } from '../server/accounts/users.js';
import { publicUrlOf } from '../server/config.js';
import { StartupError } from '../server/StartupError.js';
import { withDatabase } from './withDatabase.js';

export default async (config, { email }) => {
  if (!email) throw new StartupError('Usage: wasteops user reset --email E');
  const url = await withDatabase(config, async db => {
    const account = await findAccount(db, email.trim().toLowerCase());
    if (!account) throw new StartupError(`No user has the address ${email}.`);
    return db.transaction({ orgId: account.orgId }, tx =>
      createPasswordLink(tx, publicUrlOf(config), account.id, 'reset'),
    );
  });
  console.log(`Choose a new password within an hour: ${url}`);
};
