import type {Connectivity} from '../../app/platform/device';
import {createEmitter} from '../../app/services/emitter';

export interface FakeConnectivity extends Connectivity {
  setConnected(isConnected: boolean): void;
}

export function createFakeConnectivity(
  isInitiallyConnected = true,
): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isConnected = isInitiallyConnected;

  return {
    isConnected: () => isConnected,
    subscribe: changes.subscribe,
    setConnected(nextIsConnected) {
      if (nextIsConnected === isConnected) return;
      isConnected = nextIsConnected;
      changes.emit(isConnected);
    },
  };
}
