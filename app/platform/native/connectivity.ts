import NetInfo from '@react-native-community/netinfo';

import {createEmitter} from '../../services/emitter';
import type {Connectivity} from '../device';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google server on iOS. Only our own server's answers matter here.
  NetInfo.configure({reachabilityShouldRun: () => false});

  const changes = createEmitter<boolean>();
  // An unknown state counts as connected, so that the first sync does not wait for it.
  let isConnected = true;
  NetInfo.addEventListener(state => {
    if (state.isConnected === null || state.isConnected === isConnected) return;
    isConnected = state.isConnected;
    changes.emit(isConnected);
  });

  return {
    isConnected: () => isConnected,
    subscribe: changes.subscribe,
  };
}
