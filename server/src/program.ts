import type { Server } from './server';

/** Runs an entry point, and turns its failure into one line for the operator. */
export function runProgram(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}

export function stopOnSignal(server: Server): void {
  // A terminal and npm each pass Ctrl-C on, so the signal can come twice.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT'])
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(0))));
}
