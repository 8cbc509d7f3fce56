import { pageOf } from '../http/wire.js';

/**
 * The five routes of a resource. Each key of `changes` (`list`, `read`, `create`,
 * `update`, `remove`) is merged into that route, or drops it when false.
 */
export const resourceRoutes = (resource, changes = {}) => {
  const { path, input, record, readers, writers } = resource;
  const one = `${path}/:id`;
  const noun = resource.type.replaceAll('_', ' ');
  const routes = {
    list: {
      method: 'GET',
      url: path,
      summary: `List ${path.slice(1).replaceAll('-', ' ')}`,
      roles: readers,
      query: resource.listQuery,
      response: pageOf(record),
      handler: ({ tx, query }) => resource.list(tx, query),
    },
    read: {
      method: 'GET',
      url: one,
      summary: `Read one ${noun}`,
      roles: readers,
      response: record,
      handler: ({ tx, params }) => resource.read(tx, params.id),
    },
    create: {
      method: 'POST',
      url: path,
      summary: `Create one ${noun}`,
      roles: writers,
      status: 201,
      body: input,
      response: record,
      handler: ({ tx, body }) => resource.create(tx, body),
    },
    update: {
      method: 'PATCH',
      url: one,
      summary: `Change one ${noun}`,
      roles: writers,
      patch: input,
      response: record,
      handler: ({ tx, params, body }) => resource.update(tx, params.id, body),
    },
    remove: {
      method: 'DELETE',
      url: one,
      summary: `Delete one ${noun}`,
      roles: writers,
      status: 204,
      handler: ({ tx, params }) => resource.remove(tx, params.id),
    },
  };
  return Object.entries(routes)
    .filter(([name]) => changes[name] !== false)
    .map(([name, route]) => ({ ...route, ...changes[name] }));
};
