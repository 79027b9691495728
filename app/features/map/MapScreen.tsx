import type {TileLayer} from '@townbell/domain/geo/tiles';
import type {Municipality} from '@townbell/domain/municipality/municipality';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {TabScreenProps} from '../../navigation/routes';
import {useMunicipality} from '../../services/content/useMunicipality';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {spacing} from '../../styles/tokens';
import {Screen} from '../../ui/screens/Screen';
import {StatusBarScrim} from '../../ui/screens/StatusBarScrim';
import {TownDataGate} from '../sync/TownDataGate';
import {MapControls} from './MapControls';
import {MapFilterChips} from './MapFilterChips';
import {MapSearchField} from './MapSearchField';
import {NoMatchNotice} from './NoMatchNotice';
import {PlaceList} from './PlaceList';
import {PlaceMap} from './PlaceMap';
import {PlaceSuggestions} from './PlaceSuggestions';
import {useMapScreen} from './useMapScreen';

export function MapScreen(props: TabScreenProps<'Map'>) {
  const {t} = useTranslation();
  const municipality = useMunicipality();
  return (
    <TownDataGate title={t('navigation.tabs.Map')}>
      {municipality && <MapContent municipality={municipality} {...props} />}
    </TownDataGate>
  );
}

function MapContent({
  municipality,
  ...screenProps
}: TabScreenProps<'Map'> & {municipality: Municipality}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [layer, setLayer] = useState<TileLayer>('standard');
  const {placesQuery, matchingPlaces, selectedPlace, viewMode, mapRef, ...map} =
    useMapScreen(municipality, screenProps);
  // The list has the error state.
  const isListShown = viewMode === 'list' || placesQuery.isError;
  const hasNoMatch = placesQuery.isSuccess && matchingPlaces.length === 0;

  function renderBody() {
    if (isListShown)
      return <PlaceList places={matchingPlaces} placesQuery={placesQuery} />;
    if (viewMode === 'suggestions' && !hasNoMatch)
      return (
        <PlaceSuggestions places={matchingPlaces} onSelect={map.focusPlace} />
      );
    return (
      <>
        {hasNoMatch && (
          <NoMatchNotice hasPlaces={placesQuery.data.length > 0} />
        )}
        <MapControls
          selectedPlace={selectedPlace}
          layer={layer}
          onLayerChange={setLayer}
          onLocate={map.locateUser}
        />
      </>
    );
  }

  return (
    <Screen>
      <View
        style={[
          styles.overlay,
          {paddingTop: insets.top + spacing.sm},
          isListShown ? styles.opaque : styles.passThrough,
        ]}>
        <StatusBarScrim />
        <MapSearchField onSubmit={map.showMatches} />
        <MapFilterChips isFloating={!isListShown} />
        {renderBody()}
      </View>
      {/* The map stays mounted behind the list, and so keeps its camera. */}
      <View
        aria-hidden={isListShown}
        // Flattening this view would move the native map to another parent, which restarts it on Android.
        collapsable={false}
        style={StyleSheet.absoluteFill}>
        <PlaceMap
          municipality={municipality}
          places={map.markedPlaces}
          selectedPlace={selectedPlace}
          layer={layer}
          mapRef={mapRef}
          moveCamera={map.moveCamera}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // It precedes the map, so that screen readers reach the search field first.
  overlay: {flex: 1, zIndex: 1, gap: spacing.xs},
  opaque: {backgroundColor: colors.background},
  passThrough: {pointerEvents: 'box-none'},
}));
