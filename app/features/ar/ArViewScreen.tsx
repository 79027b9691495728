import {useQuery} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {usePlatform} from '../../platform/PlatformContext';
import {usePermission} from '../../services/device/usePermission';
import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';
import {FallbackScreen} from '../../ui/screens/FallbackScreen';
import {StackScreen} from '../../ui/screens/StackScreen';
import {PermissionState} from '../../ui/states/PermissionState';
import {ArCameraView} from './ArCameraView';
import {NearbyPlaceList} from './NearbyPlaceList';
import {useSurroundings} from './useSurroundings';

export function ArViewScreen() {
  const {t} = useTranslation();
  const {orientation} = usePlatform();
  const camera = usePermission('camera');
  const location = usePermission('location');
  const compassQuery = useQuery({
    queryKey: ['hasCompass'],
    queryFn: () => orientation.isAvailable(),
    networkMode: 'always',
  });
  const hasCompass = compassQuery.data === true;

  if (compassQuery.isPending || !camera.status || !location.status)
    return <StackScreen title={t('ar.title')}>{null}</StackScreen>;
  // Without a compass the camera is not used, so its permission is not asked for.
  if (hasCompass && !camera.isGranted)
    return <PermissionScreen name="camera" />;
  if (!location.isGranted) return <PermissionScreen name="location" />;
  return <SurroundingsScreen hasCompass={hasCompass} />;
}

function PermissionScreen({name}: {name: 'camera' | 'location'}) {
  const {t} = useTranslation();
  const {status, openSettings} = usePermission(name);
  // Android reports a denied permission as requestable, so the settings are offered in that state too.
  const settingsButton = status !== 'blocked' && (
    <Button
      fill
      variant="text"
      label={t('common.openSettings')}
      onPress={() => void openSettings()}
    />
  );

  return (
    <StackScreen title={t('ar.title')} bottomBar={settingsButton}>
      <PermissionState
        permission={name}
        title={t(`ar.${name}.title`)}
        message={t(`ar.${name}.message`)}
      />
    </StackScreen>
  );
}

function SurroundingsScreen({hasCompass}: {hasCompass: boolean}) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const surroundings = useSurroundings();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const openPlace = useCallback(
    (placeId: string) => navigation.navigate('PlaceDetail', {placeId}),
    [navigation],
  );

  if (surroundings.placesQuery.error)
    return (
      <FallbackScreen query={surroundings.placesQuery} title={t('ar.title')} />
    );
  if (hasCompass && !hasCameraFailed) {
    return (
      <ArCameraView
        surroundings={surroundings}
        onPlacePress={openPlace}
        onCameraError={() => setHasCameraFailed(true)}
      />
    );
  }

  const notice = hasCameraFailed ? (
    <Banner
      isAlert
      tone="warning"
      message={t('ar.cameraFailed')}
      action={{
        label: t('common.retry'),
        onPress: () => setHasCameraFailed(false),
      }}
    />
  ) : (
    <Banner tone="info" icon="compass-outline" message={t('ar.noCompass')} />
  );
  return (
    <StackScreen title={t('ar.title')}>
      <NearbyPlaceList
        surroundings={surroundings}
        header={notice}
        onPlacePress={openPlace}
      />
    </StackScreen>
  );
}
