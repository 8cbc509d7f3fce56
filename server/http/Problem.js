import { validate } from '../../domain/validation.js';

/**
 * A refusal. `code` is a key of `messages.error`, unless `wording` names another;
 * `fields` maps each field at fault to `{key, params}` of `messages.field`.
 */
export class Problem extends Error {
  constructor(status, code, { wording = code, params, fields } = {}) {
    super(code);
    Object.assign(this, { status, code, wording, params, fields });
  }

  /** The API's error body, in the language of `t`. */
  describe(t) {
    const fields =
      this.fields &&
      Object.fromEntries(
        Object.entries(this.fields).map(([field, { key, params }]) => [
          field,
          t(`field.${key}`, params),
        ]),
      );
    return {
      code: this.code,
      message: t(`error.${this.wording}`, this.params),
      fields,
    };
  }
}

export const notFound = () => new Problem(404, 'not_found');

export const forbidden = () => new Problem(403, 'forbidden');

export const invalidField = (field, key, params) =>
  new Problem(422, 'invalid', { fields: { [field]: { key, params } } });

/** The schema's output, or else a 422 that names every field at fault. */
export const parse = (schema, input) => {
  const { data, problems } = validate(schema, input);
  if (problems) throw new Problem(422, 'invalid', { fields: problems });
  return data;
};
