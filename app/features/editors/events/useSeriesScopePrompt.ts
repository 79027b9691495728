import {
  SERIES_SCOPES,
  type SeriesScope,
} from '@townbell/domain/content/eventSeries';
import {useTranslation} from 'react-i18next';

import {useActionSheet} from '../../../ui/sheets/useActionSheet';

/** Returns a function that asks which occurrences of a series to save or delete, and resolves to null on cancel. */
export function useSeriesScopePrompt() {
  const {t} = useTranslation();
  const chooseAction = useActionSheet();

  return function chooseScope(
    operation: 'save' | 'delete',
  ): Promise<SeriesScope | null> {
    return chooseAction({
      title: t(`editors.events.scopeTitles.${operation}`),
      options: SERIES_SCOPES.map(value => ({
        value,
        label: t(`editors.events.scopes.${value}`),
        icon: value === 'this' ? 'calendar-outline' : 'repeat',
        isDestructive: operation === 'delete',
      })),
    });
  };
}
