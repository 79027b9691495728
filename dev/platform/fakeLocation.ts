import type {Coordinates} from '@townbell/domain/geo/coordinates';

import type {LocationService, Position} from '../../app/platform/sensors';
import {createEmitter} from '../../app/services/emitter';

const DEFAULT_ACCURACY_M = 5;

/** Null means that no position is available. */
export type FakePosition = (Coordinates & {accuracyM?: number}) | null;

export interface FakeLocation extends LocationService {
  getPosition(): Position | null;
  setPosition(position: FakePosition): void;
  getWatchCount(): number;
}

function addDefaultAccuracy(position: FakePosition): Position | null {
  return position && {accuracyM: DEFAULT_ACCURACY_M, ...position};
}

export function createFakeLocation(
  initialPosition: FakePosition = null,
): FakeLocation {
  const changes = createEmitter();
  let position = addDefaultAccuracy(initialPosition);

  return {
    watchPosition(onPosition, onError) {
      const reportPosition = () =>
        position ? onPosition(position) : onError();
      const unsubscribe = changes.subscribe(reportPosition);
      reportPosition();
      return unsubscribe;
    },
    getPosition: () => position,
    setPosition(nextPosition) {
      position = addDefaultAccuracy(nextPosition);
      changes.emit();
    },
    getWatchCount: changes.getListenerCount,
  };
}
