import { type AnySchema, ValidationError } from 'yup';

/** What can be wrong with a field, in the English that the API answers in and the app translates. */
export const FIELD_PROBLEMS = {
  required: 'This is required.',
  wrongType: 'This is not the right kind of value.',
  tooShort: 'Use at least {{limit}} characters.',
  tooLong: 'Use at most {{limit}} characters.',
  badCharacter: 'This contains a character that cannot be saved.',
  tooFew: 'Choose at least {{limit}}.',
  tooMany: 'The limit is {{limit}}.',
  repeated: 'The same one appears twice.',
  notOneOf: 'Use one of: {{limit}}.',
  notAnId: 'This must be a UUID.',
  notAnInstant: 'This must be a real date and time, in ISO 8601 with an offset.',
  notADate: 'This must be a real date, as YYYY-MM-DD.',
  notAZone: 'This must be an IANA time zone, such as Europe/Paris.',
  outsideYears: 'Dates must be in the years {{limit}}.',
  endBeforeStart: 'The end must be after the start.',
  tooBrief: 'It must last at least {{limit}} minutes.',
  overHours: 'It can last at most {{limit}} hours.',
  overDays: 'It can last at most {{limit}} days.',
  unknownPosition: 'This points to no commission of the list.',
} as const;

export type FieldProblem = keyof typeof FIELD_PROBLEMS;

/** A schema's message: a string, as form libraries expect, that `readProblem` takes apart again. */
export function problem(key: FieldProblem, limit?: number | string): string {
  return limit === undefined ? key : `${key}|${limit}`;
}

export function readProblem(message: string): { key: FieldProblem; limit: string } | null {
  const [key = '', limit = ''] = message.split('|');
  return Object.hasOwn(FIELD_PROBLEMS, key) ? { key: key as FieldProblem, limit } : null;
}

/** A schema's message in English. It never repeats the value that was refused. */
export function describeProblem(message: string): string {
  const { key, limit } = readProblem(message) ?? { key: 'wrongType', limit: '' };
  return FIELD_PROBLEMS[key].replace('{{limit}}', limit);
}

/** Returns the first message that `schema` has for `value`, or null if `value` is valid. */
export function findProblem(schema: AnySchema, value: unknown): string | null {
  try {
    schema.validateSync(value);
    return null;
  } catch (error) {
    if (ValidationError.isError(error)) return error.message;
    throw error;
  }
}
