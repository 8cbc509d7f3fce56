import { setTimeout as pause } from 'node:timers/promises';
import { profileInput, userInput } from '../../domain/schemas/accounts.js';
import { password } from '../../domain/schemas/fields.js';
import { updateRow } from '../db/fragments.js';
import { parse, Problem } from '../http/Problem.js';
import { EVERYONE } from '../http/roles.js';
import { out } from '../http/wire.js';
import { resourceRoutes } from '../records/resourceRoutes.js';
import { createPasswordLink } from './passwordLinks.js';
import { hashPassword } from './secrets.js';
import { users } from './users.js';

// Well inside the app's 15 s, so that the link is shown whatever the mail server does.
const MAIL_WAIT_MS = 8000;

const mailInvitation = ({ mailer }, org, user) =>
  Boolean(mailer && user.inviteUrl) &&
  Promise.race([
    mailer.send('invite', user, {
      url: user.inviteUrl,
      organisation: org.name,
    }),
    pause(MAIL_WAIT_MS, false, { ref: false }),
  ]);

const createUser = async ({ body, org, transact, services }) => {
  const { password: chosen, ...values } = body;
  const passwordHash = chosen ? await hashPassword(chosen) : null;
  const user = await transact(async tx => {
    const created = await users.create(tx, { ...values, passwordHash });
    const inviteUrl = chosen
      ? null
      : await createPasswordLink(tx, services.publicUrl, created.id, 'invite');
    return { ...created, inviteUrl };
  });
  return {
    ...user,
    mailConfigured: Boolean(services.mailer),
    inviteMailed: await mailInvitation(services, org, user),
  };
};

const updateProfile = async ({ tx, body }) => {
  const current = await users.lock(tx, tx.user.id);
  await tx.run(
    updateRow(
      'users',
      current.id,
      parse(profileInput, { ...current, ...body }),
    ),
  );
  users.changed(tx, current.id);
  return users.read(tx, current.id);
};

export const userRoutes = [
  ...resourceRoutes(users, {
    create: {
      summary: 'Create a user, or invite one by leaving out the password',
      ownTransactions: true,
      body: userInput.extend({ password: password.nullish() }),
      response: users.record.extend({
        inviteUrl: out.text.nullable(),
        mailConfigured: out.flag,
        inviteMailed: out.flag.describe('The mail server took the link'),
      }),
      handler: createUser,
    },
    remove: {
      summary: 'Always refused: users are disabled, never deleted',
      handler: async ({ tx, params }) => {
        await users.read(tx, params.id);
        throw new Problem(409, 'user_not_deletable');
      },
    },
  }),
  {
    method: 'GET',
    url: '/me',
    summary: 'Read your profile',
    roles: EVERYONE,
    response: users.record,
    handler: ({ tx }) => users.read(tx, tx.user.id),
  },
  {
    method: 'PATCH',
    url: '/me',
    summary: 'Change your name, language or switches',
    roles: EVERYONE,
    patch: profileInput,
    response: users.record,
    handler: updateProfile,
  },
];
