import {
  coordinatesSchema,
  getDistanceM,
} from '@townbell/domain/geo/coordinates';
import * as z from 'zod';

const MAX_MOVE_DISTANCE_M = 100;
const MAX_LENGTH_RATIO = 1.25;
/** A cell is wider than MAX_MOVE_DISTANCE_M up to 79° of latitude. */
const CELL_SIZE_DEG = {lat: 0.001, lon: 0.005};
const NEIGHBOUR_OFFSETS = [-1, 0, 1];

/** What a file without global ids said about a place, or about a route and its start. */
export const fingerprintSchema = coordinatesSchema.extend({
  foldedName: z.string(),
  category: z.string(),
  rowId: z.string().nullable(),
  /** 0 for a place. */
  lengthKm: z.number(),
});

export type Fingerprint = z.output<typeof fingerprintSchema>;

/**
 * Returns whether `current` is a correction of `stored`. Neither an id column nor a name is unique across files, so
 * two of id, name and position must agree.
 */
function isSameItem(stored: Fingerprint, current: Fingerprint): boolean {
  const hasSameName = stored.foldedName === current.foldedName;
  const isNear = getDistanceM(stored, current) <= MAX_MOVE_DISTANCE_M;
  if (stored.category !== current.category) return false;
  if (stored.rowId !== null && stored.rowId === current.rowId)
    return hasSameName || isNear;
  const lengthsKm = [stored.lengthKm, current.lengthKm];
  return (
    hasSameName &&
    isNear &&
    Math.max(...lengthsKm) <= Math.min(...lengthsKm) * MAX_LENGTH_RATIO
  );
}

function getCellKey(
  {foldedName, lat, lon}: Fingerprint,
  latOffset = 0,
  lonOffset = 0,
): string {
  return [
    Math.floor(lat / CELL_SIZE_DEG.lat) + latOffset,
    Math.floor(lon / CELL_SIZE_DEG.lon) + lonOffset,
    foldedName,
  ].join();
}

/** Finds the stored item that a corrected entry replaces, without comparing it with all of them. */
export class FingerprintIndex {
  private readonly fingerprintsById = new Map<string, Fingerprint>();
  private readonly idsByKey = new Map<string, string[]>();

  add(id: string, fingerprint: Fingerprint): void {
    this.fingerprintsById.set(id, fingerprint);
    const rowKeys = fingerprint.rowId === null ? [] : [`#${fingerprint.rowId}`];
    for (const key of [getCellKey(fingerprint), ...rowKeys]) {
      const ids = this.idsByKey.get(key) ?? [];
      ids.push(id);
      this.idsByKey.set(key, ids);
    }
  }

  /** Returns the id of the nearest match, which then matches no other entry. */
  takeMatch(fingerprint: Fingerprint): string | undefined {
    const cellKeys = NEIGHBOUR_OFFSETS.flatMap(latOffset =>
      NEIGHBOUR_OFFSETS.map(lonOffset =>
        getCellKey(fingerprint, latOffset, lonOffset),
      ),
    );
    let nearest: {id: string; distanceM: number} | undefined;
    for (const id of [`#${fingerprint.rowId ?? ''}`, ...cellKeys].flatMap(
      key => this.idsByKey.get(key) ?? [],
    )) {
      const stored = this.fingerprintsById.get(id);
      if (!stored || !isSameItem(stored, fingerprint)) continue;
      const distanceM = getDistanceM(stored, fingerprint);
      if (!nearest || distanceM < nearest.distanceM) nearest = {id, distanceM};
    }
    if (nearest) this.fingerprintsById.delete(nearest.id);
    return nearest?.id;
  }
}
