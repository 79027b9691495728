import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../ui/states/EmptyState';
import {useSyncAction} from '../sync/useSyncAction';

export function NoNewsState() {
  const {t} = useTranslation();
  const syncAction = useSyncAction(t('sync.checkNow'));

  return (
    <EmptyState
      icon="newspaper-outline"
      title={t('news.emptyTitle')}
      message={t('news.emptyMessage')}
      action={syncAction}
      actionVariant="tinted"
    />
  );
}
