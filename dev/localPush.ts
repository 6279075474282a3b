import type {
  DevicePlatform,
  Notice,
  NotificationType,
  PushGateway,
  PushPermission,
  PushTarget,
} from '@quorate/core';

export interface RecordedSend {
  memberId: string;
  type: NotificationType;
  refId: string;
  notice: Notice;
}

export interface LocalPushGateway extends PushGateway {
  readonly sent: RecordedSend[];
  readonly registered: { deviceId: string; platform: DevicePlatform }[];
  /** Returns the function that stops listening. */
  onSend(listener: (send: RecordedSend) => void | Promise<void>): () => void;
  /** Acts as a tap on a notification. */
  open(target: PushTarget): void;
  /** Until this is called, permission is undetermined, and granted by the first `register`. */
  setPermission(permission: PushPermission): void;
}

function subscribe<T>(listeners: Set<T>, listener: T): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A gateway that records what it is asked to send, and raises a local event for each. */
export function createLocalPushGateway(): LocalPushGateway {
  const sent: RecordedSend[] = [];
  const registered: LocalPushGateway['registered'] = [];
  const sendListeners = new Set<(send: RecordedSend) => void | Promise<void>>();
  const openListeners = new Set<(target: PushTarget) => void>();
  let permission: PushPermission = 'undetermined';

  return {
    sent,
    registered,
    async register(deviceId, platform) {
      registered.push({ deviceId, platform });
      if (permission === 'undetermined') permission = 'granted';
    },
    permission: async () => permission,
    setPermission(answer) {
      permission = answer;
    },
    async send(memberId, type, refId, notice) {
      const send = { memberId, type, refId, notice };
      sent.push(send);
      await Promise.all([...sendListeners].map((listener) => listener(send)));
    },
    onSend: (listener) => subscribe(sendListeners, listener),
    onOpen: (handler) => subscribe(openListeners, handler),
    open: (target) => openListeners.forEach((handler) => handler(target)),
  };
}
