import type {Coordinates} from '@townbell/domain/geo/coordinates';
import type {TileLayer} from '@townbell/domain/geo/tiles';
import type {Municipality} from '@townbell/domain/municipality/municipality';
import {memo, type Ref, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';

import type {
  MapCamera,
  MapHandle,
  MapMarker,
  MarkerIcon,
} from '../../platform/map';
import {usePosition} from '../../services/device/usePosition';
import {getInitialCamera} from '../../ui/map/mapCameras';
import {
  PLACE_MARKER_ICONS,
  POSITION_ICON,
  SELECTED_PLACE_MARKER_ICONS,
} from '../../ui/map/markerIcons';
import {TownMap} from '../../ui/map/TownMap';
import {useMarkerClusters} from '../../ui/map/useMarkerClusters';
import {selectPlace} from './mapSlice';
import {OverlappingPlacesSheet} from './OverlappingPlacesSheet';
import type {MapPlace} from './placeFilter';

const POSITION_MARKER_ID = 'user/position';

/** Clusters lie at 0. The position lies below the places, so that it takes no press from them. */
const Z_INDEX = {position: 1, place: 2, selectedPlace: 3};

interface PlaceMapProps {
  municipality: Municipality;
  places: readonly MapPlace[];
  selectedPlace: MapPlace | undefined;
  layer: TileLayer;
  mapRef: Ref<MapHandle>;
  moveCamera: (camera: MapCamera) => void;
}

function createMarker(
  {id, lat, lon, name}: Coordinates & {id: string; name: string},
  icon: MarkerIcon,
  zIndex: number,
): MapMarker {
  return {id, lat, lon, icon, accessibilityLabel: name, zIndex};
}

/** Memoized, so that a keystroke in the search field does not render the markers. */
export const PlaceMap = memo(function PlaceMap({
  municipality,
  places,
  selectedPlace,
  layer,
  mapRef,
  moveCamera,
}: PlaceMapProps) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {position} = usePosition();
  const [overlappingIds, setOverlappingIds] = useState<Set<string> | null>(
    null,
  );
  const placeMarkers = useMemo(
    () =>
      places.map(place =>
        createMarker(place, PLACE_MARKER_ICONS[place.category], Z_INDEX.place),
      ),
    [places],
  );
  const getClusterLabel = useCallback(
    (count: number) => t('map.placeCount', {count}),
    [t],
  );

  function changeSelection(placeId: string | null): void {
    Keyboard.dismiss();
    dispatch(selectPlace(placeId));
  }

  const {markers, ...clusterProps} = useMarkerClusters({
    markers: placeMarkers,
    positionMarker:
      position &&
      createMarker(
        {...position, id: POSITION_MARKER_ID, name: t('map.location.marker')},
        POSITION_ICON,
        Z_INDEX.position,
      ),
    selectedPoint: selectedPlace,
    getClusterLabel,
    moveCamera,
    onMarkerPress: changeSelection,
    onOverlapPress: placeIds => setOverlappingIds(new Set(placeIds)),
  });

  // The selected place is drawn even while it is part of a cluster.
  const visibleMarkers = markers.filter(({id}) => id !== selectedPlace?.id);
  if (selectedPlace) {
    const icon = SELECTED_PLACE_MARKER_ICONS[selectedPlace.category];
    visibleMarkers.push(
      createMarker(selectedPlace, icon, Z_INDEX.selectedPlace),
    );
  }

  return (
    <>
      <TownMap
        {...clusterProps}
        ref={mapRef}
        accessibilityLabel={t('map.label', {town: municipality.name})}
        initialCamera={getInitialCamera(municipality, position)}
        layer={layer}
        markers={visibleMarkers}
        onPress={() => changeSelection(null)}
      />
      {overlappingIds && (
        <OverlappingPlacesSheet
          places={places.filter(({id}) => overlappingIds.has(id))}
          onClose={() => setOverlappingIds(null)}
        />
      )}
    </>
  );
});
