import {RADIANS_PER_DEGREE} from '../geo/coordinates';
import type {PlaceInRange} from './placesInRange';
import {getBearingDifferenceDeg} from './projection';

interface LabelGrid {
  labelWidth: number;
  focalLength: number;
  rowCount: number;
}

export interface PlaceLabel<Place> extends PlaceInRange<Place> {
  /** 0 is the lowest row. */
  rowIndex: number;
}

/**
 * Gives each place a row, in the order of `places`, and omits a place for which none is free. A label keeps its row
 * in `previousLabels` where it can, so that labels stay still while the user walks.
 *
 * The layout does not depend on the heading. Two bearings that differ by an angle are at least focalLength × angle
 * apart on the screen, so labels of one row that are labelWidth / focalLength apart can never overlap.
 */
export function layoutLabels<Place extends {id: string}>(
  places: readonly PlaceInRange<Place>[],
  {labelWidth, focalLength, rowCount}: LabelGrid,
  previousLabels: readonly PlaceLabel<Place>[] = [],
): PlaceLabel<Place>[] {
  const minGapDeg = labelWidth / focalLength / RADIANS_PER_DEGREE;
  const previousRowIndices = new Map(
    previousLabels.map(label => [label.place.id, label.rowIndex]),
  );
  const bearingsByRow = Array.from({length: rowCount}, (): number[] => []);
  const labels: PlaceLabel<Place>[] = [];

  for (const entry of places) {
    const isFree = (row: number[] | undefined) =>
      row?.every(
        bearingDeg =>
          Math.abs(getBearingDifferenceDeg(bearingDeg, entry.bearingDeg)) >=
          minGapDeg,
      );
    const preferredRowIndex = previousRowIndices.get(entry.place.id) ?? 0;
    const rowIndex = isFree(bearingsByRow[preferredRowIndex])
      ? preferredRowIndex
      : bearingsByRow.findIndex(isFree);
    if (rowIndex === -1) continue;
    bearingsByRow[rowIndex]?.push(entry.bearingDeg);
    labels.push({...entry, rowIndex});
  }
  return labels;
}
