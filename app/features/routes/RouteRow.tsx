import type {Route} from '@townbell/domain/content/route';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {joinDetails} from '../../ui/format/joinDetails';
import {RowCard} from '../../ui/RowCard';
import {RouteThumbnail} from './RouteThumbnail';
import {RouteTypeBadge} from './RouteTypeBadge';
import {useRouteFigures} from './useRouteFigures';

export function RouteRow({route}: {route: Route}) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {length, ascent} = useRouteFigures(route);

  return (
    <RowCard
      title={route.name}
      subtitle={joinDetails(length, ascent && t('routes.ascentOf', {ascent}))}
      leading={<RouteThumbnail route={route} />}
      hasChevron
      onPress={() => navigation.navigate('RouteDetail', {routeId: route.id})}>
      <RouteTypeBadge type={route.type} />
    </RowCard>
  );
}
