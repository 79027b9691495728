import {useEffect} from 'react';

import {startReportRetries} from '../features/reports/data/startReportRetries';
import {useNotificationEffects} from '../notifications/useNotificationEffects';
import {useServices} from '../services/ServicesContext';
import {startSyncTriggers} from '../services/sync/startSyncTriggers';
import {useDeviceStateTracking} from './useDeviceStateTracking';

/** Runs the work that lasts as long as the app is mounted. A feature adds its own hook here. */
export function RootEffects(): null {
  const services = useServices();

  useDeviceStateTracking();
  useNotificationEffects();
  useEffect(() => startReportRetries(services), [services]);
  useEffect(() => startSyncTriggers(services), [services]);

  return null;
}
