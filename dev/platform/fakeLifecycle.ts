import type {AppLifecycle} from '../../app/platform/device';
import {createEmitter} from '../../app/services/emitter';

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
  /** Presses Android's Back. Returns false when no handler intercepts it, so that the navigator would go back. */
  pressBack(): boolean;
  isSplashScreenVisible(): boolean;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  const backHandlers = new Set<() => void>();
  let isForeground = true;
  let isSplashScreenVisible = true;

  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    interceptBack(handler) {
      backHandlers.add(handler);
      return () => backHandlers.delete(handler);
    },
    pressBack() {
      const handler = [...backHandlers].at(-1);
      handler?.();
      return handler !== undefined;
    },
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
