import type {RouteType} from '@townbell/domain/content/route';

import type {RouteLeg} from '../map/locate';
import type {Point} from '../map/planGeometry';

export interface DemoRoute {
  id: string;
  name: string;
  type: RouteType;
  description: string;
  start: Point;
  legs: RouteLeg[];
  /** The route returns to `start` along the same legs. */
  isOutAndBack?: boolean;
}

export const ROUTES: DemoRoute[] = [
  {
    id: 'castle-loop',
    name: 'Castle and river loop',
    type: 'hiking',
    description:
      'Climb from the market square to the castle, follow the ridge through the forest and return along the Linde. The ridge path can be muddy, so wear sturdy shoes.',
    start: [60, 0],
    legs: [
      {streetName: 'Hauptstraße', to: [60, -550]},
      {streetName: 'Bahnhofstraße', to: [540, -550]},
      {streetName: 'Schlosssteige', to: [900, -1600]},
      {streetName: 'Höhenweg', to: [-1340, -540]},
      {streetName: 'Uferweg', to: [60, 243]},
      {streetName: 'Hauptstraße', to: [60, 0]},
    ],
  },
  {
    id: 'old-town-walk',
    name: 'Old town to Lindenpark',
    type: 'hiking',
    description:
      'An easy stroll from the Upper Gate past the market square, along the river and over the footbridge. Suitable for prams and wheelchairs.',
    start: [60, -620],
    legs: [
      {streetName: 'Hauptstraße', to: [60, 243]},
      {streetName: 'Uferweg', to: [-300, 142]},
      {streetName: 'Lindensteg', to: [-420, 850]},
    ],
  },
  {
    id: 'valley-ride',
    name: 'Linde valley ride',
    type: 'cycling',
    description:
      'Ride upstream past the Old Mill into the water meadows, then come back the same way. Almost level, paved and free of cars.',
    start: [60, 243],
    legs: [{streetName: 'Uferweg', to: [-3300, -1330]}],
    isOutAndBack: true,
  },
  {
    id: 'lake-tour',
    name: 'Lake and orchard tour',
    type: 'cycling',
    description:
      'Cross the Old Bridge, circle the Lindensee and return through the orchards and along the river. Quiet roads, with gravel around the lake.',
    start: [60, 243],
    legs: [
      {streetName: 'Hauptstraße', to: [60, 850]},
      {streetName: 'Seestraße', to: [-780, 850]},
      {streetName: 'Mühlweg', to: [-780, 1250]},
      {streetName: 'Seeweg', to: [-780, 1300]},
      {streetName: 'Mühlweg', to: [-780, 1150]},
      {streetName: 'Obstwiesenweg', to: [780, 1050]},
      {streetName: 'Talstraße', to: [780, 550]},
      {streetName: 'Uferweg', to: [60, 243]},
    ],
  },
];
