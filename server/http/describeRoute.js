import * as z from 'zod';
import { PUBLIC } from './roles.js';

const jsonSchema = (schema, io) =>
  z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });

const errorReply = jsonSchema(
  z
    .object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    })
    .describe('A refusal'),
  'output',
);

const partial = ({ properties }) => ({
  type: 'object',
  properties: Object.fromEntries(
    Object.entries(properties).map(([name, property]) => [
      name,
      { ...property, default: undefined },
    ]),
  ),
});

const bodySchema = ({ body, patch }) => {
  if (patch) return partial(jsonSchema(patch, 'input'));
  return body && jsonSchema(body, 'input');
};

/** Fastify's schema of a route: it makes the OpenAPI entry and filters the reply. */
export const describeRoute = (route, params) => {
  const {
    summary,
    description,
    tag,
    roles,
    query,
    response,
    consumes,
    status = 200,
  } = route;
  const success = response
    ? { description: 'Success', ...jsonSchema(response, 'output') }
    : { description: 'Success' };
  const schema = {
    summary,
    description,
    consumes,
    tags: [tag ?? route.url.split('/')[1]],
    'x-roles': roles,
    security: roles === PUBLIC ? [] : [{ bearer: [] }],
    params: params && jsonSchema(params, 'input'),
    querystring: query && jsonSchema(query, 'input'),
    body: bodySchema(route),
    response: {
      ...Object.fromEntries([status].flat().map(code => [code, success])),
      '4xx': errorReply,
    },
  };
  return Object.fromEntries(
    Object.entries(schema).filter(([, value]) => value !== undefined),
  );
};
