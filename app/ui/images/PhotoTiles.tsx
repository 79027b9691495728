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
  /** With two or more images, each gets a star that moves it to index 0. */
  onMoveToStart?: (index: number) => void;
  isAdding?: boolean;
}

/** Without `onAdd` and `onRemove`, the tiles are read-only. A tap opens the full-size viewer. */
export function PhotoTiles({
  images,
  maxCount = Infinity,
  onAdd,
  onRemove,
  onMoveToStart,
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
              style={[styles.cornerTarget, styles.topRight]}>
              <View style={styles.badge}>
                <Icon name="close" size={16} />
              </View>
            </Touchable>
          )}
          {onMoveToStart && images.length > 1 && index === 0 && (
            <View style={[styles.cornerTarget, styles.bottomLeft]}>
              <View style={styles.badge}>
                <Icon name="star" size={16} color="primary" />
              </View>
            </View>
          )}
          {onMoveToStart && index > 0 && (
            <Touchable
              aria-label={t('common.photos.moveToStart', {number: index + 1})}
              onPress={() => onMoveToStart(index)}
              style={[styles.cornerTarget, styles.bottomLeft]}>
              <View style={styles.badge}>
                <Icon name="star-outline" size={16} />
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
  topRight: {top: -spacing.sm, right: -spacing.sm},
  bottomLeft: {bottom: -spacing.sm, left: -spacing.sm},
  cornerTarget: {
    position: 'absolute',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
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
