import {systemClock} from '@townbell/domain/time/clock';
import {Linking, Platform, Share} from 'react-native';

import type {PlatformServices} from '../PlatformServices';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {getApiUrl} from './apiUrl';
import {calendar} from './calendar';
import {CameraPreview} from './CameraPreview';
import {createConnectivity} from './connectivity';
import {openDatabase} from './database';
import {createDeviceInfo} from './deviceInfo';
import {documentPicker} from './documentPicker';
import {createFileStore} from './fileStore';
import {ImageViewer} from './ImageViewer';
import {IosDateTimePicker} from './IosDateTimePicker';
import {lifecycle} from './lifecycle';
import {createLocationService} from './location';
import {MapView} from './MapView';
import {createNotificationService} from './notifications';
import {orientation} from './orientation';
import {permissions} from './permissions';
import {encodeJpeg} from './photoEncoder';
import {pickPhotos} from './photoPicker';
import {secureStorage} from './secureStorage';
import {WebView} from './WebView';

/** Call once, while the bundle loads: it registers notifee's background event and foreground service runner. */
export function createNativePlatform(): Omit<PlatformServices, 'push'> {
  return {
    apiUrl: getApiUrl(),
    clock: systemClock,
    database: openDatabase(),
    files: createFileStore(lifecycle),
    secureStorage,
    device: createDeviceInfo(),
    lifecycle,
    connectivity: createConnectivity(),
    permissions,
    location: createLocationService(),
    orientation,
    notifications: createNotificationService(),
    photos: {pickPhotos, encodeJpeg},
    documents: documentPicker,
    calendar,
    linking: {
      async openUrl(url) {
        await Linking.openURL(url);
      },
      async shareText(text) {
        await Share.share({message: text});
      },
    },
    components: {
      MapView,
      CameraPreview,
      WebView,
      ImageViewer,
      DateTimePicker:
        Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    },
  };
}
