import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {MS_PER_MINUTE, MS_PER_SECOND} from '@townbell/domain/time/durations';
import {Platform} from 'react-native';

import type {LocationService, Position} from '../sensors';

export const RESTART_DELAY_MS = 5 * MS_PER_SECOND;

/** The library's defaults are a 100 m filter, an unlimited age and a 10-minute timeout. */
const WATCH_OPTIONS = {
  distanceFilter: 2,
  maximumAge: MS_PER_MINUTE,
  timeout: 20 * MS_PER_SECOND,
};

interface Watcher {
  onPosition: (position: Position) => void;
  onError: () => void;
}

/** Runs one system watch until the returned function is called. */
function startSystemWatch({onPosition, onError}: Watcher): () => void {
  let watchId: number;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let isAwaitingFirstPosition = true;

  function reportPosition({coords}: GeolocationResponse): void {
    isAwaitingFirstPosition = false;
    onPosition({
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
    });
  }

  function startWatch(enableHighAccuracy: boolean): void {
    const handleError = () => {
      Geolocation.clearWatch(watchId);
      // Android refuses high accuracy when the user granted only an approximate location.
      if (enableHighAccuracy && Platform.OS === 'android') {
        startWatch(false);
        return;
      }
      // A failed watch does not resume by itself when location is switched on.
      restartTimer = setTimeout(() => startWatch(true), RESTART_DELAY_MS);
      onError();
    };
    watchId = Geolocation.watchPosition(reportPosition, handleError, {
      ...WATCH_OPTIONS,
      enableHighAccuracy,
    });
  }

  startWatch(true);
  // Android's accurate watch uses only GPS, which is silent indoors. A network position bridges the wait.
  if (Platform.OS === 'android') {
    Geolocation.getCurrentPosition(
      response => {
        if (isAwaitingFirstPosition) reportPosition(response);
      },
      () => {
        if (isAwaitingFirstPosition) onError();
      },
      {...WATCH_OPTIONS, distanceFilter: 0, enableHighAccuracy: false},
    );
  }

  return () => {
    isAwaitingFirstPosition = false;
    clearTimeout(restartTimer);
    Geolocation.clearWatch(watchId);
  };
}

/** All callers share one system watch: the library applies only the first watcher's options, and its ids collide. */
export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  const watchers = new Set<Watcher>();
  let lastPosition: Position | null = null;
  let stopSystemWatch: (() => void) | null = null;

  const broadcaster: Watcher = {
    onPosition(position) {
      lastPosition = position;
      for (const watcher of watchers) watcher.onPosition(position);
    },
    onError() {
      lastPosition = null;
      for (const watcher of watchers) watcher.onError();
    },
  };

  return {
    watchPosition(onPosition, onError) {
      const watcher = {onPosition, onError};
      watchers.add(watcher);
      if (lastPosition) onPosition(lastPosition);
      stopSystemWatch ??= startSystemWatch(broadcaster);

      return () => {
        watchers.delete(watcher);
        if (watchers.size > 0) return;
        stopSystemWatch?.();
        stopSystemWatch = null;
        lastPosition = null;
      };
    },
  };
}
