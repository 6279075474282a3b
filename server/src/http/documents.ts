import { promisify } from 'node:util';
import zlib from 'node:zlib';

import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

import { digest } from '../secrets';
import { createKeyedLimiter } from '../store/keyedLimiter';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

export interface RenderedDocument {
  /** The project's stamp in the transaction that read the content. */
  stamp: string;
  /** Not a string: one that outlives an `await` can be promoted to the heap's old generation. */
  body: Buffer;
}

interface DocumentVersion {
  stamp: string;
  /** Every input of the document other than the project's data. */
  variant: string;
}

/** `stamp` is the project's stamp when the request was authenticated. */
interface DocumentRequest extends DocumentVersion {
  key: string;
  renderDocument(): Promise<RenderedDocument>;
  /** Rejects if the client has lost access since `stamp`. */
  recheckAccess(): Promise<unknown>;
}

interface CacheEntry extends DocumentVersion {
  gzipped: Buffer;
  /** `performance.now()` at the start of the render. */
  renderStartTime: number;
}

function compressBody(body: Buffer): Promise<Buffer> {
  // zlib takes one event loop turn per output chunk, and these documents shrink about sixfold.
  const chunkSize = Math.max(zlib.constants.Z_DEFAULT_CHUNK, Math.ceil(body.length / 5));
  return gzip(body, { level: 4, chunkSize });
}

function computeEtag({ stamp, variant }: DocumentVersion): string {
  return `"${digest(stamp + variant).slice(0, 22)}"`;
}

/** Sends documents that are rendered and compressed once per version of their project. */
export function createDocumentSender(
  contentType: string,
  cacheMegabytes: number
): (reply: FastifyReply, request: DocumentRequest) => Promise<undefined> {
  const limitRenders = createKeyedLimiter(1);
  const cache = new LRUCache<string, CacheEntry>({
    maxSize: cacheMegabytes * 2 ** 20,
    sizeCalculation: ({ gzipped }) => gzipped.buffer.byteLength,
  });

  /** An entry is fresh if it has the requested stamp, or was rendered after `requestTime`. */
  function findFreshEntry(request: DocumentRequest, requestTime: number): CacheEntry | undefined {
    const entry = cache.get(request.key);
    if (entry?.variant !== request.variant) return undefined;
    return entry.stamp === request.stamp || entry.renderStartTime > requestTime ? entry : undefined;
  }

  async function renderEntry({
    key,
    variant,
    renderDocument,
  }: DocumentRequest): Promise<CacheEntry> {
    const renderStartTime = performance.now();
    const { stamp, body } = await renderDocument();
    const entry = { stamp, variant, renderStartTime, gzipped: await compressBody(body) };
    cache.set(key, entry);
    return entry;
  }

  async function getEntry(request: DocumentRequest): Promise<CacheEntry> {
    const requestTime = performance.now();
    // One render per key at a time: the requests that queue behind it all share the next render.
    return (
      findFreshEntry(request, requestTime) ??
      limitRenders(
        request.key,
        async () => findFreshEntry(request, requestTime) ?? renderEntry(request)
      )
    );
  }

  return async (reply, request) => {
    const { headers } = reply.request;
    reply.header('vary', 'accept-encoding');
    const currentEtag = computeEtag(request);
    if (headers['if-none-match']?.includes(currentEtag)) {
      await reply.code(304).header('etag', `W/${currentEtag}`).send();
      return;
    }
    const entry = await getEntry(request);
    if (entry.stamp !== request.stamp) await request.recheckAccess();
    const acceptsGzip = ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '');
    const body = acceptsGzip ? entry.gzipped : await gunzip(entry.gzipped);
    if (acceptsGzip) reply.header('content-encoding', 'gzip');
    await reply
      .type(contentType)
      .header('etag', `W/${computeEtag(entry)}`)
      .send(body);
  };
}
