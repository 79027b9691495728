import {StyleSheet} from 'react-native';
import {Camera} from 'react-native-vision-camera';

import type {CameraPreviewProps} from '../components';

export function CameraPreview({isActive, onError}: CameraPreviewProps) {
  return (
    <Camera
      device="back"
      isActive={isActive}
      onError={onError}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
