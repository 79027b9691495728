import type {Route} from '@townbell/domain/content/route';
import {getElevationProfile} from '@townbell/domain/routes/routeDrawing';
import type {RouteLine} from '@townbell/domain/routes/routeLine';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Banner} from '../../ui/Banner';
import {useFormatter} from '../../ui/format/useFormatter';
import {Row, Stack} from '../../ui/Stack';
import {usePermissionAction} from '../../ui/states/PermissionState';
import {Text} from '../../ui/Text';
import {DirectionsToStartButton} from './DirectionsToStartButton';
import {ElevationChart} from './ElevationChart';
import {RouteStatusBadge} from './RouteStatusBadge';
import {RouteTypeBadge} from './RouteTypeBadge';
import {useRouteFigures} from './useRouteFigures';
import type {RouteFollowing} from './useRouteFollowing';

function Figure({label, value}: {label: string; value: string}) {
  return (
    <Stack gap="none" accessible style={styles.figure}>
      <Text variant="heading" headingLevel={null}>
        {value}
      </Text>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
    </Stack>
  );
}

interface RouteSummaryProps {
  route: Route;
  line: RouteLine;
  following: RouteFollowing;
}

export function RouteSummary({route, line, following}: RouteSummaryProps) {
  const {t} = useTranslation();
  const {formatDistance, formatMeters} = useFormatter();
  const permissionAction = usePermissionAction('location');
  const {length, ascent} = useRouteFigures(route);
  const profile = useMemo(() => getElevationProfile(line), [line]);
  const start = line.parts[0]?.[0];
  const currentPoint = following.progress?.isOnRoute
    ? following.progress.point
    : null;

  return (
    <Stack gutter>
      {following.isPermissionDenied && (
        <Banner
          isAlert
          tone="warning"
          icon="location-outline"
          message={t('routes.locationDenied')}
          action={permissionAction}
        />
      )}
      <Stack gap="sm">
        <Text variant="title" headingLevel={1}>
          {route.name}
        </Text>
        <Row wrap>
          <RouteTypeBadge type={route.type} />
          <RouteStatusBadge following={following} lengthM={line.lengthM} />
        </Row>
      </Stack>
      <Row wrap align="flex-start">
        {following.isFollowing && currentPoint ? (
          <Figure
            label={t('routes.doneOf', {length})}
            value={formatDistance(currentPoint.distanceM)}
          />
        ) : (
          <Figure label={t('routes.length')} value={length} />
        )}
        {ascent && <Figure label={t('routes.ascent')} value={ascent} />}
        {profile && (
          <Figure
            label={t('routes.highestPoint')}
            value={formatMeters(profile.highestM)}
          />
        )}
      </Row>
      {profile && (
        <ElevationChart
          profile={profile}
          lengthKm={route.lengthKm}
          currentPoint={currentPoint}
        />
      )}
      {route.description ? <Text>{route.description}</Text> : null}
      {start && !currentPoint && (
        <DirectionsToStartButton name={route.name} start={start} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({figure: {flexGrow: 1}});
