import {getMediaPath} from '@townbell/domain/content/media';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {usePlatform} from '../../platform/PlatformContext';
import {spacing} from '../../styles/tokens';
import {Badge} from '../Badge';
import {IconButton} from '../IconButton';
import {useOpenModal} from '../sheets/openModals';
import {showToast} from '../showToast';
import {Row} from '../Stack';
import type {ImageReference} from './ContentImage';

export interface PhotoViewerProps {
  images: readonly ImageReference[];
  initialIndex: number;
  onClose: () => void;
}

/** Visible while it is mounted. Open it through usePhotoViewer, which checks the connection. */
export function PhotoViewer({images, initialIndex, onClose}: PhotoViewerProps) {
  const {t} = useTranslation();
  const {apiUrl, components} = usePlatform();
  const insets = useSafeAreaInsets();
  useOpenModal(true, onClose);
  const sources = images.map(image =>
    typeof image === 'string'
      ? {uri: apiUrl + getMediaPath(image, 'full')}
      : image,
  );

  function closeWithError() {
    onClose();
    showToast(t('errors.loadFailed'), 'error');
  }

  return (
    <components.ImageViewer
      images={sources}
      initialIndex={initialIndex}
      onClose={onClose}
      onError={closeWithError}
      renderHeader={imageIndex => (
        <Row
          gutter
          justify="space-between"
          style={[styles.header, {marginTop: insets.top}]}>
          <IconButton
            icon="close"
            variant="floating"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
          {images.length > 1 && (
            <Badge
              tone="overlay"
              label={`${imageIndex + 1} / ${images.length}`}
            />
          )}
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({header: {paddingTop: spacing.xs}});
