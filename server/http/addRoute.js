import * as z from 'zod';
import { id } from '../../domain/schemas/fields.js';
import { shareTransaction } from '../db/shareTransaction.js';
import { requestedLocale } from '../translate.js';
import { readCaller, refusalOf, unauthorized } from './callers.js';
import { describeRoute } from './describeRoute.js';
import { notFound, parse } from './Problem.js';
import { PUBLIC } from './roles.js';

// While one group waits for its commit, the next ones are already being written.
const LANES = 3;
const anyObject = z.looseObject({});

export const bearerToken = request =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

const idParams = url => {
  const names = [...url.matchAll(/:(\w+)/g)].map(match => match[1]);
  return names.length > 0
    ? z.object(Object.fromEntries(names.map(name => [name, id])))
    : undefined;
};

// `?status=` means no filter.
const withoutBlanks = query =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/**
 * Adds a route described by:
 * - `method`, `url`, `summary`, and `status` (200; of several, the first is the default);
 * - `roles`: who may call it, or PUBLIC;
 * - zod schemas `params` (ids by default), `query`, `response`, and `body` or
 *   `patch` (any of its fields; the handler checks them merged with the record);
 * - `handler({tx, params, query, body, request, reply, services})`, run as one transaction.
 *   With `ownTransactions` it gets `{transact, scope, user, org, t}` in place of `tx`, so
 *   that it can hash, wait or stream between them; a device gets only the first two.
 *   So does a route that `admitsItself`, which must check its caller in every read;
 * - or `handleMany(tx, calls)`, which gives a result or an Error for each: calls of one
 *   sign-in that arrive together share a transaction;
 * - `identifyDevice(request, services)`: gives `{orgId, …}` for a device's key, which
 *   the handler gets as `device`, or nothing for a user's token;
 * - `bodyLimit`, and `consumes`: the content types of a file, which comes as `request.body`;
 * - `prepare(fastify)`: registers plugins, such as a body parser, for this route alone.
 */
export const addRoute = (app, services, route) => {
  const { method, url, roles, handler } = route;
  if (!roles) throw new Error(`${method} ${url} must say who may call it`);
  const paramsSchema = route.params ?? idParams(url);
  const bodySchema = route.patch ? anyObject : route.body;
  const [status] = [route.status ?? 200].flat();

  // Runs before the body is read, so a stranger's upload costs nothing.
  const identify = async request => {
    request.device = await route.identifyDevice?.(request, services);
    if (request.device) return;
    try {
      request.claims = app.jwt.verify(bearerToken(request));
    } catch {
      throw unauthorized();
    }
  };

  const admit = ({ user }, request) => {
    if (request.device) return;
    request.userLocale = user?.locale;
    const refusal = refusalOf(user, roles);
    if (refusal) throw refusal;
  };

  const callFor = (request, reply) => {
    const params = paramsSchema?.safeParse(request.params);
    if (params?.error) throw notFound();
    return {
      request,
      reply,
      services,
      device: request.device,
      params: params?.data,
      query: route.query && parse(route.query, withoutBlanks(request.query)),
      body: bodySchema && parse(bodySchema, request.body ?? {}),
    };
  };

  const serveTogether = shareTransaction(
    async (tx, arrivals) => {
      const calls = arrivals.map(({ request, reply }) => {
        try {
          admit(tx, request);
          return callFor(request, reply);
        } catch (refusal) {
          return refusal;
        }
      });
      const admitted = calls.filter(call => !(call instanceof Error));
      const results =
        admitted.length > 0 ? await route.handleMany(tx, admitted) : [];
      return calls.map(call =>
        call instanceof Error ? call : results.shift(),
      );
    },
    { lanes: LANES },
  );

  const serve = async (request, reply) => {
    reply.code(status);
    if (roles === PUBLIC) return handler(callFor(request, reply));
    const scope = {
      orgId: request.device?.orgId ?? request.claims.org,
      sessionId: request.claims?.sid,
      locale: requestedLocale(request),
      readOnly: method === 'GET',
    };
    if (route.handleMany)
      return serveTogether(services.db, scope, { request, reply });
    const transact = work =>
      services.db.transaction(scope, tx => {
        admit(tx, request);
        return work(tx);
      });
    if (!route.ownTransactions)
      return transact(tx => handler({ ...callFor(request, reply), tx }));
    if (route.admitsItself)
      return handler({ ...callFor(request, reply), scope, transact });
    const caller = request.device ? {} : await readCaller(services.db, scope);
    admit(caller, request);
    return handler({ ...callFor(request, reply), ...caller, scope, transact });
  };

  app.register(async scoped => {
    if (route.consumes) {
      scoped.removeAllContentTypeParsers();
      scoped.addContentTypeParser('*', { parseAs: 'buffer' }, (_, file, done) =>
        done(null, file),
      );
    }
    await route.prepare?.(scoped);
    scoped.route({
      method,
      url,
      bodyLimit: route.bodyLimit,
      schema: describeRoute(route, paramsSchema),
      onRequest: roles === PUBLIC ? [] : identify,
      handler: async (request, reply) =>
        (await serve(request, reply)) ?? reply.send(),
    });
  });
};
