import { type CountLimit, describeProblem } from '@quorate/core';
import type { FastifyInstance } from 'fastify';
import { type AnySchema, ArraySchema, ObjectSchema, ValidationError } from 'yup';

import { createLimitError, Refusal } from '../errors';

const ID_FIELD = /^id$|Ids?$/;
const MAX_FIELD_ERRORS = 100;
/** Body arrays whose maximum length is a count limit, by field path. */
const ARRAY_LIMITS = new Map<string | undefined, CountLimit>([
  ['members', 'members'],
  ['commissions', 'commissions'],
  ['commissionIds', 'commissions'],
  ['occurrences', 'seriesDates'],
]);

/** A valid value as services take it: only the keys that its schema knows, and ids in lower case. */
function cleaned(schema: unknown, value: unknown, key = ''): unknown {
  if (typeof value === 'string') return ID_FIELD.test(key) ? value.toLowerCase() : value;
  if (schema instanceof ArraySchema && Array.isArray(value))
    return value.map((item) => cleaned(schema.innerType, item, key));
  if (!(schema instanceof ObjectSchema) || !value) return value;
  return Object.fromEntries(
    Object.entries(value)
      .filter(([name]) => Object.hasOwn(schema.fields, name))
      .map(([name, item]) => [name, cleaned(schema.fields[name], item, name)])
  );
}

/** An error with no field path is reported under `httpPart`, such as `body`. */
function convertValidationError(error: ValidationError, httpPart: string): Refusal {
  for (const { path, type } of error.inner) {
    const limit = ARRAY_LIMITS.get(path);
    if (limit && type === 'max') return createLimitError(limit);
  }
  const fields: Record<string, string> = {};
  for (const { path, message } of error.inner.slice(0, MAX_FIELD_ERRORS))
    fields[path || httpPart] ??= describeProblem(message);
  return new Refusal('invalid', { fields });
}

export function readInput(api: FastifyInstance): void {
  // Clients label an empty POST in many ways, so every body is read as JSON and none means `{}`.
  const parseJson = api.getDefaultJsonParser('remove', 'remove');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done)
  );

  api.setValidatorCompiler<AnySchema>(({ schema, httpPart = 'body' }) => (input: unknown) => {
    const value = input ?? {};
    try {
      schema.validateSync(value, { strict: true, abortEarly: false, disableStackTrace: true });
      return { value: cleaned(schema, value) };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      return { error: convertValidationError(error, httpPart) };
    }
  });
}
