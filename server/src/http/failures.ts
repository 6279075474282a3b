import { ERROR_STATUS } from '@quorate/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { invalid, Refusal } from '../errors';

function toRefusal(error: Error): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code = '' } = error as Partial<FastifyError>;
  if (statusCode >= 500) return new Refusal('internal', {}, { cause: error });
  if (statusCode === 413) return new Refusal('too_large');
  if (code.startsWith('FST_ERR_CTP')) return invalid('body', 'This must be JSON, in UTF-8.');
  return statusCode === 400 ? invalid('url', 'This cannot be read.') : new Refusal('not_found');
}

/** Every failure leaves in one shape, with none of a library's or the database's words. */
export function sendFailure(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  const status = ERROR_STATUS[refusal.code];
  const { retryAfter } = refusal.details;
  // The overload guard logs its own refusals, once a minute.
  if (status >= 500 && !retryAfter)
    request.log.error({ req: request, err: refusal }, refusal.message);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (retryAfter) reply.header('retry-after', retryAfter);
  reply.code(status).header('cache-control', 'no-store').send(refusal.body);
}
