import { apiClient } from '../../server/testing/client';
import { fixturesFor } from '../../server/testing/fixtures';
import { DIRECT, serverUrl } from './network';

const url = DIRECT + serverUrl;
const control = apiClient(DIRECT + process.env.TEST_CONTROL_URL);

export const anonymous = apiClient(url);

const clientOf = account => ({ ...account, ...apiClient(url, account.token) });

/**
 * An empty organisation on the real server: `{id, admin, operator, worker, add, sql}`.
 * The roles are API clients that are online whatever the phone's network does, `add`
 * makes records through the API, and `sql` runs one statement inside the organisation.
 */
export const newOrganisation = async (fields = {}) => {
  const made = await control.post('/organisation', fields);
  const admin = clientOf(made.admin);
  return {
    id: made.id,
    admin,
    operator: clientOf(made.operator),
    worker: clientOf(made.worker),
    add: fixturesFor(url, admin),
    sql: statement => control.post('/sql', { orgId: made.id, statement }),
  };
};

/** Backs up the server. Gives a function that restores it on a new one, and gives its address. */
export const backUpServer = async () => {
  const backup = await control.post('/back-up', {});
  return async () => (await control.post('/restore', backup)).url;
};
