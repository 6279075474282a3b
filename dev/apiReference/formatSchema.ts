import { findProblem, readProblem } from '@quorate/core';
import { type AnySchema, ArraySchema, object, ObjectSchema } from 'yup';

/** Schemas that the reference names instead of expanding. */
export type TypeNames = ReadonlyMap<unknown, string>;

/** One valid value for each string format. */
const FORMAT_SAMPLES = {
  uuid: '00000000-0000-4000-8000-000000000000',
  instant: '2027-03-02T17:00:00.000Z',
  date: '2027-03-02',
  timeZone: 'Europe/Paris',
};

/** Returns the validation message for `value`, or null if `schema` accepts it. */
function validateValue(schema: AnySchema, value: string): string | null {
  // Some field tests read sibling fields, so the value needs a parent object.
  return findProblem(object({ value: schema }).strict(), { value });
}

/** String constraints are custom tests, which yup cannot describe, so samples detect them. */
function formatString(schema: AnySchema): string {
  const { oneOf } = schema.describe();
  if (oneOf.length > 0) return oneOf.map((value) => `'${value}'`).join(' | ');
  const message = validateValue(schema, 'a'.repeat(10_000));
  if (message === null) return 'string';
  const problem = readProblem(message);
  if (problem?.key === 'tooLong') return `string(${problem.limit})`;
  const format = Object.entries(FORMAT_SAMPLES).find(
    ([, sample]) => !validateValue(schema, sample)
  );
  if (!format) throw new Error(`FORMAT_SAMPLES has no value that passes the test "${message}".`);
  return format[0];
}

export function formatFields(schema: AnySchema, typeNames: TypeNames): string {
  const fields = Object.entries((schema as ObjectSchema<object>).fields) as [string, AnySchema][];
  const members = fields.map(([name, field]) => {
    const { optional, nullable } = field.describe();
    return `${name}${optional ? '?' : ''}: ${formatSchema(field, typeNames)}${nullable ? ' | null' : ''}`;
  });
  return `{ ${members.join(', ')} }`;
}

/** Formats `schema` in a TypeScript-like notation. */
export function formatSchema(schema: AnySchema, typeNames: TypeNames): string {
  const typeName = typeNames.get(schema);
  if (typeName) return typeName;
  if (schema.type === 'string') return formatString(schema);
  if (schema instanceof ObjectSchema) return formatFields(schema, typeNames);
  if (schema instanceof ArraySchema)
    return `${formatSchema(schema.innerType as AnySchema, typeNames)}[]`;
  return schema.type;
}
