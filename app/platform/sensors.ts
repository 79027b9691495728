import type {DeviceRotation} from '@townbell/domain/ar/cameraDirection';
import type {Coordinates} from '@townbell/domain/geo/coordinates';

import type {Unsubscribe} from './subscription';

export type {DeviceRotation};

export interface Position extends Coordinates {
  accuracyM: number;
}

export interface LocationService {
  /**
   * Reports the current position and each change, and never prompts for permission. Any number of callers can watch.
   * `onError` means that no position is available for now; the watch continues.
   */
  watchPosition(
    onPosition: (position: Position) => void,
    onError: () => void,
  ): Unsubscribe;
}

export interface OrientationService {
  isAvailable(): Promise<boolean>;
  watchRotation(listener: (rotation: DeviceRotation) => void): Unsubscribe;
}
