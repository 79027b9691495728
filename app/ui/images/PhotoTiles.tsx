import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {MIN_TOUCH_TARGET} from '../../styles/tokens';
import {Icon} from '../Icon';
import {Spinner} from '../Spinner';
import {Row} from '../Stack';
import {Touchable} from '../Touchable';
import {ContentImage, type ImageReference} from './ContentImage';
import {usePhotoViewer} from './usePhotoViewer';

const TILE_SIZE = 88;

interface PhotoTilesProps {
  images: readonly ImageReference[];
  /** The add tile shows while there are fewer images. */
  maxCount?: number;
  onAdd?: () => void;
  onRemove?: (index: number) => void;
  isAdding?: boolean;
}

/** Without `onAdd` and `onRemove`, the tiles are read-only. A tap opens the full-size viewer. */
export function PhotoTiles({
  images,
  maxCount = Infinity,
  onAdd,
  onRemove,
  isAdding = false,
}: PhotoTilesProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {openPhoto, photoViewer} = usePhotoViewer(images);

  return (
    <Row wrap>
      {images.map((image, index) => (
        <View key={index}>
          <Touchable
            aria-label={t('common.photos.open', {
              number: index + 1,
              total: images.length,
            })}
            onPress={() => openPhoto(index)}>
            <ContentImage image={image} size={TILE_SIZE} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('common.photos.remove', {number: index + 1})}
              onPress={() => onRemove(index)}
              style={styles.removeTarget}>
              <View style={styles.removeBadge}>
                <Icon name="close" size={16} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {onAdd && images.length < maxCount && (
        <Touchable
          aria-label={t('common.photos.add')}
          aria-busy={isAdding}
          disabled={isAdding}
          onPress={() => onAdd()}
          style={styles.addTile}>
          {isAdding ? (
            <Spinner />
          ) : (
            <Icon name="camera-outline" size={26} color="primary" />
          )}
        </Touchable>
      )}
      {photoViewer}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors, radius, shadows, spacing}) => ({
  removeTarget: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBadge: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  addTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radius.image,
  },
}));
