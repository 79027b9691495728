import {ROUTE_TYPES, type RouteType} from '@townbell/domain/content/route';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useItemsByName} from '../../services/content/useItemsByName';
import {useRefresh} from '../../services/sync/useRefresh';
import {Chip} from '../../ui/Chip';
import {ChipRow} from '../../ui/ChipRow';
import {ItemList} from '../../ui/lists/ItemList';
import {StackScreen} from '../../ui/screens/StackScreen';
import {EmptyState} from '../../ui/states/EmptyState';
import {RouteRow} from './RouteRow';
import {ROUTE_TYPE_ICONS} from './routeTypeIcons';

export function RouteListScreen() {
  const {t} = useTranslation();
  const routesQuery = useItemsByName('route');
  const {isRefreshing, refresh} = useRefresh();
  const [selectedType, setSelectedType] = useState<RouteType | null>(null);
  const routes = routesQuery.data?.filter(
    ({type}) => selectedType === null || type === selectedType,
  );

  const emptyState =
    selectedType && routesQuery.data?.length ? (
      <EmptyState
        icon={ROUTE_TYPE_ICONS[selectedType]}
        title={t(`routes.noneOfType.${selectedType}`)}
        message={t('routes.noneOfTypeMessage')}
        action={{
          label: t('routes.showAll'),
          onPress: () => setSelectedType(null),
        }}
      />
    ) : (
      <EmptyState
        icon="trail-sign-outline"
        title={t('routes.emptyTitle')}
        message={t('routes.emptyMessage')}
        action={{
          label: t('routes.refresh'),
          onPress: refresh,
          isPending: isRefreshing,
        }}
      />
    );

  return (
    <StackScreen title={t('routes.title')}>
      <ChipRow accessibilityLabel={t('routes.filter')}>
        <Chip
          label={t('routes.all')}
          isSelected={selectedType === null}
          onPress={() => setSelectedType(null)}
        />
        {ROUTE_TYPES.map(type => (
          <Chip
            key={type}
            label={t(`routes.types.${type}`)}
            icon={ROUTE_TYPE_ICONS[type]}
            isSelected={type === selectedType}
            onPress={() => setSelectedType(type)}
          />
        ))}
      </ChipRow>
      <ItemList
        items={routes}
        query={routesQuery}
        renderItem={route => <RouteRow route={route} />}
        onRefresh={refresh}
        isRefreshing={isRefreshing}
        emptyState={emptyState}
      />
    </StackScreen>
  );
}
