import type {AppLifecycle} from '../../app/platform/device';
import {createEmitter} from '../../app/services/emitter';

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
  isSplashScreenVisible(): boolean;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  let isSplashScreenVisible = true;

  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    hideSplashScreen() {
      isSplashScreenVisible = false;
      return Promise.resolve();
    },
    isSplashScreenVisible: () => isSplashScreenVisible,
    setForeground(nextIsForeground) {
      if (nextIsForeground === isForeground) return;
      isForeground = nextIsForeground;
      changes.emit(isForeground);
    },
  };
}
