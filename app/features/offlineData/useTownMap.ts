import {useEffect, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../services/ServicesContext';
import {useSetting} from '../../services/settings/useSetting';
import type {TileInventory} from '../../services/tiles/tileCache';
import {getTownMapDownload} from '../../services/tiles/townMapDownload';
import {useTileRemoval} from './useTileRemoval';

type TownMapState = 'absent' | 'running' | 'partial' | 'complete';

/** `onChange` must measure the tiles again, and be referentially stable. */
export function useTownMap(
  tiles: TileInventory,
  onChange: () => Promise<unknown>,
) {
  const {t} = useTranslation();
  const download = getTownMapDownload(useServices());
  const activity = useSyncExternalStore(
    download.activity.subscribe,
    download.activity.get,
  );
  const [isKept] = useSetting('isTownMapKept');
  const removal = useTileRemoval({
    prompt: {
      title: t('offlineData.townMap.removeTitle'),
      message: t('offlineData.townMap.removeMessage'),
      confirmLabel: t('offlineData.townMap.removeConfirm'),
    },
    successMessage: t('offlineData.townMap.removed'),
    removeTiles: () => download.removeTownMap(),
    onSettled: onChange,
  });

  useEffect(
    () =>
      download.activity.subscribe(() => {
        if (!download.activity.get().isRunning) void onChange();
      }),
    [download, onChange],
  );

  // A count that is newer than `tiles` keeps the progress from jumping back while the tiles are measured again.
  const storedCount =
    activity.storedCount ?? tiles.townMapTileCount - tiles.missingTiles.length;

  function getState(): TownMapState {
    if (activity.isRunning) return 'running';
    if (!isKept) return 'absent';
    return storedCount === tiles.townMapTileCount ? 'complete' : 'partial';
  }

  return {
    state: getState(),
    storedCount,
    failure: activity.failure,
    download,
    removal,
  };
}
