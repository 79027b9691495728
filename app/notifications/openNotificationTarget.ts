import {CommonActions} from '@react-navigation/native';

import {navigationRef} from '../navigation/navigationRef';
import type {RootStackParamList} from '../navigation/routes';
import type {NotificationTarget} from '../platform/notifications';
import {closeOpenModals} from '../ui/sheets/openModals';

type RootRoute = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

function getTargetRoute({type, targetId}: NotificationTarget): RootRoute {
  switch (type) {
    case 'news':
      return {name: 'NewsDetail', params: {newsId: targetId}};
    case 'event':
      return {name: 'EventDetail', params: {eventId: targetId}};
    case 'offer':
      return {name: 'OfferDetail', params: {offerId: targetId}};
    case 'report':
      return {name: 'MyReports'};
  }
}

/**
 * Shows the target's screen with Home behind it. The tabs stay mounted, so they keep typed text, and a form above
 * them asks before it closes.
 */
export function openNotificationTarget(target: NotificationTarget): void {
  const state = navigationRef.getRootState();
  const tabsRoute = state?.routes[0];
  if (!tabsRoute)
    throw new Error('openNotificationTarget requires a ready navigator');
  closeOpenModals();
  navigationRef.dispatch(
    CommonActions.reset({
      ...state,
      index: 1,
      routes: [
        {...tabsRoute, params: {screen: 'Home'}},
        {...getTargetRoute(target), key: `${target.type}-${target.targetId}`},
      ],
    }),
  );
}
