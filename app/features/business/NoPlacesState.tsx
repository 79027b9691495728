import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../ui/states/EmptyState';

export function NoPlacesState({onRetry}: {onRetry: () => unknown}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="storefront-outline"
      title={t('business.places.emptyTitle')}
      message={t('business.places.emptyMessage')}
      action={{label: t('common.retry'), onPress: () => void onRetry()}}
    />
  );
}
