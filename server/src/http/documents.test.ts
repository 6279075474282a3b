import { randomBytes } from 'node:crypto';

import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { digest } from '../secrets';
import { createDocumentSender } from './documents';

/** More than a socket buffers, so a response stays unfinished until its client reads it. */
const RANDOM_BYTE_COUNT = 12 * 2 ** 20;

function createRandomText(): string {
  return randomBytes(RANDOM_BYTE_COUNT).toString('base64');
}

test('a slow client receives its version whole while the next one is rendered', async () => {
  const firstText = createRandomText();
  let text = firstText;
  const sendDocument = createDocumentSender('text/plain', 64);
  const app = Fastify({ forceCloseConnections: true });
  app.get('/', (_request, reply) => {
    const stamp = digest(text);
    return sendDocument(reply, {
      key: 'key',
      stamp,
      variant: '',
      renderDocument: async () => ({ stamp, serialise: () => Buffer.from(text) }),
      recheckAccess: async () => undefined,
    });
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  const unreadResponse = await fetch(url);

  text = createRandomText();
  await (await fetch(url)).text();

  expect(digest(await unreadResponse.text())).toBe(digest(firstText));
});
