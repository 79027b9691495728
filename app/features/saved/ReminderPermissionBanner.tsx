import {useTranslation} from 'react-i18next';

import {usePermission} from '../../services/device/usePermission';
import {Banner} from '../../ui/Banner';
import {usePermissionAction} from '../../ui/states/PermissionState';

/** Explains why a chosen reminder cannot appear. Renders nothing while notifications are allowed. */
export function ReminderPermissionBanner() {
  const {t} = useTranslation();
  const {status} = usePermission('notifications');
  const action = usePermissionAction('notifications');

  if (status === undefined || status === 'granted') return null;
  return (
    <Banner
      isAlert
      tone="warning"
      icon="notifications-off-outline"
      title={t('saved.reminder.deniedTitle')}
      message={t('saved.reminder.deniedMessage')}
      action={action}
    />
  );
}
