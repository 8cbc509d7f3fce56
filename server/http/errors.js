import { DatabaseUnavailable } from '../db/database.js';
import { camelCase } from '../db/names.js';
import { requestedLocale, translatorFor } from '../translate.js';
import { invalidField, Problem } from './Problem.js';

const CODE_BY_STATUS = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

// PostgreSQL names a constraint <table>_org_id_<column>_key, or _fkey.
const fieldOf = ({ table, constraint }) =>
  camelCase(
    constraint.slice(table.length + 1).replace(/^org_id_|_?[fp]?key$/g, ''),
  ) || 'id';

const fromDatabase = error => {
  if (error.code === '23505') {
    return new Problem(409, 'duplicate', {
      fields: { [fieldOf(error)]: { key: 'taken' } },
    });
  }
  if (error.code === '23503') {
    return error.message.startsWith('update or delete')
      ? new Problem(409, 'in_use')
      : invalidField(fieldOf(error), 'unknown_record');
  }
  if (error.code === '53100') return new Problem(507, 'storage_full');
  if (error.code === '40P01') return new Problem(503, 'busy');
  // Class 22 is a value that no column can hold, such as text with a NUL in it, and 23514 a failed check.
  return /^(22|23514)/.test(error.code) ? new Problem(422, 'invalid') : null;
};

/** The refusal that any thrown error stands for. */
const toProblem = error => {
  if (error instanceof Problem) return error;
  if (error instanceof DatabaseUnavailable)
    return new Problem(503, 'unavailable');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Problem(
      error.statusCode,
      CODE_BY_STATUS[error.statusCode] ?? 'malformed',
    );
  }
  return (
    (error.severity && fromDatabase(error)) || new Problem(500, 'internal')
  );
};

export const sendError = (error, request, reply) => {
  const problem = toProblem(error);
  // Polls whose phones have gone may outlast the database at a shutdown.
  const abandoned = error instanceof DatabaseUnavailable && reply.raw.destroyed;
  // Only the stack: a database error's other fields can quote the row.
  if (problem.status >= 500 && !abandoned)
    request.log.error({ route: request.routeOptions.url }, error.stack);
  const t = translatorFor(requestedLocale(request) ?? request.userLocale);
  return reply
    .code(problem.status)
    .type('application/json')
    .send(problem.describe(t));
};
