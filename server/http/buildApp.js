import { readFileSync } from 'node:fs';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import Fastify from 'fastify';
import { addRoute } from './addRoute.js';
import { serveBrowserApp } from './browserApp.js';
import { COMPRESSION } from './compression.js';
import { sendError } from './errors.js';
import { API_HEADERS, pageProtection } from './securityHeaders.js';

const { version } = JSON.parse(
  readFileSync(new URL('../../package.json', import.meta.url)),
);

const acceptEmptyJson = app => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
};

export const buildApp = async ({ services, routes, signingKey }) => {
  const { config } = services;
  const app = Fastify({
    https: config.tls && {
      cert: readFileSync(config.tls.cert),
      key: readFileSync(config.tls.key),
    },
    trustProxy: config.trustProxy,
    bodyLimit: 1024 * 1024,
    requestTimeout: 5 * 60_000,
    frameworkErrors: sendError,
    logger: {
      level: config.logLevel,
      // A query string can hold an ingest key.
      serializers: {
        req: ({ method, url, ip }) => ({ method, path: url.split('?')[0], ip }),
      },
    },
  });
  for (const property of ['claims', 'device', 'userLocale'])
    app.decorateRequest(property, null);
  // Routes check input themselves, after the caller's role.
  app.setValidatorCompiler(() => () => true);
  app.setErrorHandler(sendError);
  acceptEmptyJson(app);

  await app.register(compress, COMPRESSION);
  await app.register(cookie, { hook: false });
  await app.register(jwt, {
    secret: signingKey,
    sign: { expiresIn: '15m' },
    verify: { algorithms: ['HS256'], cache: 10_000 },
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Waste Ops API', version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
  });
  app.register(async pages => {
    await pages.register(helmet, pageProtection(config));
    await pages.register(swaggerUi, { routePrefix: '/docs' });
    await serveBrowserApp(pages);
  });
  app.register(async api => {
    api.addHook('onRequest', (_, reply, done) => {
      reply.headers(API_HEADERS);
      done();
    });
    for (const route of routes) addRoute(api, services, route);
  });
  return app;
};
