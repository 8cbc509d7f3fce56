import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { notFound } from './Problem.js';

const BUILD = fileURLToPath(new URL('../../dist/', import.meta.url));

export const serveBrowserApp = async app => {
  await app.register(staticFiles, {
    root: BUILD,
    serve: false,
    suppressWarning: true,
  });
  const hidden = { schema: { hide: true } };

  for (const url of ['/', '/app'])
    app.get(url, hidden, (_, reply) => reply.redirect('/app/'));

  app.get('/app/*', hidden, (request, reply) => {
    const path = request.params['*'];
    // Built assets have their hash in their name; any path with no extension is a screen.
    if (path.startsWith('assets/'))
      return reply.sendFile(path, { maxAge: '1y', immutable: true });
    return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html');
  });

  app.setNotFoundHandler(() => {
    throw notFound();
  });
};
