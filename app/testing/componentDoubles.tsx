import {useImperativeHandle} from 'react';
import {Pressable, View} from 'react-native';

import type {
  ImageViewerProps,
  PlatformComponents,
  WebViewHandle,
  WebViewProps,
} from '../platform/components';
import type {MapHandle, MapViewProps} from '../platform/map';

/**
 * Each double is a view with the component's name as `testID` and its props, so that a test can read them and fire
 * their events: `fireEvent(screen.getByTestId('DateTimePicker'), 'confirm', '18:00')`. Map markers are buttons.
 */
export function createComponentDoubles() {
  const mapHandle = {moveCamera: jest.fn()} satisfies MapHandle;
  const webViewHandle = {
    goBack: jest.fn(),
    reload: jest.fn(),
    postMessage: jest.fn(),
  } satisfies WebViewHandle;

  function MapView({ref, ...props}: MapViewProps) {
    useImperativeHandle(ref, () => mapHandle);
    return (
      <View testID="MapView" {...props}>
        {props.markers.map(marker => (
          <Pressable
            key={marker.id}
            role="button"
            accessibilityLabel={marker.accessibilityLabel}
            onPress={() => props.onMarkerPress?.(marker.id)}
          />
        ))}
      </View>
    );
  }

  function WebView({ref, ...props}: WebViewProps) {
    useImperativeHandle(ref, () => webViewHandle);
    return <View testID="WebView" {...props} />;
  }

  function ImageViewer(props: ImageViewerProps) {
    return (
      <View testID="ImageViewer" {...props}>
        {props.renderHeader(props.initialIndex)}
      </View>
    );
  }

  const components: PlatformComponents = {
    MapView,
    WebView,
    ImageViewer,
    CameraPreview: props => <View testID="CameraPreview" {...props} />,
    DateTimePicker: props => <View testID="DateTimePicker" {...props} />,
  };
  return {components, mapHandle, webViewHandle};
}
