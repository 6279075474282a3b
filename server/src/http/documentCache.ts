import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { LRUCache } from 'lru-cache';

import { createKeyedLimiter } from '../store/keyedLimiter';

const gzip = promisify(zlib.gzip);
/** Lets a document grow by a quarter before it needs new storage. */
const STORAGE_HEADROOM = 1.25;

export interface RenderedDocument {
  /** The project's stamp in the transaction that read the content. */
  stamp: string;
  /** A function, because a body that outlived the commit could reach the heap's old generation. */
  serialise(): Buffer;
}

export interface DocumentVersion {
  stamp: string;
  /** Every input of the document other than the project's data. */
  variant: string;
}

/** `stamp` is the project's stamp when the request was authenticated. */
export interface DocumentQuery extends DocumentVersion {
  key: string;
  renderDocument(): Promise<RenderedDocument>;
}

export interface CachedDocument extends DocumentVersion {
  /** `performance.now()` at the start of the render. */
  renderStartTime: number;
  storage: Buffer;
  /** A view of `storage`, which the next version overwrites if `readerCount` is 0. */
  gzipped: Buffer;
  /** Incremented by a caller that reads `gzipped` after any I/O, until it has finished. */
  readerCount: number;
}

function compressBody(body: Buffer): Promise<Buffer> {
  // zlib takes one event loop turn per output chunk, and these documents shrink about sixfold.
  const chunkSize = Math.max(zlib.constants.Z_DEFAULT_CHUNK, Math.ceil(body.length / 5));
  return gzip(body, { level: 4, chunkSize });
}

/**
 * Only a major garbage collection frees a buffer that has been cached, so a new one per version
 * would hold up to 64 MB of replaced documents under load.
 */
function allocateStorage(byteCount: number, replaced?: CachedDocument): Buffer {
  if (replaced?.readerCount === 0 && replaced.storage.length >= byteCount) return replaced.storage;
  return Buffer.alloc(Math.ceil(byteCount * STORAGE_HEADROOM));
}

/** Renders and compresses each document once per version of its project. */
export function createDocumentCache(
  maxMegabytes: number
): (query: DocumentQuery) => Promise<CachedDocument> {
  const limitRenders = createKeyedLimiter(1);
  const documents = new LRUCache<string, CachedDocument>({
    maxSize: maxMegabytes * 2 ** 20,
    sizeCalculation: ({ storage }) => storage.length,
  });

  /** A document is fresh if it has the requested stamp, or was rendered after `requestTime`. */
  function findFresh(query: DocumentQuery, requestTime: number): CachedDocument | undefined {
    const cached = documents.get(query.key);
    if (cached?.variant !== query.variant) return undefined;
    const isFresh = cached.stamp === query.stamp || cached.renderStartTime > requestTime;
    return isFresh ? cached : undefined;
  }

  async function renderAndStore(query: DocumentQuery): Promise<CachedDocument> {
    const renderStartTime = performance.now();
    const { stamp, serialise } = await query.renderDocument();
    const compressed = await compressBody(serialise());
    const storage = allocateStorage(compressed.length, documents.peek(query.key));
    compressed.copy(storage);
    const document = {
      stamp,
      variant: query.variant,
      renderStartTime,
      storage,
      gzipped: storage.subarray(0, compressed.length),
      readerCount: 0,
    };
    documents.set(query.key, document);
    return document;
  }

  return async (query) => {
    const requestTime = performance.now();
    // One render per key at a time: the requests that queue behind it all share the next render.
    return (
      findFresh(query, requestTime) ??
      limitRenders(query.key, async () => findFresh(query, requestTime) ?? renderAndStore(query))
    );
  };
}
