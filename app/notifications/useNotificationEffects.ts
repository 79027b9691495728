import {useEffect} from 'react';

import {navigationRef} from '../navigation/navigationRef';
import type {NotificationTarget} from '../platform/notifications';
import {useServices} from '../services/ServicesContext';
import {openNotificationTarget} from './openNotificationTarget';
import {getPushDelivery} from './pushDelivery';

/** Receives push messages and opens tapped notifications while the app is mounted. */
export function useNotificationEffects(): void {
  const services = useServices();

  useEffect(() => {
    const delivery = getPushDelivery(services);
    delivery.setAppMounted(true);
    return () => delivery.setAppMounted(false);
  }, [services]);

  useEffect(() => {
    let pendingTarget: NotificationTarget | null = null;

    function openPendingTarget(): void {
      if (!pendingTarget || !navigationRef.isReady()) return;
      openNotificationTarget(pendingTarget);
      pendingTarget = null;
    }

    const unsubscribeFromNavigator = navigationRef.addListener(
      'ready',
      openPendingTarget,
    );
    const unsubscribeFromTaps = services.platform.notifications.subscribeToTaps(
      target => {
        pendingTarget = target;
        openPendingTarget();
      },
    );
    return () => {
      unsubscribeFromNavigator();
      unsubscribeFromTaps();
    };
  }, [services]);
}
