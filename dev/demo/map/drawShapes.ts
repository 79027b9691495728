import type {Label, Shape} from './mapShapes';
import {getPointAt, type Point} from './planGeometry';

const LABEL_STYLES = {
  street: {color: '#6F675A', sizePx: 9, fontStyle: 'normal', weight: 500},
  park: {color: '#4C7A45', sizePx: 9.5, fontStyle: 'italic', weight: 500},
  water: {color: '#3C78A3', sizePx: 10.5, fontStyle: 'italic', weight: 500},
  town: {color: '#3F3A33', sizePx: 14, fontStyle: 'normal', weight: 700},
};

function formatPath(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ')}`;
}

export function drawAreas(
  shapes: Shape[],
  colors: string[],
  attributes = '',
): string {
  return colors
    .map((color, colorIndex) => {
      const path = shapes
        .filter(({noise}) => Math.floor(noise * colors.length) === colorIndex)
        .map(({points}) => `${formatPath(points)}Z`);
      return `<path d="${path.join('')}" fill="${color}" ${attributes}/>`;
    })
    .join('');
}

export function drawLines(
  shapes: Shape[],
  color: string,
  widthM: number,
  attributes = '',
): string {
  const path = shapes.map(({points}) => formatPath(points)).join('');
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${widthM}" ${attributes}/>`;
}

export function drawTrees(
  trees: Shape[],
  colors: string[],
  radiusM: number,
  attributes = '',
): string {
  const circles = trees.map(({left, top, noise}) => {
    const color = colors[Math.floor(noise * 97) % colors.length] ?? '';
    return `<circle cx="${left.toFixed(1)}" cy="${top.toFixed(1)}" r="${(radiusM * (0.7 + noise * 0.6)).toFixed(1)}" fill="${color}"/>`;
  });
  return `<g ${attributes}>${circles.join('')}</g>`;
}

/** Darkens one pitch of each roof. */
export function drawRoofShading(buildings: Shape[]): string {
  const halves = buildings.map(building => {
    const getCorner = (index: number) => getPointAt(building.points, index);
    const getRidgeEnd = (from: Point, to: Point): Point => [
      (from[0] + to[0]) / 2,
      (from[1] + to[1]) / 2,
    ];
    const points = [
      getCorner(0),
      getRidgeEnd(getCorner(0), getCorner(1)),
      getRidgeEnd(getCorner(2), getCorner(3)),
      getCorner(3),
    ];
    return {...building, points};
  });
  return drawAreas(halves, ['#000'], 'fill-opacity=".17"');
}

export function drawLabel(
  {points, text, kind}: Label,
  metersPerPixel: number,
): string {
  const [fromX, fromY] = getPointAt(points, 0);
  const [toX, toY] = getPointAt(points, 1);
  const angleDeg =
    points.length === 1
      ? 0
      : (Math.atan((toY - fromY) / (toX - fromX)) * 180) / Math.PI;
  const {color, sizePx, fontStyle, weight} = LABEL_STYLES[kind];
  return `<g transform="translate(${(fromX + toX) / 2} ${(fromY + toY) / 2}) rotate(${angleDeg}) scale(${metersPerPixel})"
    font-family="Inter, Helvetica, Arial, sans-serif" font-size="${sizePx}" font-style="${fontStyle}" font-weight="${weight}" text-anchor="middle">
    <text y="3.2" fill="none" stroke="#fff" stroke-width="2.4" stroke-opacity=".75">${text}</text><text y="3.2" fill="${color}">${text}</text></g>`;
}
