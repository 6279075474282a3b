import { promisify } from 'node:util';
import zlib from 'node:zlib';

import type { FastifyReply } from 'fastify';

import { digest } from '../secrets';
import { createDocumentCache, type DocumentQuery, type DocumentVersion } from './documentCache';

const gunzip = promisify(zlib.gunzip);
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

interface DocumentRequest extends DocumentQuery {
  /** Rejects if the client has lost access since `stamp`. */
  recheckAccess(): Promise<unknown>;
}

function computeEtag({ stamp, variant }: DocumentVersion): string {
  return `"${digest(stamp + variant).slice(0, 22)}"`;
}

/** Sends cached documents, with an ETag. The function resolves before the client has read one. */
export function createDocumentSender(
  contentType: string,
  cacheMegabytes: number
): (reply: FastifyReply, request: DocumentRequest) => Promise<undefined> {
  const getDocument = createDocumentCache(cacheMegabytes);

  return async (reply, request) => {
    const { headers } = reply.request;
    reply.header('vary', 'accept-encoding');
    const currentEtag = computeEtag(request);
    if (headers['if-none-match']?.includes(currentEtag)) {
      reply.code(304).header('etag', `W/${currentEtag}`).send();
      return;
    }
    const document = await getDocument(request);
    document.readerCount += 1;
    reply.raw.once('finish', () => (document.readerCount -= 1));
    if (document.stamp !== request.stamp) await request.recheckAccess();
    const acceptsGzip = ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '');
    const body = acceptsGzip ? document.gzipped : await gunzip(document.gzipped);
    if (acceptsGzip) reply.header('content-encoding', 'gzip');
    reply
      .type(contentType)
      .header('etag', `W/${computeEtag(document)}`)
      .send(body);
  };
}
