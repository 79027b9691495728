import {Image} from 'expo-image';
import {useRef, useState} from 'react';
import {Modal, StyleSheet, View} from 'react-native';

import type {ImageViewerProps} from '../../../app/platform/components';

export function PagedImageViewer({
  images,
  initialIndex,
  renderHeader,
  onClose,
}: ImageViewerProps) {
  const [imageIndex, setImageIndex] = useState(initialIndex);
  const initialPageRef = useRef<HTMLDivElement>(null);

  return (
    <Modal
      visible
      aria-label="Images"
      onShow={() => initialPageRef.current?.scrollIntoView()}
      onRequestClose={onClose}>
      <div
        className="fill dark-surface image-pager"
        tabIndex={0}
        onScroll={({currentTarget: {scrollLeft, clientWidth}}) =>
          setImageIndex(Math.round(scrollLeft / clientWidth))
        }>
        {images.map((image, index) => (
          <div
            key={image.uri}
            ref={index === initialIndex ? initialPageRef : null}>
            <Image
              source={image}
              contentFit="contain"
              accessibilityLabel={`Image ${index + 1}`}
              style={StyleSheet.absoluteFill}
            />
          </div>
        ))}
      </div>
      <View style={styles.header}>{renderHeader(imageIndex)}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: {position: 'absolute', top: 0, left: 0, right: 0},
});
