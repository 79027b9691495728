import {useTranslation} from 'react-i18next';

import {ApiError} from '../../../services/api/ApiError';
import {useIsConnected} from '../../../services/device/useIsConnected';
import {Banner} from '../../../ui/Banner';

interface RefreshFailureBannerProps {
  error: Error;
  onRetry: () => void;
}

export function RefreshFailureBanner({
  error,
  onRetry,
}: RefreshFailureBannerProps) {
  const {t} = useTranslation();
  const isConnected = useIsConnected();

  if (!isConnected)
    return (
      <Banner
        icon="cloud-offline-outline"
        message={t('reports.list.offline')}
      />
    );
  return (
    <Banner
      tone="warning"
      message={t(
        error instanceof ApiError
          ? 'reports.list.refreshFailed'
          : 'reports.writeFailed',
      )}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
