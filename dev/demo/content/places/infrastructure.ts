import type {DemoPlace} from './DemoPlace';

export const INFRASTRUCTURE: DemoPlace[] = [
  {
    id: 'station',
    name: 'Lindenbrück station',
    position: [420, -660],
    description:
      'Regional trains leave every 30 minutes. Both platforms have a lift.',
    photos: ['station'],
    hours: 'Mo-Su 04:30-01:00',
  },
  {
    id: 'bus-station',
    name: 'Bus station',
    position: [330, -560],
    description: 'All town and regional lines stop here.',
    photos: ['bus'],
    hours: 'Mo-Su 00:00-24:00',
  },
  {
    id: 'old-town-car-park',
    name: 'Old town car park',
    position: [290, 160],
    description: '180 spaces, six of them accessible. The first hour is free.',
    hours: 'Mo-Su 00:00-24:00',
  },
  {
    id: 'public-toilets',
    name: 'Public toilets, Stadtgarten',
    position: [410, -90],
    description: 'Accessible, with a changing table.',
    hours: 'Mo-Su 06:00-22:00',
  },
  {
    id: 'recycling-centre',
    name: 'Recycling centre',
    position: [1380, -460],
    description:
      'Takes garden waste, electrical goods, metal and bulky items from households.',
    photos: ['recycling'],
    hours: 'Tu-Fr 13:00-18:00; Sa 08:00-14:00',
    phone: '01234 555 202',
  },
  {
    id: 'glass-containers',
    name: 'Glass containers, Mühlweg',
    position: [-790, 640],
    address: 'Mühlweg',
    hours: 'Mo-Sa 07:00-20:00',
  },
  {
    id: 'charging-station',
    name: 'Charging station, Talstraße',
    position: [790, 260],
    description: 'Four 22 kW points, powered by the town’s solar roofs.',
    photos: ['solarRoof'],
    hours: 'Mo-Su 00:00-24:00',
  },
  {
    id: 'bicycle-garage',
    name: 'Bicycle garage',
    position: [550, -640],
    description: '120 covered spaces and a repair stand.',
    hours: 'Mo-Su 00:00-24:00',
  },
  {
    id: 'castle-car-park',
    name: 'Castle car park',
    position: [560, -1080],
    description: 'A 15-minute walk below the castle.',
  },
  {
    id: 'drinking-fountain',
    name: 'Drinking fountain, Lindensteg',
    position: [-310, 330],
    address: 'Lindensteg',
  },
];
