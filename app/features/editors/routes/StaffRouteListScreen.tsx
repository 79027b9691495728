import {createListPageSchema} from '@townbell/domain/api/listPage';
import {routeSchema} from '@townbell/domain/content/route';

import type {RootScreenProps} from '../../../navigation/routes';
import {RouteRow} from '../../routes/RouteRow';
import {ContentListScreen} from '../ContentListScreen';

const routePageSchema = createListPageSchema(routeSchema);
/** Each route carries up to 5,000 points. */
const PAGE_QUERY = {limit: 15};

export function StaffRouteListScreen({
  navigation,
}: RootScreenProps<'StaffRouteList'>) {
  return (
    <ContentListScreen
      collection="routes"
      icon="trail-sign-outline"
      pageSchema={routePageSchema}
      query={PAGE_QUERY}
      onAdd={() => navigation.navigate('RouteEditor')}
      renderItem={route => (
        <RouteRow
          route={route}
          onPress={() =>
            navigation.navigate('RouteEditor', {routeId: route.id})
          }
        />
      )}
    />
  );
}
