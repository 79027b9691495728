import type {DemoPlace} from './DemoPlace';

export const SHOPS: DemoPlace[] = [
  {
    id: 'bakery',
    name: 'Bäckerei Brückner',
    position: [70, -170],
    description:
      'Sourdough and pretzels from a wood-fired oven, made with flour from the Old Mill.',
    photos: ['bread', 'cupAndCake'],
    hours: 'Mo-Fr 06:00-18:00; Sa 06:00-13:00; Su 07:30-11:00',
    phone: '01234 555 244',
  },
  {
    id: 'bookshop',
    name: 'Buchladen Linde',
    position: [-170, 140],
    description:
      'An independent bookshop with a good shelf of walking guides. Orders arrive overnight.',
    photos: ['books'],
    hours: 'Mo-Fr 09:00-18:30; Sa 09:00-14:00',
    website: 'https://buchladen-linde.example',
    phone: '01234 555 251',
  },
  {
    id: 'bicycle-shop',
    name: 'Radhaus',
    position: [640, 160],
    description:
      'Sales, repairs and hire of touring bikes, e-bikes and child trailers.',
    photos: ['bicycle'],
    hours: 'Mo-Fr 09:00-12:30,14:00-18:30; Sa 09:00-14:00',
    website: 'https://radhaus.example',
    phone: '01234 555 258',
  },
  {
    id: 'florist',
    name: 'Blumen Vogt',
    position: [-70, -540],
    description:
      'Bouquets and house plants, mostly from the family’s own nursery.',
    photos: ['flowers'],
    hours: 'Mo-Fr 08:30-18:00; Sa 08:30-13:00',
    phone: '01234 555 265',
  },
  {
    id: 'pharmacy',
    name: 'Brücken-Apotheke',
    position: [70, 420],
    description: 'The night-duty rota is posted at the door.',
    photos: ['pharmacy'],
    hours: 'Mo-Fr 08:00-18:30; Sa 08:30-12:30',
    phone: '01234 555 272',
  },
  {
    id: 'boutique',
    name: 'Modehaus Faden',
    position: [430, -330],
    description: 'Fairly made clothes, with alterations done in the shop.',
    photos: ['fashion'],
    hours: 'Mo-Fr 10:00-19:00; Sa 10:00-16:00',
    website: 'https://modehaus-faden.example',
  },
  {
    id: 'farm-shop',
    name: 'Hofladen Sonnenhof',
    position: [-2850, 160],
    description:
      'Vegetables, eggs, cheese and apple juice straight from the farm.',
    photos: ['marketStall'],
    hours: 'Tu-Fr 09:00-18:00; Sa 08:00-14:00',
    phone: '01234 555 286',
  },
  {
    id: 'supermarket',
    name: 'Frischmarkt',
    position: [1020, -540],
    description: 'Supermarket with a post counter.',
    hours: 'Mo-Sa 07:00-22:00',
  },
  {
    id: 'butcher',
    name: 'Metzgerei Haas',
    position: [70, 690],
    description: 'Meat from local farms and a hot dish at lunchtime.',
    hours: 'Tu-Fr 07:30-13:00,14:30-18:00; Sa 07:00-12:30',
    phone: '01234 555 300',
  },
  {
    id: 'toy-shop',
    name: 'Spielkiste',
    position: [-660, -160],
    description: 'Wooden toys, kites and board games.',
    hours: 'Mo-Sa 10:00-18:00',
  },
  {id: 'station-kiosk', name: 'Station kiosk', position: [470, -545]},
];
