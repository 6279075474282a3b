import { get, type IncomingMessage } from 'node:http';

import type { Notice } from '@quorate/core';
import { createParser } from 'eventsource-parser';

import type { Device } from './device';

/** What a device's event stream has carried so far. */
export interface Events {
  revisions: number[];
  notices: Notice[];
  ended: boolean;
  close(): void;
}

/** Opens a device's event stream, and resolves once the server has greeted it. */
export function listen(
  { endpoint, projectId, token }: Device,
  onEvent?: () => void
): Promise<Events> {
  return new Promise((resolve, reject) => {
    const events: Events = {
      revisions: [],
      notices: [],
      ended: false,
      close: () => request.destroy(),
    };
    const parser = createParser({
      onEvent({ event, data }) {
        if (event === 'revision') events.revisions.push(JSON.parse(data).revision);
        if (event === 'notification') events.notices.push(JSON.parse(data));
        resolve(events);
        onEvent?.();
      },
    });
    function read(response: IncomingMessage) {
      if (response.statusCode !== 200) reject(new Error(`The stream gave ${response.statusCode}.`));
      response
        .setEncoding('utf8')
        .on('data', parser.feed)
        .on('close', () => (events.ended = true));
    }
    const options = { agent: false, headers: { authorization: `Bearer ${token}` } };
    const request = get(`${endpoint.url}/projects/${projectId}/events`, options, read);
    request.on('error', reject);
  });
}
