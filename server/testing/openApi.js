/** Every operation of a server's OpenAPI document, those that delete last. */
export const operationsOf = async client => {
  const { paths } = await client.get('/docs/json');
  return Object.entries(paths)
    .flatMap(([path, byMethod]) =>
      Object.entries(byMethod).map(([method, operation]) => ({
        name: `${method.toUpperCase()} ${path}`,
        method: method.toUpperCase(),
        path,
        roles: operation['x-roles'],
        query: (operation.parameters ?? []).filter(each => each.in === 'query'),
        pathValues: (operation.parameters ?? []).filter(
          each => each.in === 'path',
        ),
        body: operation.requestBody?.content['application/json']?.schema,
      })),
    )
    .sort((a, b) => (a.method === 'DELETE') - (b.method === 'DELETE'));
};

const TEXT_BY_FORMAT = {
  date: '2027-03-01',
  'date-time': '2027-03-01T06:00:00Z',
  email: 'sample@example.com',
};

/** A value that a JSON schema accepts; `idFor(name)` supplies each id. */
export const sampleOf = (schema, idFor, name = '') => {
  if (schema.anyOf) return sampleOf(schema.anyOf[0], idFor, name);
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'array')
    return [sampleOf(schema.items ?? {}, idFor, name.replace(/s$/, ''))];
  if (schema.type === 'object') {
    return Object.fromEntries(
      (schema.required ?? []).map(field => [
        field,
        sampleOf(schema.properties[field], idFor, field),
      ]),
    );
  }
  if (schema.type === 'boolean') return true;
  if (schema.type !== 'string') return Math.min(24, schema.maximum ?? 24);
  if (schema.format === 'uuid') return idFor(name);
  return (
    TEXT_BY_FORMAT[schema.format] ??
    (name.startsWith('window') ? '06:00' : 'sample text')
  );
};

export const requiredQuery = (operation, idFor) =>
  Object.fromEntries(
    operation.query
      .filter(each => each.required)
      .map(each => [each.name, sampleOf(each.schema, idFor, each.name)]),
  );

/** An operation's address, with `id` for its own record. */
export const addressOf = (
  operation,
  id,
  idFor,
  query = requiredQuery(operation, idFor),
) => {
  const path = operation.path.replace(/\{(\w+)\}/g, (_, name) =>
    name === 'id'
      ? id
      : sampleOf(
          operation.pathValues.find(each => each.name === name).schema,
          idFor,
          name,
        ),
  );
  return `${path}?${new URLSearchParams(query)}`;
};
