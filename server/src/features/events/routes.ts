import sse from '@fastify/sse';
import { idSchema, toInstant } from '@quorate/core';
import type { FastifyReply } from 'fastify';

import { Refusal } from '../../errors';
import * as answers from '../../http/answers';
import type { Routes } from '../../http/routes';
import { type Caller, memberOf } from '../devices/access';
import type { Stream } from './streamRegistry';

/** Well below the 60 s after which proxies close an idle connection. */
const HEARTBEAT_INTERVAL_MS = 20_000;
/** A client with more unread output is disconnected, and resynchronises when it reconnects. */
const MAX_BUFFERED_BYTES = 64 * 1024;

function createStream(reply: FastifyReply, caller: Caller, now: number): Stream {
  const destroyConnection = (): void => void reply.raw.destroy();
  return {
    projectId: caller.projectId,
    deviceId: caller.deviceId,
    memberId: memberOf(caller),
    noticeCursor: toInstant(now),
    sendEvent(event, data) {
      if (!reply.sse.isConnected) return;
      if (reply.raw.writableLength > MAX_BUFFERED_BYTES) return destroyConnection();
      if (!reply.raw.headersSent) {
        reply.sse.sendHeaders();
        // Unless it is flushed alone, the header stays in memory as 3 KB of unjoined substrings.
        reply.raw.flushHeaders();
      }
      reply.sse.send({ event, data }).catch(destroyConnection);
    },
    close: () => reply.sse.close(),
  };
}

export const registerEventRoutes: Routes = async (api, { store, clock, streams }) => {
  await api.register(sse, { heartbeatInterval: HEARTBEAT_INTERVAL_MS });
  api.addHook('onClose', await store.signals.listen(streams));
  api.addHook('preClose', async () => {
    for (const stream of streams.listStreams()) stream.close();
  });

  api.get(
    '/projects/:id/events',
    {
      config: { ignoreOverload: true },
      sse: 'manual',
      compress: false,
      exposeHeadRoute: false,
      schema: {
        summary:
          'Receive `revision` events, on connecting and at each change, and `notification` events',
        params: idSchema,
        produces: ['text/event-stream'],
        response: { 200: answers.document },
      },
    },
    async ({ caller, socket }, reply) => {
      if (socket.destroyed) return;
      const stream = createStream(reply, caller, clock.now());
      reply.sse.onClose(() => streams.removeStream(stream));
      await streams.addStream(stream);
      if (!reply.raw.headersSent && !socket.destroyed) throw new Refusal('unavailable');
      reply.sse.keepAlive();
    }
  );
};
