import {getDistanceM} from '@townbell/domain/geo/coordinates';
import {MS_PER_MINUTE} from '@townbell/domain/time/durations';

import type {PlatformServices} from '../../platform/PlatformServices';
import type {Position} from '../../platform/sensors';
import type {Unsubscribe} from '../../platform/subscription';
import {createObservable} from '../observable';

/** A position survives a change of screen, but not a longer pause of the watch. */
const MAX_PAUSE_MS = MS_PER_MINUTE;
/** About the accuracy of a phone's position between buildings. */
const COARSE_STEP_M = 20;

export interface PositionReading {
  position: Position | null;
  /** The device has no position for now. `position` is then the last known one. */
  isUnavailable: boolean;
}

export const EMPTY_READING: PositionReading = {
  position: null,
  isUnavailable: false,
};

/** Callers must have the location permission. */
export interface PositionStore {
  getReading: () => PositionReading;
  /** Returns the same reading until the position has moved by COARSE_STEP_M or its availability has changed. */
  getCoarseReading: () => PositionReading;
  /** All subscribers share one watch, which stops with the last of them. */
  subscribe: (listener: () => void) => Unsubscribe;
  /** Resolves to null when the device has no position within `timeoutMs`. */
  waitForPosition: (timeoutMs: number) => Promise<Position | null>;
}

function isWithinCoarseStep(
  first: PositionReading,
  second: PositionReading,
): boolean {
  return (
    first.position !== null &&
    second.position !== null &&
    first.isUnavailable === second.isUnavailable &&
    getDistanceM(first.position, second.position) < COARSE_STEP_M
  );
}

export function createPositionStore({
  location,
  clock,
}: Pick<PlatformServices, 'location' | 'clock'>): PositionStore {
  const reading = createObservable(EMPTY_READING, startWatch);
  let coarseReading = EMPTY_READING;
  let stoppedAtMs = 0;

  function getCoarseReading(): PositionReading {
    if (!isWithinCoarseStep(coarseReading, reading.get()))
      coarseReading = reading.get();
    return coarseReading;
  }

  function startWatch(): Unsubscribe {
    const pauseMs = Math.abs(clock.getNow().getTime() - stoppedAtMs);
    if (pauseMs > MAX_PAUSE_MS || reading.get().isUnavailable) {
      reading.set(EMPTY_READING);
    }
    const stopWatch = location.watchPosition(
      position => reading.set({position, isUnavailable: false}),
      () => reading.set({...reading.get(), isUnavailable: true}),
    );
    return () => {
      stoppedAtMs = clock.getNow().getTime();
      stopWatch();
    };
  }

  async function waitForPosition(timeoutMs: number): Promise<Position | null> {
    let unsubscribe: Unsubscribe | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    await new Promise<void>(resolve => {
      function resolveIfSettled(): void {
        const {position, isUnavailable} = reading.get();
        if (position || isUnavailable) resolve();
      }
      timer = setTimeout(resolve, timeoutMs);
      unsubscribe = reading.subscribe(resolveIfSettled);
      resolveIfSettled();
    });
    clearTimeout(timer);
    unsubscribe?.();
    return reading.get().position;
  }

  return {
    getReading: reading.get,
    getCoarseReading,
    subscribe: reading.subscribe,
    waitForPosition,
  };
}
