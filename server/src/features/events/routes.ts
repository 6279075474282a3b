import sse from '@fastify/sse';
import { idSchema } from '@quorate/core';
import type { FastifyReply } from 'fastify';

import { Refusal } from '../../errors';
import * as answers from '../../http/answers';
import type { Routes } from '../../http/routes';
import type { Caller } from '../devices/access';
import { createHub, type Stream } from './service';

/** Well within the minute after which proxies close a silent connection. */
const HEARTBEAT = 20_000;
/** A reader that falls this far behind is cut off, and catches up when it reconnects. */
const MOST_UNREAD_BYTES = 64 * 1024;

function streamTo(reply: FastifyReply, { projectId, deviceId, memberId }: Caller): Stream {
  const cutOff = (): void => void reply.raw.destroy();
  return {
    projectId,
    deviceId,
    memberId,
    send(event, data) {
      if (reply.raw.writableLength > MOST_UNREAD_BYTES) cutOff();
      else if (reply.sse.isConnected) reply.sse.send({ event, data }).catch(cutOff);
    },
    end: () => reply.sse.close(),
  };
}

export const eventRoutes: Routes = async (api, { store }) => {
  await api.register(sse, { heartbeatInterval: HEARTBEAT });
  const hub = createHub(store);
  api.addHook('onClose', await store.signals.listen(hub));
  api.addHook('preClose', async () => hub.endAll());

  api.get(
    '/projects/:id/events',
    {
      sse: 'manual',
      compress: false,
      exposeHeadRoute: false,
      schema: {
        summary:
          'Hear `revision` events, on connecting and at each change, and `notification` events',
        params: idSchema,
        produces: ['text/event-stream'],
        response: { 200: answers.document },
      },
    },
    async ({ caller, socket }, reply) => {
      if (socket.destroyed) return;
      const stream = streamTo(reply, caller);
      reply.sse.onClose(() => hub.remove(stream));
      await hub.add(stream);
      if (!reply.raw.headersSent && !socket.destroyed) throw new Refusal('unavailable');
      reply.sse.keepAlive();
    }
  );
};
