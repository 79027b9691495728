import {ROUTE_TYPES, type RouteType} from '@townbell/domain/content/route';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useItemsByName} from '../../services/content/useItemsByName';
import {FilterChips} from '../../ui/FilterChips';
import {ItemList} from '../../ui/lists/ItemList';
import {StackScreen} from '../../ui/screens/StackScreen';
import {EmptyState} from '../../ui/states/EmptyState';
import {useManualSync} from '../sync/useManualSync';
import {useSyncAction} from '../sync/useSyncAction';
import {RouteRow} from './RouteRow';
import {ROUTE_TYPE_ICONS} from './routeTypeIcons';

export function RouteListScreen() {
  const {t} = useTranslation();
  const routesQuery = useItemsByName('route');
  const runSync = useManualSync();
  const syncAction = useSyncAction(t('routes.refresh'));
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
        action={syncAction}
      />
    );

  return (
    <StackScreen title={t('routes.title')}>
      <FilterChips
        accessibilityLabel={t('routes.filter')}
        options={ROUTE_TYPES.map(type => ({
          value: type,
          label: t(`routes.types.${type}`),
          icon: ROUTE_TYPE_ICONS[type],
        }))}
        value={selectedType}
        onChange={setSelectedType}
      />
      <ItemList
        items={routes}
        query={routesQuery}
        renderItem={route => <RouteRow route={route} />}
        onRefresh={runSync}
        emptyState={emptyState}
      />
    </StackScreen>
  );
}
