import {useTranslation} from 'react-i18next';

import {useItemsByName} from '../../services/content/useItemsByName';
import {useRefresh} from '../../services/sync/useRefresh';
import {ItemList} from '../../ui/lists/ItemList';
import {StackScreen} from '../../ui/screens/StackScreen';
import {EmptyState} from '../../ui/states/EmptyState';
import {TourCard} from './TourCard';

export function TourListScreen() {
  const {t} = useTranslation();
  const toursQuery = useItemsByName('tour');
  const {isRefreshing, refresh} = useRefresh();

  return (
    <StackScreen title={t('tours.title')}>
      <ItemList
        items={toursQuery.data}
        query={toursQuery}
        renderItem={tour => <TourCard tour={tour} />}
        onRefresh={refresh}
        isRefreshing={isRefreshing}
        emptyState={
          <EmptyState
            icon="globe-outline"
            title={t('tours.emptyTitle')}
            message={t('tours.emptyMessage')}
            action={{
              label: t('tours.refresh'),
              onPress: refresh,
              isPending: isRefreshing,
            }}
          />
        }
      />
    </StackScreen>
  );
}
