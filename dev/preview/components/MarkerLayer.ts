import {Asset} from 'expo-asset';
import * as L from 'leaflet';

import type {MapMarker, MarkerIcon} from '../../../app/platform/map';
import {toLatLng} from './leafletGeometry';

const Z_INDEX_STEP = 1000;

function createIcon({source, width, height, anchor}: MarkerIcon): L.Icon {
  return L.icon({
    iconUrl: Asset.fromModule(source).uri,
    iconSize: [width, height],
    iconAnchor: [width / 2, anchor === 'center' ? height / 2 : height],
  });
}

/** Keeps one labelled image per marker id, so that an update neither flickers nor moves the focus. */
export class MarkerLayer {
  private readonly markersById = new Map<string, L.Marker>();

  constructor(
    private readonly map: L.Map,
    private readonly onPress: ((markerId: string) => void) | null,
  ) {}

  update(markers: readonly MapMarker[]) {
    const markerIds = new Set(markers.map(marker => marker.id));
    for (const [id, leafletMarker] of this.markersById) {
      if (markerIds.has(id)) continue;
      leafletMarker.remove();
      this.markersById.delete(id);
    }
    for (const marker of markers) {
      const leafletMarker = this.markersById.get(marker.id) ?? this.add(marker);
      leafletMarker
        .setLatLng(toLatLng(marker))
        .setZIndexOffset((marker.zIndex ?? 0) * Z_INDEX_STEP)
        .setIcon(createIcon(marker.icon));
      const element = leafletMarker.getElement();
      element?.setAttribute('alt', marker.accessibilityLabel);
      element?.setAttribute('data-lat', String(marker.lat));
      element?.setAttribute('data-lon', String(marker.lon));
    }
  }

  private add(marker: MapMarker): L.Marker {
    const isButton = this.onPress !== null;
    const leafletMarker = L.marker(toLatLng(marker), {
      icon: createIcon(marker.icon),
      interactive: isButton,
      keyboard: isButton,
      autoPanOnFocus: false,
    })
      .on('click keypress', () => this.onPress?.(marker.id))
      .addTo(this.map);
    this.markersById.set(marker.id, leafletMarker);
    return leafletMarker;
  }
}
