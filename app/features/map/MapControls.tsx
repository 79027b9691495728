import type {TileLayer} from '@townbell/domain/geo/tiles';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {FloatingPill} from '../../ui/FloatingPill';
import {IconButton} from '../../ui/IconButton';
import {Row, Stack} from '../../ui/Stack';
import {useAnnouncement} from '../../ui/useAnnouncement';
import {PlaceRow} from '../places/PlaceRow';
import type {MapPlace} from './placeFilter';

interface MapControlsProps {
  selectedPlace: MapPlace | undefined;
  layer: TileLayer;
  onLayerChange: (layer: TileLayer) => void;
  onLocate: () => void;
}

/** The buttons and the place card at the bottom of the map. */
export function MapControls({
  selectedPlace,
  layer,
  onLayerChange,
  onLocate,
}: MapControlsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const otherLayer = layer === 'standard' ? 'satellite' : 'standard';
  useAnnouncement(selectedPlace?.name ?? null);

  return (
    <Stack gutter justify="flex-end" fill style={styles.controls}>
      <Row align="flex-end" style={styles.passThrough}>
        <Row wrap fill style={styles.passThrough}>
          <FloatingPill
            icon="scan-outline"
            label={t('map.arView')}
            onPress={() => navigation.navigate('ArView')}
          />
          <FloatingPill
            icon="trail-sign-outline"
            label={t('map.routes')}
            onPress={() => navigation.navigate('RouteList')}
          />
        </Row>
        <Stack gap="sm">
          <IconButton
            variant="floating"
            icon={layer === 'standard' ? 'layers-outline' : 'layers'}
            accessibilityLabel={t(`map.showLayer.${otherLayer}`)}
            onPress={() => onLayerChange(otherLayer)}
          />
          <IconButton
            variant="floating"
            icon="locate-outline"
            accessibilityLabel={t('map.location.locate')}
            onPress={onLocate}
          />
        </Stack>
      </Row>
      {selectedPlace && <PlaceRow place={selectedPlace} style={styles.card} />}
    </Stack>
  );
}

const useStyles = createThemedStyles(({radius, shadows, spacing}) => ({
  // The padding leaves the tile attribution visible.
  controls: {paddingBottom: spacing.xl, pointerEvents: 'box-none'},
  passThrough: {pointerEvents: 'box-none'},
  card: {borderRadius: radius.panel, boxShadow: shadows.floating},
}));
