import { array, boolean, type ISchema, number, object, type ObjectShape, string } from 'yup';

import { nameKey } from '../names';
import { lengthOf, tidyLine, tidyLines } from '../text';
import { problem } from './problems';

const REQUIRED = problem('required');
const WRONG_TYPE = problem('wrongType');
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
/**
 * Control characters and lone surrogates, which PostgreSQL cannot store, and runs of more than 30
 * combining marks, which no language uses and which take quadratic time to normalise.
 */
const UNSTORABLE = /[\p{Control}\p{Surrogate}]|\p{Mark}{31}/u;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** A string that `judge` finds no problem with. Nothing is coerced: 12 is not "12". */
function judged(judge: (value: string) => string | null) {
  return string()
    .strict()
    .typeError(WRONG_TYPE)
    .test((value, context) => {
      const message = typeof value === 'string' ? judge(value) : null;
      return message === null || context.createError({ message });
    });
}

/** As `judged`, for a string that must be there. */
export function needed(judge: (value: string) => string | null) {
  return judged((value) => (VISIBLE.test(value) ? judge(value) : REQUIRED))
    .defined(REQUIRED)
    .nonNullable(REQUIRED);
}

function judgeLength(tidied: string, min: number, max: number): string | null {
  const length = lengthOf(tidied);
  if (length > max) return problem('tooLong', max);
  return length < min ? problem('tooShort', min) : null;
}

function judgeLine(value: string, min: number, max: number): string | null {
  return UNSTORABLE.test(value) ? problem('badCharacter') : judgeLength(tidyLine(value), min, max);
}

export const line = (max: number, min = 1) => needed((value) => judgeLine(value, min, max));

/** A line that must also be told apart from others: hyphens alone make no name. */
export const name = (max: number) =>
  needed((value) => judgeLine(value, 1, max) ?? (nameKey(value) === '' ? REQUIRED : null));

export const optionalLine = (max: number) => judged((value) => judgeLine(value, 0, max)).nullable();

export const optionalLines = (max: number) =>
  judged((value) =>
    UNSTORABLE.test(value.replace(/[\r\n\t]/g, ' '))
      ? problem('badCharacter')
      : judgeLength(tidyLines(value), 0, max)
  ).nullable();

export const id = () => needed((value) => (UUID.test(value) ? null : problem('notAnId')));

export const flag = () => boolean().strict().typeError(WRONG_TYPE).required(REQUIRED);

export const wholeNumber = () =>
  number()
    .strict()
    .typeError(WRONG_TYPE)
    .required(REQUIRED)
    .integer(WRONG_TYPE)
    .min(0, WRONG_TYPE)
    .max(2 ** 31 - 1, WRONG_TYPE);

export const choice = <T extends string>(values: readonly T[]) =>
  string()
    .strict()
    .typeError(WRONG_TYPE)
    .required(REQUIRED)
    .oneOf(values, problem('notOneOf', values.join(', ')));

export const record = <S extends ObjectShape>(shape: S) =>
  object(shape).strict().typeError(WRONG_TYPE).required(REQUIRED);

/** A list whose length is checked before its items, since yup spends seconds on a huge one. */
export function list<T>(item: ISchema<T>, min: number, max: number) {
  const bounded = array()
    .strict()
    .typeError(WRONG_TYPE)
    .required(REQUIRED)
    .min(min, problem('tooFew', min))
    .max(max, problem('tooMany', max));
  return bounded
    .of(item)
    .when((_, schema, { value }: { value?: unknown }) =>
      Array.isArray(value) && value.length > max ? bounded : schema
    );
}

/** A test for `list`: no two items have one key. Malformed items are left to their own errors. */
export function createDistinctTest(keyOf: (item: Record<string, unknown>) => unknown) {
  return {
    name: 'distinct',
    message: problem('repeated'),
    test(items: readonly unknown[] | undefined): boolean {
      const keys = (items ?? [])
        .map((item) =>
          item && typeof item === 'object' ? keyOf(item as Record<string, unknown>) : item
        )
        .filter((key): key is string => typeof key === 'string' && key !== '')
        .filter((key) => !UNSTORABLE.test(key))
        .map((key) => tidyLine(key).toLowerCase());
      return new Set(keys).size === keys.length;
    },
  };
}

/** For a list of ids, or of things that have one. */
export const distinctIds = createDistinctTest((item) => item.id);
