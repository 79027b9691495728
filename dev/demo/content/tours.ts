import type {Hotspot} from '@townbell/domain/content/tour';

import type {PanoramaName} from '../illustrations/renderIllustration';

interface DemoTour {
  id: string;
  name: string;
  scenes: {
    id: string;
    title: string;
    image: PanoramaName;
    hotspots: Hotspot[];
  }[];
}

export const TOURS: DemoTour[] = [
  {
    id: 'old-town',
    name: 'A walk through the old town',
    scenes: [
      {
        id: 'market-square',
        title: 'Market square',
        image: 'marketSquarePanorama',
        hotspots: [
          {yaw: -28, pitch: -4, targetSceneId: 'church-garden'},
          {yaw: 90, pitch: -5, targetSceneId: 'riverside'},
        ],
      },
      {
        id: 'church-garden',
        title: 'St. Martin’s garden',
        image: 'churchGardenPanorama',
        hotspots: [{yaw: 90, pitch: -5, targetSceneId: 'market-square'}],
      },
      {
        id: 'riverside',
        title: 'By the Old Bridge',
        image: 'riversidePanorama',
        hotspots: [
          {yaw: 0, pitch: 7, targetSceneId: 'market-square'},
          {yaw: 18, pitch: 15, targetSceneId: 'church-garden'},
        ],
      },
    ],
  },
  {
    id: 'castle',
    name: 'Lindenbrück Castle',
    scenes: [
      {
        id: 'gate',
        title: 'Castle gate',
        image: 'castleGatePanorama',
        hotspots: [{yaw: 0, pitch: -3, targetSceneId: 'courtyard'}],
      },
      {
        id: 'courtyard',
        title: 'Courtyard',
        image: 'castleCourtyardPanorama',
        hotspots: [
          {yaw: -90, pitch: -3, targetSceneId: 'gate'},
          {yaw: 90, pitch: -3, targetSceneId: 'keep'},
        ],
      },
      {
        id: 'keep',
        title: 'View from the keep',
        image: 'castleTowerPanorama',
        hotspots: [{yaw: 124, pitch: -26, targetSceneId: 'courtyard'}],
      },
    ],
  },
];
