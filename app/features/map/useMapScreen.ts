import type {Municipality} from '@townbell/domain/municipality/municipality';
import {useCallback, useEffect} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';

import type {TabScreenProps} from '../../navigation/routes';
import {useBackHandler} from '../../services/device/useBackHandler';
import {useAppSelector} from '../../services/store/useAppSelector';
import {getOverviewCamera, getStreetCamera} from '../../ui/map/mapCameras';
import {useMapCamera} from '../../ui/map/useMapCamera';
import {resetFilter, selectPlace, setViewMode} from './mapSlice';
import type {MapPlace} from './placeFilter';
import {useLocateUser} from './useLocateUser';
import {useMapPlaces} from './useMapPlaces';

export function useMapScreen(
  municipality: Municipality,
  {route, navigation}: TabScreenProps<'Map'>,
) {
  const dispatch = useDispatch();
  const {placesQuery, matchingPlaces, markedPlaces} = useMapPlaces();
  const {viewMode, selectedPlaceId} = useAppSelector(state => state.map);
  const {mapRef, moveCamera} = useMapCamera();
  const locateUser = useLocateUser(municipality, moveCamera);
  // Stale places can lack the requested one.
  const allPlaces = placesQuery.isFetching ? undefined : placesQuery.data;
  const requestedPlaceId = route.params?.placeId;

  const selectedPlace = matchingPlaces.find(({id}) => id === selectedPlaceId);

  useBackHandler(viewMode !== 'map' || selectedPlace !== undefined, () =>
    dispatch(viewMode === 'map' ? selectPlace(null) : setViewMode('map')),
  );

  const focusPlace = useCallback(
    (place: MapPlace) => {
      Keyboard.dismiss();
      dispatch(selectPlace(place.id));
      moveCamera(getStreetCamera(place));
    },
    [dispatch, moveCamera],
  );

  useEffect(() => {
    if (requestedPlaceId === undefined || !allPlaces) return;
    // Clearing the parameter lets the same place be requested again.
    navigation.setParams({placeId: undefined});
    const place = allPlaces.find(({id}) => id === requestedPlaceId);
    if (!place) return;
    dispatch(resetFilter());
    focusPlace(place);
  }, [requestedPlaceId, allPlaces, navigation, dispatch, focusPlace]);

  function showMatches(): void {
    const [firstPlace] = matchingPlaces;
    if (!firstPlace || viewMode !== 'suggestions') return;
    if (matchingPlaces.length === 1) {
      focusPlace(firstPlace);
    } else {
      dispatch(setViewMode('map'));
      moveCamera(getOverviewCamera(matchingPlaces));
    }
  }

  return {
    placesQuery,
    matchingPlaces,
    markedPlaces,
    selectedPlace,
    viewMode,
    mapRef,
    moveCamera,
    focusPlace,
    showMatches,
    locateUser,
  };
}
