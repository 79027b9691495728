import type {Coordinates} from '@townbell/domain/geo/coordinates';
import type {TileLayer} from '@townbell/domain/geo/tiles';
import {type Ref, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {MapHandle, MapViewport} from '../../platform/map';
import {spacing} from '../../styles/tokens';
import {IconButton} from '../IconButton';
import {PIN_ICON} from './markerIcons';
import {PinStepButtons} from './PinStepButtons';
import {STREET_ZOOM, TOWN_ZOOM, TownMap} from './TownMap';

interface PinPickerMapProps {
  mapRef: Ref<MapHandle>;
  pin: Coordinates | null;
  townCenter: Coordinates;
  isLocating: boolean;
  onLocate: () => void;
  onPress: (pin: Coordinates) => void;
  onStep: (pin: Coordinates) => void;
  onViewportChange: (viewport: MapViewport) => void;
}

export function PinPickerMap({
  mapRef,
  pin,
  townCenter,
  isLocating,
  onLocate,
  onStep,
  ...mapHandlers
}: PinPickerMapProps) {
  const {t} = useTranslation();
  const [layer, setLayer] = useState<TileLayer>('standard');
  const otherLayer = layer === 'standard' ? 'satellite' : 'standard';
  const markers = useMemo(
    () =>
      pin
        ? [
            {
              ...pin,
              id: 'pin',
              icon: PIN_ICON,
              accessibilityLabel: t('pin.marker'),
            },
          ]
        : [],
    [pin, t],
  );

  return (
    <>
      <TownMap
        {...mapHandlers}
        ref={mapRef}
        accessibilityLabel={t('pin.map')}
        layer={layer}
        initialCamera={{
          center: pin ?? townCenter,
          zoom: pin ? STREET_ZOOM : TOWN_ZOOM,
        }}
        markers={markers}
      />
      <IconButton
        variant="floating"
        icon="layers-outline"
        accessibilityLabel={t(`pin.showLayer.${otherLayer}`)}
        onPress={() => setLayer(otherLayer)}
        style={styles.layerButton}
      />
      <View style={styles.controls}>
        <PinStepButtons pin={pin ?? townCenter} onMove={onStep} />
        <IconButton
          variant="floating"
          icon="locate"
          color="primary"
          accessibilityLabel={t('pin.useMyLocation')}
          isDisabled={isLocating}
          onPress={onLocate}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layerButton: {position: 'absolute', top: spacing.md, right: spacing.gutter},
  controls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.xl,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
