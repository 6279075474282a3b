import type { FailureCode } from '../api/ApiError';

export interface CrashReporter {
  reportCrash(error: unknown): void;
  /** `route` is a pattern such as `PUT /meetings/:id`, so it holds no id or code. */
  reportFailedCall(route: string, code: FailureCode): void;
}
