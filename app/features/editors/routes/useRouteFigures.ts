import type {Route} from '@townbell/domain/content/route';
import {useTranslation} from 'react-i18next';

import {joinDetails} from '../../../ui/format/joinDetails';
import {useFormatter} from '../../../ui/format/useFormatter';

/** Returns a function that gives a route's length and ascent as one line. */
export function useRouteFigures() {
  const {t} = useTranslation();
  const {formatKilometers, formatMeters} = useFormatter();
  return ({lengthKm, ascentM}: Pick<Route, 'lengthKm' | 'ascentM'>) =>
    joinDetails(
      formatKilometers(lengthKm),
      t('routes.ascentOf', {ascent: formatMeters(ascentM)}),
    );
}
