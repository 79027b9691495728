import path from 'node:path';
import {fileURLToPath} from 'node:url';

import sharp from 'sharp';

export const ILLUSTRATION_NAMES = [
  'marketSquare',
  'townHall',
  'castle',
  'church',
  'bridge',
  'mill',
  'cafeFront',
  'festival',
  'station',
  'bus',
  'lake',
  'forest',
  'park',
  'playground',
  'pool',
  'vineyard',
  'storm',
  'fireEngine',
  'solarRoof',
  'roadworks',
  'recycling',
  'marketStall',
  'cupAndCake',
  'bread',
  'pizza',
  'wine',
  'beer',
  'iceCream',
  'noodles',
  'books',
  'bicycle',
  'flowers',
  'music',
  'cinema',
  'museum',
  'pharmacy',
  'fashion',
  'pothole',
  'streetLamp',
  'waste',
  'brokenBench',
] as const;

export const PANORAMA_NAMES = [
  'marketSquarePanorama',
  'churchGardenPanorama',
  'riversidePanorama',
  'castleGatePanorama',
  'castleCourtyardPanorama',
  'castleTowerPanorama',
] as const;

export type IllustrationName = (typeof ILLUSTRATION_NAMES)[number];
export type PanoramaName = (typeof PANORAMA_NAMES)[number];

const SVG_DIRECTORY = fileURLToPath(new URL('svg', import.meta.url));

/** sharp reads the file by path, so that its references to the shared parts resolve. */
function renderSvg(name: string, widthPx: number): Promise<Buffer> {
  return sharp(path.join(SVG_DIRECTORY, `${name}.svg`))
    .resize({width: widthPx})
    .jpeg({quality: 95, chromaSubsampling: '4:4:4', optimiseCoding: false})
    .toBuffer();
}

/** Returns a 1200 × 800 JPEG, composed to be cropped to a square or to 2:1 around its centre. */
export function renderIllustration(name: IllustrationName): Promise<Buffer> {
  return renderSvg(name, 1200);
}

/** Returns an equirectangular 4096 × 2048 JPEG. */
export function renderPanorama(name: PanoramaName): Promise<Buffer> {
  return renderSvg(name, 4096);
}
