import zones from '../api/zones';
import { useConnection } from '../connection';
import { readTokens, saveTokens } from '../device/keychain';
import storage from '../device/storage';
import { send } from '../http/send';
import {
  anonymous,
  eventually,
  faults,
  launchServices,
  network,
  newOrganisation,
  phone,
  preparePhone,
  serverUrl,
} from '../testing';
import {
  changeLocale,
  changePreferences,
  changeServerUrl,
  signIn,
  signOut,
} from '.';

const REFRESH = /POST \/auth\/refresh/;
const cacheKeys = () =>
  [...phone.storage.keys()].filter(key => key.startsWith('cache:'));

const prepareExpiredToken = async as => {
  await preparePhone({ as });
  await saveTokens({ ...(await readTokens()), accessToken: 'expired' });
};

const fiveCalls = ({ dispatch }) =>
  Promise.all(Array.from({ length: 5 }, () => dispatch(send({ url: '/me' }))));

let org;
beforeAll(async () => {
  org = await newOrganisation();
});

test('signing in keeps the tokens in the keychain and nowhere else', async () => {
  const app = await launchServices();
  await expect(
    app.dispatch(signIn({ ...org.worker, password: 'wrong' })),
  ).rejects.toEqual({
    status: 401,
    code: 'invalid_credentials',
    message: 'Incorrect e-mail or password',
    fields: {},
  });

  await app.dispatch(signIn(org.worker));
  expect(app.session()).toMatchObject({
    status: 'signedIn',
    user: { id: org.worker.user.id },
    settings: { timeZone: 'Asia/Riyadh' },
  });
  await app.quit();
  const elsewhere = JSON.stringify([app.store.getState(), [...phone.storage]]);
  const { accessToken, refreshToken } = await readTokens();
  expect(elsewhere).not.toContain(accessToken);
  expect(elsewhere).not.toContain(refreshToken);
});

test('five calls at once with an expired token share one refresh', async () => {
  await prepareExpiredToken(org.worker);
  const app = await launchServices();
  expect(await fiveCalls(app)).toEqual(Array(5).fill(org.worker.user));
  expect(network.count(REFRESH)).toBe(1);
});

test('they all succeed when the reply to the refresh is lost', async () => {
  await prepareExpiredToken(org.worker);
  network.intercept(REFRESH, faults.loseReply);
  const app = await launchServices();
  expect(await fiveCalls(app)).toEqual(Array(5).fill(org.worker.user));
  expect(network.count(REFRESH)).toBe(2);
  expect(app.session().status).toBe('signedIn');
});

test.each([
  ['no answer', faults.dropRequest],
  ['a server error', faults.serverError],
  ['a Wi-Fi portal', faults.portal],
  ['a proxy that refuses', () => new Response('Forbidden', { status: 403 })],
])('a refresh that meets %s signs nobody out', async (_, fault) => {
  await prepareExpiredToken(org.worker);
  const mend = network.intercept(REFRESH, fault, { times: Infinity });
  const app = await launchServices();
  await expect(fiveCalls(app)).rejects.toHaveProperty('message');
  expect(app.session().status).toBe('signedIn');
  mend();
  await eventually(async () => expect(await fiveCalls(app)).toHaveLength(5));
});

test('a refused refresh signs out', async () => {
  await prepareExpiredToken(org.worker);
  await anonymous.post('/auth/logout', await readTokens());
  const app = await launchServices();
  await eventually(() => expect(app.session().status).toBe('signedOut'));
  expect(phone.keychain.size).toBe(0);
});

test('a user who is disabled is signed out and told why', async () => {
  const worker = await org.add.user('worker');
  const app = await launchServices({ as: worker });
  await org.admin.patch(`/users/${worker.user.id}`, { active: false });
  await expect(app.dispatch(send({ url: '/me' }))).rejects.toBeDefined();
  expect(app.session()).toMatchObject({
    status: 'signedOut',
    endedBy: 'account_disabled',
  });
});

