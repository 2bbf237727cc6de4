/** Runs a command-line entry point, and reports a failure as its message and exit code 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}

/** Returns a signal that aborts on SIGINT or SIGTERM, which then no longer end the process. */
export function createTerminationSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM']) {
    process.on(signalName, () => controller.abort(new Error(`Interrupted by ${signalName}.`)));
  }
  return controller.signal;
}
