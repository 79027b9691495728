import {useTranslation} from 'react-i18next';

import {hasErrorCode} from '../../services/api/ApiError';
import {useIsConnected} from '../../services/device/useIsConnected';
import {getErrorMessage} from '../format/getErrorMessage';
import {useAnnouncement} from '../useAnnouncement';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error?: unknown;
  onRetry: () => unknown;
}

export function ErrorState({error, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();
  const isConnected = useIsConnected();
  const isOffline = !isConnected && hasErrorCode(error, 'unreachable');
  const message = isOffline
    ? t('errors.offline.message')
    : getErrorMessage(error, t);
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'errors.offline.title' : 'errors.loadFailed')}
      message={message}
      action={{label: t('common.retry'), onPress: () => void onRetry()}}
    />
  );
}
