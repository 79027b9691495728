import {createListPageSchema} from '@townbell/domain/api/listPage';
import {routeSchema} from '@townbell/domain/content/route';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {joinDetails} from '../../../ui/format/joinDetails';
import {RowCard} from '../../../ui/RowCard';
import {RouteThumbnail} from '../../routes/RouteThumbnail';
import {ContentListScreen} from '../ContentListScreen';
import {useRouteFigures} from './useRouteFigures';

const routePageSchema = createListPageSchema(routeSchema);
/** Each route carries up to 5,000 points. */
const PAGE_QUERY = {limit: 15};

export function StaffRouteListScreen({
  navigation,
}: RootScreenProps<'StaffRouteList'>) {
  const {t} = useTranslation();
  const formatFigures = useRouteFigures();
  return (
    <ContentListScreen
      collection="routes"
      icon="trail-sign-outline"
      pageSchema={routePageSchema}
      query={PAGE_QUERY}
      onAdd={() => navigation.navigate('RouteEditor')}
      renderItem={route => (
        <RowCard
          hasChevron
          title={route.name}
          subtitle={joinDetails(
            t(`routes.types.${route.type}`),
            formatFigures(route),
          )}
          leading={<RouteThumbnail route={route} size={64} />}
          onPress={() =>
            navigation.navigate('RouteEditor', {routeId: route.id})
          }
        />
      )}
    />
  );
}
