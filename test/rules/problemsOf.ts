import { ValidationError } from 'yup';

/** What a schema finds wrong with a value, as "path message". */
export function problemsOf(schema, value) {
  try {
    schema.validateSync(value, { abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return [...new Set(error.inner.map(({ path, message }) => `${path} ${message}`))];
  }
}
