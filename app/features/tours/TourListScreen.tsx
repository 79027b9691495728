import {useTranslation} from 'react-i18next';

import {useItemsByName} from '../../services/content/useItemsByName';
import {ItemList} from '../../ui/lists/ItemList';
import {StackScreen} from '../../ui/screens/StackScreen';
import {EmptyState} from '../../ui/states/EmptyState';
import {useManualSync} from '../sync/useManualSync';
import {useSyncAction} from '../sync/useSyncAction';
import {TourCard} from './TourCard';

export function TourListScreen() {
  const {t} = useTranslation();
  const toursQuery = useItemsByName('tour');
  const runSync = useManualSync();
  const syncAction = useSyncAction(t('tours.refresh'));

  return (
    <StackScreen title={t('tours.title')}>
      <ItemList
        items={toursQuery.data}
        query={toursQuery}
        renderItem={tour => <TourCard tour={tour} />}
        onRefresh={runSync}
        emptyState={
          <EmptyState
            icon="globe-outline"
            title={t('tours.emptyTitle')}
            message={t('tours.emptyMessage')}
            action={syncAction}
          />
        }
      />
    </StackScreen>
  );
}
