import type { Notice } from '@quorate/core';

/** What one process tells all of them, itself included. */
export type Signal = { projectId: string } & (
  | { kind: 'revision'; revision: number; endedStreams: string[] | 'all' }
  | { kind: 'notification'; memberId: string; notice: Notice }
);

export interface SignalListener {
  onSignal(signal: Signal): void;
  /** Called after the subscription reconnects. Signals published in between are lost. */
  onReconnect(): void;
}

export interface SignalBus {
  publish(signals: readonly Signal[]): Promise<void>;
  /** Resolves, once it hears, to the function that stops it. */
  listen(listener: SignalListener): Promise<() => Promise<void>>;
}
