import * as L from 'leaflet';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import type {MapViewProps} from '../../../app/platform/map';
import {getViewport, moveCamera, toCoordinates} from './leafletGeometry';
import {MarkerLayer} from './MarkerLayer';

const MAX_ZOOM = 21;

/** Creates the map once its container has a size, which a screen in a hidden tab does not have. */
export function useLeafletMap(props: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [instance, setInstance] = useState<{
    map: L.Map;
    markerLayer: MarkerLayer;
  }>();

  const reportViewport = useEffectEvent((map: L.Map) =>
    props.onViewportChange?.(getViewport(map)),
  );
  const reportPress = useEffectEvent((event: L.LeafletMouseEvent) =>
    props.onPress?.(toCoordinates(event.latlng)),
  );
  const reportMarkerPress = useEffectEvent((markerId: string) =>
    props.onMarkerPress?.(markerId),
  );
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    let map: L.Map | undefined;

    function createMap(element: HTMLElement): L.Map {
      const {initialCamera, isInteractive, onMarkerPress} = getProps();
      const createdMap = L.map(element, {
        zoomControl: false,
        attributionControl: false,
        trackResize: false,
        fadeAnimation: false,
        // Leaflet's zoom transition ends in a timer that throws once the map is removed.
        zoomAnimation: false,
        zoomSnap: 0,
        maxZoom: MAX_ZOOM,
        keyboard: isInteractive,
      });
      createdMap.on('moveend', () => reportViewport(createdMap));
      createdMap.on('click', event => reportPress(event));
      moveCamera(createdMap, initialCamera, false);
      const markerLayer = new MarkerLayer(
        createdMap,
        isInteractive && onMarkerPress ? id => reportMarkerPress(id) : null,
      );
      setInstance({map: createdMap, markerLayer});
      return createdMap;
    }

    const observer = new ResizeObserver(() => {
      if (container.clientWidth === 0 || container.clientHeight === 0) return;
      if (map) map.invalidateSize();
      else map = createMap(container);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      map?.remove();
    };
  }, []);

  return {containerRef, ...instance};
}
