import {
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
} from '@townbell/domain/geo/coordinates';
import {
  projectToTileSpace,
  type TileAddress,
  type TileLayer,
} from '@townbell/domain/geo/tiles';
import sharp from 'sharp';

import {DEMO_TOWN} from '../demoTown';
import {
  drawAreas,
  drawLabel,
  drawLines,
  drawRoofShading,
  drawTrees,
} from './drawShapes';
import {createMapShapes, type MapShapes, type Shape} from './mapShapes';
import {MAP_STYLES, type MapStyle} from './mapStyles';

const TILE_SIZE_PX = 256;
const PIXEL_RATIO = 2;
const PARALLEL_LENGTH_M =
  2 *
  Math.PI *
  EARTH_RADIUS_M *
  Math.cos(DEMO_TOWN.center.lat * RADIANS_PER_DEGREE);

interface TileContext {
  shapes: MapShapes;
  style: MapStyle;
  isAerial: boolean;
  zoom: number;
  metersPerPixel: number;
  selectVisible: <Item extends Shape>(items: Item[]) => Item[];
}

let cachedShapes: MapShapes | undefined;

function drawGround({shapes, style, selectVisible}: TileContext): string[] {
  return [
    drawAreas(
      selectVisible(shapes.fields),
      style.fields,
      `stroke="${style.fieldEdge}" stroke-width="3"`,
    ),
    drawAreas(
      shapes.settlements,
      [style.settlement],
      `stroke="${style.settlement}" stroke-width="70"`,
    ),
    drawAreas(shapes.forests, [style.forest]),
    drawAreas(shapes.parks, [style.park]),
    drawLines(shapes.rivers, style.park, 128),
    drawAreas(
      shapes.lakes,
      [style.park],
      `stroke="${style.park}" stroke-width="110"`,
    ),
    drawAreas(
      shapes.lakes,
      [style.water],
      `stroke="${style.waterEdge}" stroke-width="3"`,
    ),
    drawLines(shapes.rivers, style.waterEdge, 50),
    drawLines(shapes.rivers, style.water, 46),
    drawAreas(shapes.squares, [style.square]),
  ];
}

function drawStreets({
  shapes,
  style,
  isAerial,
  metersPerPixel,
  selectVisible,
}: TileContext): string[] {
  const getWidthM = (widthM: number, minWidthPx: number) =>
    isAerial ? widthM * 0.75 : Math.max(widthM, minWidthPx * metersPerPixel);
  const edgeM = isAerial ? 3 : Math.min(1.4 * metersPerPixel, 6);
  const lanes = selectVisible(shapes.lanes);
  const paths = selectVisible(shapes.paths);
  const dashes = `stroke-linecap="butt" stroke-dasharray="${4 * metersPerPixel} ${3 * metersPerPixel}"`;
  return [
    drawLines(paths, isAerial ? style.path : '#FBF8F0', getWidthM(4.5, 2)),
    isAerial ? '' : drawLines(paths, style.path, metersPerPixel * 0.9, dashes),
    drawLines(lanes, style.streetEdge, getWidthM(9, 0.8) + edgeM),
    drawLines(shapes.roads, style.streetEdge, getWidthM(12, 2.4) + edgeM),
    drawLines(lanes, style.street, getWidthM(9, 0.8)),
    drawLines(shapes.roads, style.street, getWidthM(12, 2.4)),
    drawLines(
      shapes.mainStreets,
      style.mainStreetEdge,
      getWidthM(15, 3.2) + edgeM,
    ),
    drawLines(shapes.mainStreets, style.mainStreet, getWidthM(15, 3.2)),
    drawLines(
      shapes.railways,
      style.railway,
      isAerial ? 7 : 2.6 * metersPerPixel,
    ),
    isAerial
      ? ''
      : drawLines(shapes.railways, '#fff', 1.3 * metersPerPixel, dashes),
  ];
}

function drawStandardDetail({
  shapes,
  style,
  zoom,
  metersPerPixel,
  selectVisible,
}: TileContext): string[] {
  const labels = selectVisible(shapes.labels).filter(
    ({minZoom, kind}) => zoom >= minZoom && (kind !== 'town' || zoom < 15),
  );
  return [
    zoom >= 16
      ? drawTrees(
          selectVisible(shapes.trees).filter(({noise}) => noise < 0.5),
          style.trees,
          4.5,
          'fill-opacity=".6"',
        )
      : '',
    zoom >= 14 ? drawAreas(selectVisible(shapes.buildings), style.roofs) : '',
    ...labels.map(label => drawLabel(label, metersPerPixel)),
  ];
}

function drawAerialDetail({
  shapes,
  style,
  zoom,
  selectVisible,
}: TileContext): string[] {
  const trees = zoom >= 14 ? selectVisible(shapes.trees) : [];
  const buildings = selectVisible(shapes.buildings);
  const shadow = 'fill-opacity=".4" transform="translate(2.2 -2.2)"';
  return [
    zoom >= 16 ? drawTrees(trees, ['#10200F'], 7, shadow) : '',
    drawTrees(trees, style.trees, 7),
    zoom >= 16
      ? drawTrees(
          trees,
          ['#9DBE6A'],
          3.8,
          'fill-opacity=".22" transform="translate(-1.4 1.4)"',
        )
      : '',
    drawAreas(buildings, ['#10200F'], shadow),
    drawAreas(buildings, style.roofs),
    drawRoofShading(buildings),
  ];
}

/** Returns the tile as a PNG at twice the nominal resolution. */
export function renderTile(
  layer: TileLayer,
  {z, x, y}: TileAddress,
): Promise<Buffer> {
  const sizeM = PARALLEL_LENGTH_M / 2 ** z;
  const center = projectToTileSpace(DEMO_TOWN.center, z);
  const left = (x - center.x) * sizeM;
  const top = (y - center.y) * sizeM;
  // Labels and strokes extend beyond the bounds of their shapes.
  const marginM = 15 + sizeM / 5;
  const context: TileContext = {
    shapes: (cachedShapes ??= createMapShapes()),
    style: MAP_STYLES[layer],
    isAerial: layer === 'satellite',
    zoom: z,
    metersPerPixel: sizeM / TILE_SIZE_PX,
    selectVisible: items =>
      items.filter(
        item =>
          item.right > left - marginM &&
          item.left < left + sizeM + marginM &&
          item.bottom > top - marginM &&
          item.top < top + sizeM + marginM,
      ),
  };
  const drawDetail = context.isAerial ? drawAerialDetail : drawStandardDetail;
  const elements = [
    ...drawGround(context),
    ...drawStreets(context),
    ...drawDetail(context),
  ];
  const sizePx = TILE_SIZE_PX * PIXEL_RATIO;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${left} ${top} ${sizeM} ${sizeM}" stroke-linecap="round" stroke-linejoin="round">${elements.join('')}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten({background: context.style.fieldEdge})
    .png({compressionLevel: 3})
    .toBuffer();
}
