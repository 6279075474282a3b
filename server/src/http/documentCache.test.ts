import { randomBytes } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { type CachedDocument, createDocumentCache, type DocumentQuery } from './documentCache';

function createQuery(text: string, key = 'key'): DocumentQuery {
  const renderDocument = async () => ({ stamp: text, serialise: () => Buffer.from(text) });
  return { key, stamp: text, variant: '', renderDocument };
}

function readText({ gzipped }: CachedDocument): string {
  return gunzipSync(gzipped).toString();
}

test.each([
  ['shorter', 'a'],
  ['longer', randomBytes(500).toString('hex')],
])('a %s version replaces the previous one whole', async (_name, text) => {
  const getDocument = createDocumentCache(1);
  await getDocument(createQuery('version 1'));

  expect(readText(await getDocument(createQuery(text)))).toBe(text);
});

test('a new version reuses the storage of one that has no reader', async () => {
  const getDocument = createDocumentCache(1);
  const first = await getDocument(createQuery('version 1'));

  expect((await getDocument(createQuery('version 2'))).storage).toBe(first.storage);
});

test('a new version does not overwrite one that has a reader', async () => {
  const getDocument = createDocumentCache(1);
  const first = await getDocument(createQuery('version 1'));
  first.readerCount += 1;

  await getDocument(createQuery('version 2'));

  expect(readText(first)).toBe('version 1');
});

test("a document does not overwrite another key's", async () => {
  const getDocument = createDocumentCache(1);
  const first = await getDocument(createQuery('project 1', 'first'));

  await getDocument(createQuery('project 2', 'second'));

  expect(readText(first)).toBe('project 1');
});
