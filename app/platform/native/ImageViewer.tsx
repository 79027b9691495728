import {createContext, useContext} from 'react';
import {StatusBar} from 'react-native';
import ImageViewing from 'react-native-image-viewing';

import type {ImageViewerProps} from '../components';
import {useDownloadedImages} from './useDownloadedImages';

/** The library takes a component type. An inline one would remount the header, and lose focus, on every render. */
const RenderHeaderContext = createContext<ImageViewerProps['renderHeader']>(
  () => null,
);

function ViewerHeader({imageIndex}: {imageIndex: number}) {
  return useContext(RenderHeaderContext)(imageIndex);
}

export function ImageViewer({
  images,
  initialIndex,
  renderHeader,
  onClose,
  onError,
}: ImageViewerProps) {
  const loadableImages = useDownloadedImages(images, onError);

  return (
    <RenderHeaderContext value={renderHeader}>
      <StatusBar barStyle="light-content" />
      <ImageViewing
        visible
        images={loadableImages}
        imageIndex={initialIndex}
        HeaderComponent={ViewerHeader}
        onRequestClose={onClose}
      />
    </RenderHeaderContext>
  );
}
