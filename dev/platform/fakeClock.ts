import type {Clock} from '@townbell/domain/time/clock';

export interface FakeClock extends Clock {
  /** Stops the clock at `now`. */
  setNow(now: Date): void;
  /** Lets the clock run from `now`, or from the system time. It follows Jest's fake timers. */
  runFrom(now?: Date): void;
  advance(durationMs: number): void;
}

/** Returns a clock that is stopped at `initialNow`, or that shows the system time. */
export function createFakeClock(initialNow?: Date): FakeClock {
  let isRunning = initialNow === undefined;
  let offsetMs = initialNow?.getTime() ?? 0;

  return {
    getNow: () => new Date(offsetMs + (isRunning ? Date.now() : 0)),
    setNow(now) {
      isRunning = false;
      offsetMs = now.getTime();
    },
    runFrom(now) {
      isRunning = true;
      offsetMs = now ? now.getTime() - Date.now() : 0;
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}
