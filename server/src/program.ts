import type { Server } from './server';

/** Runs an entry point, and turns its failure into one line for the operator. */
export function runProgram(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}

/**
 * An unresponsive database never acknowledges that its connections close. All requests have ended
 * before this timeout, and it is below the 10 s after which some supervisors send SIGKILL.
 */
const SHUTDOWN_TIMEOUT_MS = 8000;

export function stopOnSignal(server: Server): void {
  let isStopping = false;
  async function stopProcess(): Promise<void> {
    // Both the terminal and npm forward Ctrl-C, so SIGINT can arrive twice.
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => {
      console.error('Shutdown timed out while closing the database connections.');
      process.exit(0);
    }, SHUTDOWN_TIMEOUT_MS);
    await server.stop();
    process.exit(0);
  }
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, stopProcess);
}
