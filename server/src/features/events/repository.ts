import type { Notice } from '@quorate/core';

/** What one process tells all of them, itself included. */
export type Signal = { projectId: string } & (
  | { kind: 'revision'; revision: number; endedStreams: string[] | 'all' }
  | { kind: 'notification'; memberId: string; notice: Notice }
);

export interface SignalListener {
  hear(signal: Signal): void;
  /** Called when hearing resumes after a gap in which signals may have been lost. */
  catchUp(): void;
}

export interface SignalBus {
  publish(signals: readonly Signal[]): Promise<void>;
  /** Resolves, once it hears, to the function that stops it. */
  listen(listener: SignalListener): Promise<() => Promise<void>>;
}
