import { setImmediate } from 'node:timers/promises';

import type { PushGateway } from '@quorate/core';

import type { Signal, SignalBus } from '../events/repository';

/** Delivers on the member's own event stream, whichever process holds it. */
export function createStreamGateway(signals: SignalBus): Pick<PushGateway, 'send'> {
  const batch: Signal[] = [];
  let published = Promise.resolve();
  return {
    send(memberId, _type, _refId, notice) {
      // The sends of one change arrive in one tick, and leave in one round trip after its response.
      if (batch.length === 0)
        published = setImmediate().then(() => signals.publish(batch.splice(0)));
      batch.push({ kind: 'notification', projectId: notice.projectId, memberId, notice });
      return published;
    },
  };
}
