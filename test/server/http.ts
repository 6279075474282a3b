import { type IncomingHttpHeaders, type IncomingMessage, request } from 'node:http';
import { text } from 'node:stream/consumers';

import type { ErrorBody } from '@quorate/core';

export interface Answer<T = unknown> {
  status: number;
  headers: IncomingHttpHeaders;
  /** Parsed when it is JSON. */
  body: T;
  error?: ErrorBody['error'];
}

export interface Endpoint {
  url: string;
  token?: string;
  headers?: Record<string, string>;
  /** Sees every answer, and may throw. */
  inspect?: (method: string, path: string, answer: Answer) => void;
}

/** One request, through node:http because jest-expo replaces `fetch`. A string is sent as it is. */
export async function send<T = unknown>(
  endpoint: Endpoint,
  method: string,
  path: string,
  body?: unknown
): Promise<Answer<T>> {
  const payload = body === undefined || typeof body === 'string' ? body : JSON.stringify(body);
  const headers = {
    ...(endpoint.token && { authorization: `Bearer ${endpoint.token}` }),
    ...(payload !== undefined && {
      'content-type': 'application/json',
      'content-length': Buffer.byteLength(payload),
    }),
    ...endpoint.headers,
  };
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(endpoint.url, { method, path, headers }, resolve).on('error', reject).end(payload);
  });
  const raw = await text(response);
  const parsed = raw && response.headers['content-type']?.includes('json') ? JSON.parse(raw) : raw;
  const answer = {
    status: response.statusCode!,
    headers: response.headers,
    body: parsed,
    error: parsed.error,
  };
  endpoint.inspect?.(method, path, answer);
  return answer;
}

/** As `send`, for a request that must succeed: returns the body, or throws. */
export async function call<T = unknown>(...args: Parameters<typeof send>): Promise<T> {
  const { status, body } = await send<T>(...args);
  if (status >= 400)
    throw new Error(`${args[1]} ${args[2]} gave ${status}: ${JSON.stringify(body)}`);
  return body;
}
