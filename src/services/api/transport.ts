import { ERROR_STATUS, type ErrorBody } from '@quorate/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError } from './ApiError';
import type { Api, CallOutcome, Credentials } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

export type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface Call extends Pick<AxiosRequestConfig<unknown>, 'data' | 'params'> {
  /** Fills the route's `:id`. */
  id?: string;
  headers?: Record<string, string>;
}

export interface Transport extends Pick<Api, 'observe'> {
  request<T>(credentials: Credentials | null, route: Route, call?: Call): Promise<AxiosResponse<T>>;
}

/** An answer that is not Quorate's own, such as a proxy's error page, means that it was not reached. */
function toApiError(thrown: unknown): ApiError {
  const body = axios.isAxiosError<Partial<ErrorBody> | undefined>(thrown)
    ? thrown.response?.data?.error
    : null;
  if (!body || !(body.code in ERROR_STATUS)) return new ApiError('unreachable');
  const { code, message, ...details } = body;
  return new ApiError(code, details);
}

export function createTransport(serverUrl: string): Transport {
  const listeners = new Set<(outcome: CallOutcome) => void>();
  const tell = (outcome: CallOutcome): void => listeners.forEach((listener) => listener(outcome));
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: (status) => status < 300 || status === 304,
    // A Wi-Fi portal answers 200 with a page of its own, which must not pass for data.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  return {
    observe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async request<T>(
      credentials: Credentials | null,
      route: Route,
      { id = '', headers, ...call }: Call = {}
    ) {
      const [method, path = ''] = route.split(' ');
      const answer = await http
        .request<T>({
          ...call,
          method,
          url: path.replace(':id', encodeURIComponent(id)),
          headers: {
            ...headers,
            ...(credentials && { Authorization: `Bearer ${credentials.deviceToken}` }),
          },
        })
        .catch(toApiError);
      tell({ route, credentials, error: answer instanceof ApiError ? answer : null });
      if (answer instanceof ApiError) throw answer;
      return answer;
    },
  };
}
