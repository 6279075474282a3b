import { LIMITS, readProblem } from '@quorate/core';

import { ApiError } from '@/services/api/ApiError';

import { i18n } from './i18n';

/** A schema's message in the reader's language. Any other text is taken to be translated already. */
export function explainProblem(message: string): string {
  const found = readProblem(message);
  return found ? i18n.t(`common.problems.${found.key}`, { limit: found.limit }) : message;
}

/** What to tell the user about a failed call. */
export function explainError(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('common.errors.internal');
  const { limit } = error.details;
  return limit
    ? i18n.t(`common.limits.${limit}`, { limit: LIMITS[limit] })
    : i18n.t(`common.errors.${error.code}`);
}
