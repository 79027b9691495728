import {DeviceMotion, type DeviceMotionMeasurement} from 'expo-sensors';
import {Platform} from 'react-native';

import type {OrientationService} from '../sensors';

const UPDATE_INTERVAL_MS = 33;

export const orientation: OrientationService = {
  isAvailable: () => DeviceMotion.isAvailableAsync(),
  watchRotation(listener) {
    // Core Motion's yaw is 0 when the device's x axis points north; the W3C alpha is 0 when its y axis does.
    const alphaOffset = Platform.OS === 'ios' ? Math.PI / 2 : 0;
    // Despite its type, Android omits `rotation` until the rotation sensor has reported.
    const subscription = DeviceMotion.addListener(
      ({rotation}: Partial<DeviceMotionMeasurement>) => {
        if (!rotation) return;
        listener({
          alpha: rotation.alpha + alphaOffset,
          beta: rotation.beta,
          gamma: rotation.gamma,
        });
      },
    );
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    return () => subscription.remove();
  },
};
