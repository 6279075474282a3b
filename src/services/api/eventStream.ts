import { createParser } from 'eventsource-parser';

import type { StreamEvent } from './types';

/** The server writes at least every 20 seconds, so a longer silence is a dead connection. */
const SILENCE_MS = 30_000;

/** Reads server-sent events through `fetch`: phones have no `EventSource`, and it takes no header. */
export async function readEventStream(
  url: string,
  deviceToken: string,
  onEvent: (event: StreamEvent) => void,
  signal: AbortSignal
): Promise<void> {
  const connection = new AbortController();
  const hangUp = (): void => connection.abort();
  let watchdog = setTimeout(hangUp, SILENCE_MS);
  signal.addEventListener('abort', hangUp);
  const parser = createParser({
    onEvent: ({ event }) => {
      if (event === 'revision' || event === 'notification') onEvent(event);
    },
  });

  try {
    const response = await fetch(url, {
      headers: { Accept: 'text/event-stream', Authorization: `Bearer ${deviceToken}` },
      signal: connection.signal,
    });
    if (!response.ok || !response.body) return;
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(watchdog);
      watchdog = setTimeout(hangUp, SILENCE_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } catch {
    // A broken stream is an ended one: the caller's next ordinary call finds out why.
  } finally {
    clearTimeout(watchdog);
    signal.removeEventListener('abort', hangUp);
  }
}
