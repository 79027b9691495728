import {AppState, BackHandler} from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type {AppLifecycle} from '../device';

export const lifecycle: AppLifecycle = {
  // iOS reports `inactive` behind a permission prompt, while the app is still visible.
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    let wasForeground = lifecycle.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
  interceptBack(handler) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handler();
        return true;
      },
    );
    return () => subscription.remove();
  },
  hideSplashScreen: () => BootSplash.hide({fade: true}),
};
