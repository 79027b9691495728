import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsConnected} from '../../../services/device/useIsConnected';
import {useServices} from '../../../services/ServicesContext';
import {getReportQueue} from '../data/reportQueue';

/** Says why a queued report has not been sent yet. `retry` is present after a failed attempt. */
export function useQueueMessage() {
  const {t} = useTranslation();
  const services = useServices();
  const queue = getReportQueue(services);
  const status = useSyncExternalStore(queue.subscribe, queue.getStatus);
  const isConnected = useIsConnected();

  if (!isConnected) return {message: t('reports.queue.offline')};
  if (status === 'idle' || status === 'sending')
    return {message: t('reports.queue.sending')};
  return {
    message: t(
      status === 'writeFailed'
        ? 'reports.writeFailed'
        : 'reports.queue.sendFailed',
    ),
    retry: {
      label: t('common.retry'),
      onPress: () => void services.jobs.run(queue.send),
    },
  };
}
