import type {Coordinates} from '@townbell/domain/geo/coordinates';
import type {RouteLine} from '@townbell/domain/routes/routeLine';
import {
  getRouteProgress,
  type RouteProgress,
} from '@townbell/domain/routes/routeProgress';
import {useCallback} from 'react';

import {useAccumulatedValue} from '../../ui/useAccumulatedValue';

/** Returns null without a position. The leg is remembered meanwhile, as while the phone is locked. */
export function useRouteProgress(
  line: RouteLine,
  position: Coordinates | null,
): RouteProgress | null {
  const lastProgress = useAccumulatedValue<RouteProgress | null>(
    useCallback(
      (previous: RouteProgress | null) =>
        position ? getRouteProgress(line, position, previous) : previous,
      [line, position],
    ),
  );
  return position && lastProgress;
}
