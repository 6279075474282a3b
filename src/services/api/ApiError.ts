import type { ErrorCode, ErrorDetails } from '@quorate/core';

/** The server's own codes, and `unreachable` when it gave no answer within ten seconds. */
export type FailureCode = ErrorCode | 'unreachable';

/** Its message is only its code, so that it carries no name into a crash report. */
export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: ErrorDetails = {}
  ) {
    super(code);
    this.name = 'ApiError';
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
