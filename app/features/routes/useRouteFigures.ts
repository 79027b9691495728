import type {Route} from '@townbell/domain/content/route';

import {useFormatter} from '../../ui/format/useFormatter';

/** `ascent` is null when it is unknown: a track without elevations is stored with an ascent of 0. */
export function useRouteFigures({
  lengthKm,
  ascentM,
  elevationsM,
}: Pick<Route, 'lengthKm' | 'ascentM' | 'elevationsM'>) {
  const {formatKilometers, formatMeters} = useFormatter();
  return {
    length: formatKilometers(lengthKm),
    ascent: ascentM > 0 || elevationsM ? formatMeters(ascentM) : null,
  };
}
