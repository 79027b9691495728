import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {usePlatform} from '../../platform/PlatformContext';
import {useIsScreenActive} from '../../services/device/useIsScreenActive';
import {IconButton} from '../../ui/IconButton';
import {FloatingHeader} from '../../ui/screens/FloatingHeader';
import {Screen} from '../../ui/screens/Screen';
import {StatusBarScrim} from '../../ui/screens/StatusBarScrim';
import {BottomSheet} from '../../ui/sheets/BottomSheet';
import {AimingHints} from './AimingHints';
import {ArFooter} from './ArFooter';
import {ArLabelLayer} from './ArLabelLayer';
import {CompassPill} from './CompassPill';
import {NearbyPlaceList} from './NearbyPlaceList';
import {useCameraDirection} from './useCameraDirection';
import type {Surroundings} from './useSurroundings';
import {useSurroundingsTexts} from './useSurroundingsTexts';

interface ArCameraViewProps {
  surroundings: Surroundings;
  onPlacePress: (placeId: string) => void;
  onCameraError: () => void;
}

export function ArCameraView({
  surroundings,
  onPlacePress,
  onCameraError,
}: ArCameraViewProps) {
  const {t} = useTranslation();
  const {components} = usePlatform();
  const navigation = useRootNavigation();
  const isActive = useIsScreenActive();
  const direction = useCameraDirection(isActive);
  const {summary} = useSurroundingsTexts(surroundings);
  const [isListVisible, setIsListVisible] = useState(false);

  function openListedPlace(placeId: string): void {
    setIsListVisible(false);
    onPlacePress(placeId);
  }

  return (
    <Screen>
      <StatusBarScrim />
      <FloatingHeader
        leading={
          <IconButton
            icon="close"
            variant="floating"
            accessibilityLabel={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        }>
        <CompassPill direction={direction} />
      </FloatingHeader>
      <View style={styles.camera}>
        <components.CameraPreview isActive={isActive} onError={onCameraError} />
        <ArLabelLayer
          places={surroundings.places}
          direction={direction}
          onPlacePress={onPlacePress}
        />
        <AimingHints places={surroundings.places} direction={direction} />
      </View>
      <ArFooter
        surroundings={surroundings}
        onListPress={() => setIsListVisible(true)}
      />
      <BottomSheet
        isFullHeight
        isVisible={isListVisible}
        title={summary}
        onClose={() => setIsListVisible(false)}>
        <NearbyPlaceList
          surroundings={surroundings}
          onPlacePress={openListedPlace}
        />
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({camera: {flex: 1, overflow: 'hidden'}});
