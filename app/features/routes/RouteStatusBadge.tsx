import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../ui/Badge';
import {useFormatter} from '../../ui/format/useFormatter';
import {useAnnouncement} from '../../ui/useAnnouncement';
import type {RouteFollowing} from './useRouteFollowing';

const ARRIVAL_DISTANCE_M = 20;

interface RouteStatus extends ComponentProps<typeof Badge> {
  /** The label without its distance, so that a screen reader speaks only when the state changes. */
  announcement?: string;
}

export function RouteStatusBadge({
  following,
  lengthM,
}: {
  following: RouteFollowing;
  lengthM: number;
}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const {progress, isFollowing, isPositionUnavailable} = following;

  function getStatus(): RouteStatus | null {
    if (isFollowing && isPositionUnavailable)
      return {
        tone: 'warning',
        icon: 'locate',
        label: t('routes.status.noPosition'),
      };
    if (!progress)
      return isFollowing
        ? {icon: 'locate', label: t('routes.status.locating')}
        : null;
    if (!progress.isOnRoute) {
      const distance = formatDistance(progress.offsetM);
      if (!isFollowing)
        return {icon: 'location', label: t('routes.status.away', {distance})};
      const announcement = t('routes.status.offRoute');
      return {
        tone: 'warning',
        icon: 'warning',
        announcement,
        label: t('routes.status.offRouteBy', {distance}),
      };
    }
    const remainingM = lengthM - progress.point.distanceM;
    if (remainingM <= ARRIVAL_DISTANCE_M)
      return {tone: 'success', icon: 'flag', label: t('routes.status.arrived')};
    return {
      tone: 'info',
      icon: 'navigate',
      announcement: t('routes.status.onRoute'),
      label: t('routes.status.onRouteWith', {
        distance: formatDistance(remainingM),
      }),
    };
  }

  const status = getStatus();
  useAnnouncement(isFollowing ? (status?.announcement ?? status?.label) : null);
  return (
    status && (
      <Badge tone={status.tone} icon={status.icon} label={status.label} />
    )
  );
}
