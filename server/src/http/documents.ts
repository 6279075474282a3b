import { promisify } from 'node:util';
import zlib from 'node:zlib';

import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

import { digest } from '../secrets';
import { createTurns } from '../store/turns';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** A text, and the stamp that its project had when it was read. */
export interface Written {
  stamp: string;
  text: string;
}

interface Wanted {
  key: string;
  /** The project's stamp when the reader was admitted. */
  stamp: string;
  /** Whatever else the text depends on. */
  variant: string;
  write(): Promise<Written>;
  /** Rejects if the reader has been put out since, and so may not see a later state. */
  readmit(): Promise<unknown>;
}

interface Packed extends Pick<Wanted, 'stamp' | 'variant'> {
  gzipped: Buffer;
  /** When its reading began, by `performance.now()`. */
  begun: number;
}

const etagOf = ({ stamp, variant }: Packed | Wanted): string =>
  `"${digest(stamp + variant).slice(0, 22)}"`;

/** Sends texts that are written and compressed once for each state of their project. */
export function createDocumentSender(
  contentType: string,
  cacheMegabytes: number
): (reply: FastifyReply, wanted: Wanted) => Promise<undefined> {
  const inTurn = createTurns();
  const cache = new LRUCache<string, Packed>({
    maxSize: cacheMegabytes * 2 ** 20,
    sizeCalculation: ({ gzipped }) => gzipped.buffer.byteLength,
  });

  async function obtain({ key, stamp, variant, write }: Wanted): Promise<Packed> {
    const asked = performance.now();
    function usable(): Packed | undefined {
      const packed = cache.get(key);
      const recent = packed && (packed.stamp === stamp || packed.begun > asked);
      return recent && packed.variant === variant ? packed : undefined;
    }
    async function pack(): Promise<Packed> {
      const begun = performance.now();
      const written = await write();
      const gzipped = await gzip(written.text, { level: 4 });
      const packed = { stamp: written.stamp, variant, begun, gzipped };
      cache.set(key, packed);
      return packed;
    }
    // One writing at a time: all who asked meanwhile share the next, however fast changes come.
    return usable() ?? inTurn(key, async () => usable() ?? pack());
  }

  return async (reply, wanted) => {
    const { headers } = reply.request;
    reply.header('vary', 'accept-encoding');
    if (headers['if-none-match']?.includes(etagOf(wanted))) {
      await reply
        .code(304)
        .header('etag', `W/${etagOf(wanted)}`)
        .send();
      return;
    }
    const packed = await obtain(wanted);
    if (packed.stamp !== wanted.stamp) await wanted.readmit();
    const compressed = ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '');
    const body = compressed ? packed.gzipped : await gunzip(packed.gzipped);
    if (compressed) reply.header('content-encoding', 'gzip');
    await reply
      .type(contentType)
      .header('etag', `W/${etagOf(packed)}`)
      .send(body);
  };
}
