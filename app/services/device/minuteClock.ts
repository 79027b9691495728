import {MS_PER_MINUTE} from '@townbell/domain/time/durations';

import type {PlatformServices} from '../../platform/PlatformServices';
import type {Unsubscribe} from '../../platform/subscription';
import {createObservable} from '../observable';

/** One shared reading of the platform clock, so that all screens agree and one timer serves them. */
export interface MinuteClock {
  /** Returns the same object until the minute changes or `refresh` is called. */
  getNow: () => Date;
  refresh: () => void;
  /** Reports each full minute, lifecycle change and `refresh`. */
  subscribe: (listener: () => void) => Unsubscribe;
}

function getMinuteIndex(instant: Date): number {
  return Math.floor(instant.getTime() / MS_PER_MINUTE);
}

export function createMinuteClock({
  clock,
  lifecycle,
}: Pick<PlatformServices, 'clock' | 'lifecycle'>): MinuteClock {
  let reading = clock.getNow();
  const refreshCount = createObservable(0, startTimer);

  function refresh(): void {
    reading = clock.getNow();
    refreshCount.set(refreshCount.get() + 1);
  }

  function startTimer(): Unsubscribe {
    let timer = scheduleTick();

    function scheduleTick() {
      const elapsedMs = clock.getNow().getTime() % MS_PER_MINUTE;
      return setTimeout(handleTick, MS_PER_MINUTE - elapsedMs);
    }

    function handleTick(): void {
      clearTimeout(timer);
      timer = scheduleTick();
      refresh();
    }

    const unsubscribe = lifecycle.subscribe(handleTick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  return {
    getNow() {
      const now = clock.getNow();
      if (getMinuteIndex(now) !== getMinuteIndex(reading)) reading = now;
      return reading;
    },
    refresh,
    subscribe: refreshCount.subscribe,
  };
}
