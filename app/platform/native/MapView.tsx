import {useState} from 'react';
import {type LayoutChangeEvent, Platform, StyleSheet, View} from 'react-native';
import NativeMapView, {type MapPressEvent} from 'react-native-maps';

import type {MapViewProps} from '../map';
import {MarkerOverlay, PolylineOverlay, TileOverlay} from './MapLayers';
import {getRegion, type MapSize} from './mapRegion';
import {useMapRegion} from './useMapRegion';

export function MapView({
  ref,
  accessibilityLabel,
  initialCamera,
  tileLayer,
  backgroundColor,
  markers,
  polylines = [],
  isInteractive,
  onViewportChange,
  onMarkerPress,
  onPress,
}: MapViewProps) {
  const [size, setSize] = useState<MapSize | null>(null);
  const {mapRef, applyPendingCamera, reportRegion} = useMapRegion({
    ref,
    initialCamera,
    size,
    onViewportChange,
  });

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0)
      setSize({width: layout.width, height: layout.height});
  }

  function handlePress({
    nativeEvent: {action, coordinate},
  }: MapPressEvent): void {
    // A marker's press event bubbles to the map.
    if (action !== 'marker-press')
      onPress?.({lat: coordinate.latitude, lon: coordinate.longitude});
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, {backgroundColor}]}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={handleLayout}
      testID="map-frame">
      {size && (
        <NativeMapView
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          accessibilityLabel={accessibilityLabel}
          initialRegion={getRegion(initialCamera, size)}
          // Apple Maps has no empty type. The tile overlay replaces its content instead.
          mapType={Platform.OS === 'android' ? 'none' : 'standard'}
          rotateEnabled={false}
          pitchEnabled={false}
          showsCompass={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onMapReady={applyPendingCamera}
          onRegionChangeComplete={reportRegion}
          onMarkerPress={event => onMarkerPress?.(event.nativeEvent.id)}
          onPress={handlePress}>
          {/* An overlay keeps the tiles of its previous URL, so each layer mounts its own. */}
          <TileOverlay key={tileLayer.cacheDirectory} layer={tileLayer} />
          {polylines.map((polyline, index) => (
            // iOS draws overlays in the order of mounting, so lines mount again after a new tile overlay.
            <PolylineOverlay
              key={`${tileLayer.cacheDirectory}/${polyline.id}`}
              polyline={polyline}
              zIndex={index}
            />
          ))}
          {markers.map(marker => (
            <MarkerOverlay key={marker.id} marker={marker} />
          ))}
        </NativeMapView>
      )}
    </View>
  );
}
