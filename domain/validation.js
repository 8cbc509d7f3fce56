const MESSAGE_KEY = /^[a-z]+(_[a-z]+)*$/;
const FORMAT_KEYS = {
  email: 'invalid_email',
  date: 'invalid_date',
  datetime: 'invalid_date',
  time: 'invalid_time',
};

const describeBound = ({ code, origin, minimum, maximum }) => {
  const small = code === 'too_small';
  const count = Number(small ? minimum : maximum);
  if (origin === 'string') {
    return small ? ['too_short', { count }] : ['too_long', { count }];
  }
  if (origin === 'array')
    return [small ? 'too_few' : 'too_many', { limit: count }];
  return [small ? 'too_small' : 'too_big', { limit: count }];
};

const isBlank = value =>
  value == null || (typeof value === 'string' && value.trim() === '');

const describeIssue = (issue, value) => {
  // A schema's own rules give a message key in place of zod's English.
  if (MESSAGE_KEY.test(issue.message)) return [issue.message, issue.params];
  if (isBlank(value)) return ['required'];
  if (issue.code === 'too_small' || issue.code === 'too_big')
    return describeBound(issue);
  if (issue.expected === 'int') return ['not_whole'];
  if (issue.expected === 'number') return ['not_number'];
  return [FORMAT_KEYS[issue.format] ?? 'invalid'];
};

/**
 * Checks input against a schema, for forms and the server alike. Gives `{data}`,
 * or `{problems}`: each field's first fault as `{key, params}` of `messages.field`.
 */
export const validate = (schema, input) => {
  const result = schema.safeParse(input);
  if (result.success) return { data: result.data };
  const problems = new Map();
  for (const issue of result.error.issues) {
    const field = String(issue.path[0] ?? 'body');
    if (problems.has(field)) continue;
    const value = issue.path.reduce((parent, step) => parent?.[step], input);
    const [key, params] = describeIssue(issue, value);
    problems.set(field, { key, params });
  }
  return { problems: Object.fromEntries(problems) };
};
