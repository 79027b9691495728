import * as L from 'leaflet';

import type {MapTileLayer} from '../../../app/platform/map';
import type {FileStore} from '../../../app/platform/storage';

/** Draws tiles from the file store, and downloads the missing ones into it, as react-native-maps does. */
export class CachedTileLayer extends L.GridLayer {
  constructor(
    private readonly tileLayer: MapTileLayer,
    private readonly files: FileStore,
  ) {
    super({maxNativeZoom: tileLayer.maxZoom});
  }

  protected override createTile(address: L.Coords, onDone: L.DoneCallback) {
    const tile = document.createElement('img');
    tile.alt = '';
    this.loadTile(tile, address).then(
      () => onDone(undefined, tile),
      (error: unknown) => onDone(new Error(String(error)), tile),
    );
    return tile;
  }

  private async loadTile(tile: HTMLImageElement, {z, x, y}: L.Coords) {
    const {cacheDirectory, urlTemplate, isOffline} = this.tileLayer;
    const path = `${cacheDirectory}/${z}/${x}/${y}`;
    if (!this.files.exists(path)) {
      if (isOffline) throw new Error(`The tile ${path} is not cached`);
      await this.files.download(L.Util.template(urlTemplate, {z, x, y}), path);
    }
    tile.src = this.files.getUri(path);
    await tile.decode();
  }
}
