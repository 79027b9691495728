import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../ui/states/EmptyState';
import {useSyncRetry} from '../sync/useSyncRetry';

export function NoNewsState() {
  const {t} = useTranslation();
  const syncAction = useSyncRetry();

  return (
    <EmptyState
      icon="newspaper-outline"
      title={t('news.emptyTitle')}
      message={t('news.emptyMessage')}
      action={{...syncAction, label: t('sync.checkNow')}}
      actionVariant="tinted"
    />
  );
}
