import {isWithinMunicipality} from '@townbell/domain/geo/boundingBox';
import type {Coordinates} from '@townbell/domain/geo/coordinates';
import type {Municipality} from '@townbell/domain/municipality/municipality';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {spacing} from '../../styles/tokens';
import {Button} from '../Button';
import {FieldMessage} from '../forms/FieldMessage';
import {IconText} from '../IconText';
import {SearchField} from '../SearchField';
import {Stack} from '../Stack';
import {useAnnouncement} from '../useAnnouncement';
import {LocatorFailureBanner} from './LocatorFailureBanner';
import {PinPickerMap} from './PinPickerMap';
import {PinSearchResults} from './PinSearchResults';
import {STREET_ZOOM} from './TownMap';
import {useMapCamera} from './useMapCamera';
import {usePinDescription} from './usePinDescription';
import {usePinLocator} from './usePinLocator';

interface PinPickerProps {
  initialPin: Coordinates | null;
  municipality: Municipality;
  onConfirm: (pin: Coordinates) => void;
}

/** The content of a full-height sheet. A tap on the map, a place search, the step buttons or the device sets the pin. */
export function PinPicker({
  initialPin,
  municipality,
  onConfirm,
}: PinPickerProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {mapRef, moveCamera} = useMapCamera();
  const zoomRef = useRef(STREET_ZOOM);
  const [pin, setPin] = useState(initialPin);
  const [searchText, setSearchText] = useState('');

  function centerMap(center: Coordinates) {
    // There are no tiles beyond the municipality, so the user could not find the way back.
    if (!isWithinMunicipality(center, municipality.boundingBox)) return;
    moveCamera({center, zoom: Math.max(zoomRef.current, STREET_ZOOM)});
  }

  const locator = usePinLocator(center => {
    setPin(center);
    centerMap(center);
  });
  const {description, isOutside} = usePinDescription(pin);
  const isSearching = searchText.trim() !== '';
  useAnnouncement(
    isOutside ? t('errors.field.outside_municipality') : description,
  );

  function movePin(position: Coordinates) {
    locator.cancel();
    setPin(position);
  }

  function setCenteredPin(position: Coordinates) {
    movePin(position);
    centerMap(position);
  }

  function selectSearchResult(position: Coordinates) {
    Keyboard.dismiss();
    setSearchText('');
    setCenteredPin(position);
  }

  return (
    <>
      <Stack gutter style={styles.search}>
        <SearchField
          placeholder={t('pin.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Stack>
      <View style={styles.fill}>
        <View
          aria-hidden={isSearching}
          // Flattening this view would move the native map to another parent, which restarts it on Android.
          collapsable={false}
          style={styles.fill}>
          <PinPickerMap
            mapRef={mapRef}
            pin={pin}
            townCenter={municipality.center}
            isLocating={locator.isLocating}
            onLocate={locator.locate}
            onPress={movePin}
            onStep={setCenteredPin}
            onViewportChange={({zoom}) => {
              zoomRef.current = zoom;
            }}
          />
        </View>
        {isSearching && (
          <View style={[StyleSheet.absoluteFill, styles.results]}>
            <PinSearchResults
              searchText={searchText}
              onSelect={selectSearchResult}
            />
          </View>
        )}
      </View>
      {!isSearching && (
        <Stack
          gutter
          style={[styles.footer, {paddingBottom: insets.bottom + spacing.md}]}>
          {locator.failure && (
            <LocatorFailureBanner failure={locator.failure} />
          )}
          {isOutside ? (
            <FieldMessage message={t('errors.field.outside_municipality')} />
          ) : (
            <IconText
              icon="location-outline"
              text={description ?? t('pin.hint')}
            />
          )}
          <Button
            label={t('pin.confirm')}
            isDisabled={!pin || isOutside}
            onPress={() => pin && onConfirm(pin)}
          />
        </Stack>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  fill: {flex: 1},
  search: {paddingBottom: spacing.md},
  results: {backgroundColor: colors.background},
  footer: {paddingTop: spacing.md, backgroundColor: colors.surface},
}));
