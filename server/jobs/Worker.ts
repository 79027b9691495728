const POLLING_INTERVAL_MS = 2000;

/** Calls `processNextJob` until it finds no job, then again after `wake` or the polling interval. */
export class Worker {
  private isStopped = false;
  private wakeCount = 0;
  private endDelay?: () => void;
  private readonly loop: Promise<void>;

  /** `processNextJob` must not reject. It resolves to whether it found a job. */
  constructor(private readonly processNextJob: () => Promise<boolean>) {
    this.loop = this.runLoop();
  }

  wake(): void {
    this.wakeCount += 1;
    this.endDelay?.();
  }

  /** Resolves when the current job has finished. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.wake();
    return this.loop;
  }

  private async runLoop(): Promise<void> {
    while (!this.isStopped) {
      const previousWakeCount = this.wakeCount;
      const hasFoundJob = await this.processNextJob();
      if (!hasFoundJob && this.wakeCount === previousWakeCount)
        await this.waitForWake();
    }
  }

  private waitForWake(): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(resolve, POLLING_INTERVAL_MS);
      this.endDelay = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }
}
