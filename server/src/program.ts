import type { Server } from './server';

/** Runs an entry point, and turns its failure into one line for the operator. */
export function runProgram(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}

/** A database that has gone silent never acknowledges the closing of its connections. */
const LONGEST_STOP = 15_000;

export function stopOnSignal(server: Server): void {
  async function stop(): Promise<void> {
    setTimeout(() => process.exit(1), LONGEST_STOP);
    await server.stop();
    process.exit(0);
  }
  // A terminal and npm each pass Ctrl-C on, so the signal can come twice.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => (stopping ??= stop()));
}
