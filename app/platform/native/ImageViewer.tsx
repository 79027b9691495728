import {createContext, useContext} from 'react';
import ImageViewing from 'react-native-image-viewing';

import type {ImageViewerProps} from '../components';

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
}: ImageViewerProps) {
  return (
    <RenderHeaderContext value={renderHeader}>
      <ImageViewing
        visible
        images={images}
        imageIndex={initialIndex}
        HeaderComponent={ViewerHeader}
        onRequestClose={onClose}
      />
    </RenderHeaderContext>
  );
}
