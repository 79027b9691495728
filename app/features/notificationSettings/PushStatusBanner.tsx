import {useTransition} from 'react';
import {useTranslation} from 'react-i18next';

import type {PushStatus} from '../../notifications/usePushSubscription';
import {Banner} from '../../ui/Banner';
import {usePermissionAction} from '../../ui/states/PermissionState';

interface PushStatusBannerProps {
  status: PushStatus;
  onRetry: () => Promise<void>;
}

export function PushStatusBanner({status, onRetry}: PushStatusBannerProps) {
  const {t} = useTranslation();
  const permissionAction = usePermissionAction('notifications');
  const [isRetrying, startRetry] = useTransition();

  if (status === 'on') return null;
  const texts = {
    title: t(`notifications.status.${status}.title`),
    message: t(`notifications.status.${status}.message`),
  };
  if (status === 'off')
    return <Banner {...texts} tone="primary" icon="notifications-outline" />;
  if (status === 'denied')
    return (
      <Banner
        {...texts}
        tone="warning"
        icon="notifications-off-outline"
        action={permissionAction}
      />
    );
  return (
    <Banner
      {...texts}
      isAlert
      tone="warning"
      icon="cloud-offline-outline"
      action={{
        label: t('common.retry'),
        isPending: isRetrying,
        onPress: () => startRetry(onRetry),
      }}
    />
  );
}
