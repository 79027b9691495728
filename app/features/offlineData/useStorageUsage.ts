import {useQuery} from '@tanstack/react-query';
import {sql} from 'drizzle-orm';

import type {AppServices} from '../../services/appServices';
import {defineStatements} from '../../services/database/defineStatements';
import {THUMBNAIL_DIRECTORY} from '../../services/media/thumbnailStore';
import {getLocalQueryKey} from '../../services/query/queryKeys';
import {useServices} from '../../services/ServicesContext';
import {readTileInventory, sumFileSizes} from '../../services/tiles/tileCache';
import {REPORT_PHOTO_DIRECTORY} from '../reports/data/reportPhotos';

const getStatements = defineStatements(database => ({
  selectSize: database
    .select({byteCount: sql<number>`page_count * page_size`})
    .from(sql`pragma_page_count(), pragma_page_size()`)
    .prepare(),
}));

async function readStorageUsage(services: AppServices) {
  const {database, files} = services.platform;
  const tiles = await readTileInventory(services);
  return {
    tiles,
    byteCounts: {
      content: getStatements(database).selectSize.all()[0]?.byteCount ?? 0,
      thumbnails: sumFileSizes(await files.listFiles(THUMBNAIL_DIRECTORY)),
      reportPhotos: sumFileSizes(await files.listFiles(REPORT_PHOTO_DIRECTORY)),
      townMap: sumFileSizes(tiles.townMapFiles),
      mapCache: sumFileSizes(tiles.cacheFiles),
    },
  };
}

export type StorageUsage = Awaited<ReturnType<typeof readStorageUsage>>;

/** Measures again at each mount, because the map writes tiles without notice. */
export function useStorageUsage() {
  const services = useServices();
  return useQuery({
    queryKey: getLocalQueryKey(['storageUsage']),
    queryFn: () => readStorageUsage(services),
    refetchOnMount: 'always',
    structuralSharing: false,
  });
}
