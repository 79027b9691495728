import type {Route} from '@townbell/domain/content/route';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../navigation/routes';
import {useContentItem} from '../../services/content/useContentItem';
import {Button} from '../../ui/Button';
import {POSITION_ICON} from '../../ui/map/markerIcons';
import {TownMap} from '../../ui/map/TownMap';
import {useMapCamera} from '../../ui/map/useMapCamera';
import {BOTTOM_PANEL_OVERLAP, BottomPanel} from '../../ui/screens/BottomPanel';
import {FallbackScreen} from '../../ui/screens/FallbackScreen';
import {FloatingHeader} from '../../ui/screens/FloatingHeader';
import {Screen} from '../../ui/screens/Screen';
import {StatusBarScrim} from '../../ui/screens/StatusBarScrim';
import {RouteSummary} from './RouteSummary';
import {useRouteFollowing} from './useRouteFollowing';
import {useRouteLayers} from './useRouteLayers';

export function RouteDetailScreen({route}: RootScreenProps<'RouteDetail'>) {
  const routeQuery = useContentItem('route', route.params.routeId);

  if (routeQuery.isError || !routeQuery.data)
    return <FallbackScreen query={routeQuery} />;
  return <RouteDetails key={routeQuery.data.id} route={routeQuery.data} />;
}

function RouteDetails({route}: {route: Route}) {
  const {t} = useTranslation();
  const {line, polylines, markers, overviewCamera} = useRouteLayers(route);
  const {mapRef, moveCamera} = useMapCamera();
  const following = useRouteFollowing(line, overviewCamera, moveCamera);
  const {markerPosition, isFollowing} = following;
  const positionMarker = markerPosition && {
    id: 'position',
    lat: markerPosition.lat,
    lon: markerPosition.lon,
    icon: POSITION_ICON,
    accessibilityLabel: t('routes.position'),
    zIndex: 1,
  };

  return (
    <Screen
      bottomBar={
        isFollowing ? (
          <Button
            fill
            variant="tinted"
            icon="stop"
            label={t('routes.stopFollowing')}
            onPress={following.stopFollowing}
          />
        ) : (
          <Button
            fill
            icon="navigate"
            label={t('routes.follow')}
            onPress={following.startFollowing}
          />
        )
      }>
      <StatusBarScrim />
      <FloatingHeader />
      <TownMap
        ref={mapRef}
        accessibilityLabel={t('routes.map', {name: route.name})}
        initialCamera={overviewCamera}
        polylines={polylines}
        markers={positionMarker ? [...markers, positionMarker] : markers}
        attributionOffset={BOTTOM_PANEL_OVERLAP}
        onViewportChange={following.recordZoom}
      />
      <BottomPanel>
        <RouteSummary route={route} line={line} following={following} />
      </BottomPanel>
    </Screen>
  );
}
