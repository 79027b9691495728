import {buildMunicipality} from '@townbell/domain/testing/builders';

import {getTilePath} from '../tilePaths';
import {createTownMapPlan} from '../townMapPlan';

export const SMALL_TOWN = buildMunicipality({
  boundingBox: {south: 48.397, west: 9.195, north: 48.403, east: 9.205},
});

export const TOWN_MAP_PATHS = createTownMapPlan(SMALL_TOWN).tiles.map(tile =>
  getTilePath('standard', tile),
);
