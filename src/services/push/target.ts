import { NOTIFICATION_TYPES, type PushTarget } from '@quorate/core';

/** Picks a target out of what came back from the system or the address bar. */
export function targetIn(data: Partial<Record<keyof PushTarget, unknown>>): PushTarget | null {
  const { projectId, refId } = data;
  const type = NOTIFICATION_TYPES.find((known) => known === data.type);
  return type && typeof projectId === 'string' && typeof refId === 'string'
    ? { projectId, type, refId }
    : null;
}
