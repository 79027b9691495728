import type {TileLayer} from '@townbell/domain/geo/tiles';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {EntryTransition} from '../../ui/EntryTransition';
import {FloatingPill} from '../../ui/FloatingPill';
import {IconButton} from '../../ui/IconButton';
import {Row, Stack} from '../../ui/Stack';
import {useAnnouncement} from '../../ui/useAnnouncement';
import {PlaceRow} from '../places/PlaceRow';
import {SyncProblemBanner} from '../sync/SyncProblemBanner';
import {useSyncProblem} from '../sync/useSyncProblem';
import type {MapPlace} from './placeFilter';

interface MapControlsProps {
  selectedPlace: MapPlace | undefined;
  layer: TileLayer;
  onLayerChange: (layer: TileLayer) => void;
  onLocate: () => void;
}

/** Fills the space below the chips with the map's buttons, the sync banner and the place card. */
export function MapControls({
  selectedPlace,
  layer,
  onLayerChange,
  onLocate,
}: MapControlsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const hasSyncProblem = useSyncProblem() !== null;
  const otherLayer = layer === 'standard' ? 'satellite' : 'standard';
  useAnnouncement(selectedPlace?.name ?? null);

  return (
    <Stack gutter fill justify="flex-end" style={styles.controls}>
      <Row align="flex-start" fill style={styles.passThrough}>
        <Stack fill style={styles.passThrough}>
          {hasSyncProblem && (
            <View style={styles.banner}>
              <SyncProblemBanner />
            </View>
          )}
        </Stack>
        <IconButton
          variant="floating"
          icon={layer === 'standard' ? 'layers-outline' : 'layers'}
          accessibilityLabel={t(`map.showLayer.${otherLayer}`)}
          onPress={() => onLayerChange(otherLayer)}
        />
      </Row>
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

        <IconButton
          variant="floating"
          icon="locate-outline"
          accessibilityLabel={t('map.location.locate')}
          onPress={onLocate}
        />
      </Row>
      {selectedPlace && (
        <EntryTransition key={selectedPlace.id} variant="slide">
          <PlaceRow place={selectedPlace} style={styles.card} />
        </EntryTransition>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({radius, shadows, spacing}) => ({
  // The padding leaves the tile attribution visible.
  controls: {paddingBottom: spacing.xl, pointerEvents: 'box-none'},
  passThrough: {pointerEvents: 'box-none'},
  banner: {borderRadius: radius.card, boxShadow: shadows.floating},
  card: {borderRadius: radius.panel, boxShadow: shadows.floating},
}));
