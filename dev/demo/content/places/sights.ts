import type {DemoPlace} from './DemoPlace';

export const SIGHTS: DemoPlace[] = [
  {
    id: 'market-square',
    name: 'Market square',
    position: [-20, 45],
    description:
      'Gabled houses from five centuries surround the fountain. The farmers’ market is held here every Saturday.',
    photos: ['marketSquare', 'festival', 'marketStall'],
    hours: 'Mo-Su 00:00-24:00',
    panoramaTourId: 'old-town',
    address: 'Marktplatz',
  },
  {
    id: 'st-martins',
    name: 'St. Martin’s Church',
    position: [-70, -290],
    address: 'Kirchgasse 2',
    description:
      'The 58-metre tower is the town’s landmark. Climb its 204 steps for a view along the valley.',
    photos: ['church'],
    hours: 'Mo-Su 09:00-18:00',
    panoramaTourId: 'old-town',
  },
  {
    id: 'castle',
    name: 'Lindenbrück Castle',
    position: [900, -1610],
    address: 'Schlosssteige 1',
    description:
      'Built around 1230 to guard the river crossing. The keep, the knights’ hall and the courtyard are open to visitors.',
    photos: ['castle', 'museum', 'music'],
    hours: 'Tu-Su 10:00-17:00',
    exceptions: [
      {
        fromDay: 3,
        toDay: 45,
        hours: 'Tu-Su 10:00-20:00',
        note: 'Late opening during the exhibition',
      },
    ],
    panoramaTourId: 'castle',
    website: 'https://schloss-lindenbrueck.example',
    phone: '01234 555 041',
  },
  {
    id: 'old-bridge',
    name: 'Old Bridge',
    position: [45, 245],
    address: 'Hauptstraße',
    description:
      'Three sandstone arches from 1487 gave the town its name. Flood marks are cut into the northern pier.',
    photos: ['bridge'],
    hours: 'Mo-Su 00:00-24:00',
    panoramaTourId: 'old-town',
  },
  {
    id: 'old-mill',
    name: 'Old Mill',
    position: [-770, -360],
    address: 'Mühlweg 7',
    description:
      'The last working water mill on the Linde. Volunteers grind spelt on the first Sunday of the month.',
    photos: ['mill'],
    hours: 'Sa-Su 11:00-17:00',
    phone: '01234 555 055',
  },
  {
    id: 'town-museum',
    name: 'Town Museum',
    position: [-530, -170],
    description:
      'Eight hundred years of life by the river, from Celtic pottery to the last tannery. Free for under-18s.',
    photos: ['museum'],
    hours: 'Tu-Fr 10:00-12:30,14:00-17:00; Sa-Su 11:00-17:00',
    website: 'https://museum-lindenbrueck.example',
    phone: '01234 555 062',
  },
  {
    id: 'lindensee',
    name: 'Lindensee',
    position: [-1420, 1100],
    address: 'Seeweg',
    description:
      'A spring-fed lake with a jetty, a bathing meadow and a level path all the way round.',
    photos: ['lake', 'forest'],
    hours: 'Mo-Su 00:00-24:00',
  },
  {
    id: 'rose-garden',
    name: 'Rose Garden',
    position: [910, 0],
    description: 'More than 120 varieties grow around a bandstand from 1904.',
    photos: ['park', 'flowers'],
    hours: 'Mo-Su 07:00-21:00',
  },
  {
    id: 'vineyard-view',
    name: 'Vineyard viewpoint',
    position: [1490, -1200],
    address: 'Weinbergweg',
    description:
      'A bench among the vines with the best evening view of the town.',
    photos: ['vineyard'],
  },
  {
    id: 'upper-gate',
    name: 'Upper Gate',
    position: [70, -620],
    description: 'The only one of four medieval gates that still stands.',
  },
];
