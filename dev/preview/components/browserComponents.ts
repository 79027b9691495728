import type {PlatformComponents} from '../../../app/platform/components';
import {DialogDateTimePicker} from './DialogDateTimePicker';
import {FrameWebView} from './FrameWebView';
import {LeafletMapView} from './LeafletMapView';
import {PagedImageViewer} from './PagedImageViewer';
import {StreetCameraPreview} from './StreetCameraPreview';

export const browserComponents: PlatformComponents = {
  MapView: LeafletMapView,
  CameraPreview: StreetCameraPreview,
  WebView: FrameWebView,
  ImageViewer: PagedImageViewer,
  DateTimePicker: DialogDateTimePicker,
};
