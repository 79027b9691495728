import type {TileLayer} from '@townbell/domain/geo/tiles';
import {useMemo} from 'react';
import {View} from 'react-native';

import type {MapViewProps} from '../../platform/map';
import {usePlatform} from '../../platform/PlatformContext';
import {useMunicipality} from '../../services/content/useMunicipality';
import {useIsConnected} from '../../services/device/useIsConnected';
import {
  getTileCacheDirectory,
  getTileUrlTemplate,
} from '../../services/tiles/tilePaths';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {useTheme} from '../../styles/theme';
import {Text} from '../Text';

export const TOWN_ZOOM = 15;
export const STREET_ZOOM = 17;

export interface TownMapProps extends Omit<
  MapViewProps,
  'tileLayer' | 'backgroundColor' | 'isInteractive'
> {
  layer?: TileLayer;
  isInteractive?: boolean;
  /** Lifts the attribution above a panel that covers the bottom of the map. */
  attributionOffset?: number;
}

/** The platform's map with the municipality's cached tiles and their attribution. It fills its parent. */
export function TownMap({
  layer = 'standard',
  isInteractive = true,
  attributionOffset = 0,
  ...mapProps
}: TownMapProps) {
  const {apiUrl, components} = usePlatform();
  const {colors} = useTheme();
  const styles = useStyles();
  const tileSource = useMunicipality()?.tileSources[layer];
  const isConnected = useIsConnected();
  const maxZoom = tileSource?.maxZoom ?? STREET_ZOOM;
  const tileSizePx = tileSource?.tileSizePx;
  const tileLayer = useMemo(
    () => ({
      urlTemplate: getTileUrlTemplate(apiUrl, layer),
      cacheDirectory: getTileCacheDirectory(layer),
      maxZoom,
      tileSizePx,
      isOffline: !isConnected,
    }),
    [apiUrl, layer, maxZoom, tileSizePx, isConnected],
  );

  return (
    <View style={styles.container}>
      <components.MapView
        {...mapProps}
        tileLayer={tileLayer}
        backgroundColor={colors.neutralContainer}
        isInteractive={isInteractive}
      />
      {tileSource && (
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.2}
          style={[styles.attribution, {bottom: attributionOffset}]}>
          {tileSource.attribution}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius, spacing}) => ({
  container: {flex: 1},
  attribution: {
    position: 'absolute',
    right: 0,
    maxWidth: '80%',
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radius.image,
    fontSize: 10,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
