import type {PushTopic} from '@townbell/domain/push/pushMessage';
import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';

import {usePermission} from '../services/device/usePermission';
import {useServices} from '../services/ServicesContext';
import {useSetting} from '../services/settings/useSetting';
import {showToast} from '../ui/showToast';
import {getPushRegistration} from './pushRegistration';

/**
 * `off`: never turned on. `denied`: the system does not allow notifications. `unavailable`: the registration failed.
 * `outdated`: the server still has earlier topics or another language.
 */
export type PushStatus = 'off' | 'denied' | 'unavailable' | 'outdated' | 'on';

export function usePushSubscription() {
  const {t} = useTranslation();
  const services = useServices();
  const registration = getPushRegistration(services);
  const permission = usePermission('notifications');
  const [isEnabled] = useSetting('isPushEnabled');
  const [topics] = useSetting('pushTopics');
  const [token] = useSetting('pushToken');
  const hasFailed = useSyncExternalStore(
    registration.hasFailed.subscribe,
    registration.hasFailed.get,
  );

  function getStatus(): PushStatus {
    if (permission.status === 'blocked') return 'denied';
    if (!isEnabled) return 'off';
    if (permission.status === 'requestable') return 'denied';
    if (!hasFailed) return 'on';
    return token === null ? 'unavailable' : 'outdated';
  }

  async function storeTopics(
    pushTopics: PushTopic[],
    onStored?: (isGranted: boolean) => void,
  ): Promise<void> {
    const isGranted =
      permission.isGranted || (await permission.request()) === 'granted';
    try {
      services.settings.update({isPushEnabled: true, pushTopics});
    } catch {
      showToast(t('failure.settingNotSaved'), 'error');
      return;
    }
    await registration.update();
    onStored?.(isGranted);
  }

  function showResult(isGranted: boolean): void {
    if (!isGranted) showToast(t('notifications.toasts.denied'), 'info');
    else if (registration.hasFailed.get())
      showToast(t('notifications.toasts.unavailable'), 'info');
    else showToast(t('notifications.toasts.enabled'), 'success');
  }

  return {
    status: getStatus(),
    topics,
    /** Shows the system prompt if necessary. After a refusal, the topics apply once the permission is granted. */
    subscribe: (pushTopics: PushTopic[]) =>
      void services.jobs.run(() => storeTopics(pushTopics)),
    /** For a screen that does not show `status`. */
    subscribeWithToast: (pushTopics: PushTopic[]) =>
      void services.jobs.run(() => storeTopics(pushTopics, showResult)),
    retry: () => services.jobs.run(registration.update),
  };
}
