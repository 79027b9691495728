import type {Coordinates} from '@townbell/domain/geo/coordinates';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MarkerIcon} from '../../platform/map';
import {radius, spacing} from '../../styles/tokens';
import {PIN_ICON} from './markerIcons';
import {STREET_ZOOM, TownMap} from './TownMap';

interface MapPreviewProps {
  center: Coordinates;
  accessibilityLabel: string;
  /** Null shows the map without a marker. */
  icon?: MarkerIcon | null;
  /** A FloatingPill for the top corner. */
  action?: ReactNode;
}

/** A static map of one point's surroundings. */
export function MapPreview({
  center: {lat, lon},
  accessibilityLabel,
  icon = PIN_ICON,
  action,
}: MapPreviewProps) {
  return (
    <View style={styles.frame}>
      <TownMap
        key={`${lat},${lon}`}
        accessibilityLabel={accessibilityLabel}
        initialCamera={{center: {lat, lon}, zoom: STREET_ZOOM}}
        markers={
          icon ? [{id: 'center', lat, lon, icon, accessibilityLabel}] : []
        }
        isInteractive={false}
      />
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {height: 180, overflow: 'hidden', borderRadius: radius.card},
  action: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});