test('signing out clears the cache and the tokens, and leaves unsent work', async () => {
  const zone = await org.add.zone();
  const app = await launchServices({ as: org.operator });
  const list = app.watch(() => zones.useAll());
  await eventually(() =>
    expect([...phone.storage.values()].join()).toContain(zone.name),
  );
  await storage.setItem('outbox:someone', '[1]');
  const { refreshToken } = await readTokens();

  list.unmount();
  await app.dispatch(signOut());
  await app.quit();
  expect(JSON.stringify(app.store.getState())).not.toContain(zone.name);
  expect(cacheKeys()).toEqual([]);
  expect(phone.keychain.size).toBe(0);
  expect(await storage.getItem('outbox:someone')).toBe('[1]');
  expect(
    (await anonymous.request('POST', '/auth/refresh', { refreshToken })).status,
  ).toBe(401);
  expect((await launchServices()).session().status).toBe('signedOut');
});

test("one user's late reply does not reach the next user", async () => {
  const app = await launchServices({ as: org.admin });
  const held = network.holdReply(/GET \/users/);
  const call = app.dispatch(send({ url: '/users' }));
  await held.answered;
  await app.dispatch(signOut());
  await app.dispatch(signIn(org.worker));
  held.release();
  await expect(call).rejects.toMatchObject({ code: 'unauthorized' });
  expect(app.session().user.id).toBe(org.worker.user.id);
});

test('a language and switches chosen offline hold over a restart and then reach the account', async () => {
  const worker = await org.add.user('worker');
  network.goOffline();
  const first = await launchServices({ as: worker });
  const switches = { shareLocation: false, mutedKinds: ['task_assigned'] };
  await first.dispatch(changeLocale('ar'));
  await first.dispatch(changePreferences(switches));
  await first.quit();

  const app = await launchServices();
  expect(app.session()).toMatchObject({
    status: 'signedIn',
    locale: 'ar',
    user: switches,
  });
  network.goOnline();
  await eventually(() => expect(app.session().unsent).toEqual({}));
  expect(await worker.get('/me')).toMatchObject({ locale: 'ar', ...switches });
});

test('a switch that the server failed to store is sent again', async () => {
  const worker = await org.add.user('worker');
  const app = await launchServices({ as: worker });
  await eventually(() => expect(network.count(/wait=12/)).toBe(1));
  network.intercept(/PATCH \/me/, faults.serverError);
  await app.dispatch(changePreferences({ pushEnabled: false }));
  expect((await worker.get('/me')).pushEnabled).toBe(true);
  await org.add.task({ assigneeUserId: worker.user.id });
  await eventually(async () =>
    expect((await worker.get('/me')).pushEnabled).toBe(false),
  );
});

test('a portal and a silent server both count as offline', async () => {
  const app = await launchServices({ as: org.worker });
  const connection = app.watch(useConnection).result;
  await eventually(() => expect(network.count(/wait=12/)).toBe(1));

  network.intercept(/GET \/tasks/, faults.portal);
  await expect(app.dispatch(send({ url: '/tasks' }))).rejects.toMatchObject({
    status: 0,
    code: 'network',
  });
  await eventually(() => expect(connection.current.online).toBe(false));
  connection.current.retry();
  await eventually(() => expect(connection.current.online).toBe(true));

  const { cursor } = await org.worker.get('/changes');
  const slow = {
    url: '/changes',
    params: { since: cursor, wait: 12 },
    timeout: 1,
  };
  await expect(app.dispatch(send(slow))).rejects.toMatchObject({
    status: 0,
    code: 'timeout',
  });
});

test('a network that returns during a failing request is tried at once', async () => {
  network.intercept(/GET \/changes/, () => {
    phone.reportConnected(false);
    phone.reportConnected(true);
    return faults.dropRequest();
  });
  await launchServices({ as: org.worker });
  await new Promise(resolve => setTimeout(resolve));
  expect(network.count(/GET \/changes$/)).toBe(2);
});

test("a server's address is checked before it is kept", async () => {
  const app = await launchServices();
  const refusal = typed =>
    app.dispatch(changeServerUrl(typed)).catch(error => error.code);
  expect(await refusal('not an address')).toBe('invalid_server_url');
  expect(await refusal(`${serverUrl}/elsewhere`)).toBe('no_server');
  expect(await refusal(` ${serverUrl}/app/tasks `)).toBe(serverUrl);

  global.__DEV__ = false;
  const inRelease = refusal(serverUrl);
  global.__DEV__ = true;
  expect(await inRelease).toBe('https_required');
});
