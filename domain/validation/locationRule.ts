import type * as z from 'zod';

import {
  type BoundingBox,
  isWithinMunicipality,
  MUNICIPALITY_MARGIN_M,
} from '../geo/boundingBox';
import type {Coordinates} from '../geo/coordinates';
import {addFieldIssue} from './fieldErrors';

/** Returns a `superRefine` rule that reports a location outside the municipality as an error of the field `lat`. */
export function createLocationRule(boundingBox: BoundingBox) {
  return ({lat, lon}: Coordinates, context: z.RefinementCtx): void => {
    if (isWithinMunicipality({lat, lon}, boundingBox)) return;
    addFieldIssue(
      context,
      ['lat'],
      {code: 'outside_municipality'},
      `Outside the municipality: lat (${lat}) and lon (${lon}) must be within ${MUNICIPALITY_MARGIN_M} m of its bounding box`,
    );
  };
}
