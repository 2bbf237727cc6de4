import {assertNotCancelled} from '@domain/sync/errors';

/** Runs one sync at a time. All requests made during a run share the one run that follows it. */
export class SyncScheduler {
  private abortController = new AbortController();
  private queueTail: Promise<unknown> = Promise.resolve();
  private queuedRun: Promise<void> | null = null;

  constructor(private readonly runSync: (signal: AbortSignal) => Promise<void>) {}

  /** Settles with a run that starts after this call. */
  scheduleRun(): Promise<void> {
    if (this.queuedRun === null) {
      const {signal} = this.abortController;
      this.queuedRun = this.queueTail.then(() => {
        assertNotCancelled(signal);
        this.queuedRun = null;
        return this.runSync(signal);
      });
      this.queueTail = this.queuedRun.catch(() => undefined);
    }
    return this.queuedRun;
  }

  /** Aborts the signal of the current run and of the queued one. */
  cancelRuns(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.queuedRun = null;
  }
}
