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

export type IllustrationName = (typeof ILLUSTRATION_NAMES)[number];

const SVG_DIRECTORY = fileURLToPath(new URL('svg', import.meta.url));
/** Twice the 72 dpi at which sharp reads an SVG. */
const DENSITY_DPI = 144;

/** Returns a 1200 × 800 JPEG. Each subject stays inside both the central square and the central 2:1 band. */
export function renderIllustration(name: IllustrationName): Promise<Buffer> {
  return sharp(path.join(SVG_DIRECTORY, `${name}.svg`), {density: DENSITY_DPI})
    .jpeg({quality: 92, chromaSubsampling: '4:4:4'})
    .toBuffer();
}
