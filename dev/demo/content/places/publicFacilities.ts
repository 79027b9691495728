import type {DemoPlace} from './DemoPlace';

export const PUBLIC_FACILITIES: DemoPlace[] = [
  {
    id: 'town-hall',
    name: 'Town hall',
    position: [0, -58],
    description:
      'The citizens’ office on the ground floor handles passports, registration and lost property. Step-free entrance at the side.',
    photos: ['townHall', 'marketSquare'],
    hours: 'Mo-We 08:00-12:00; Th 08:00-12:00,14:00-18:00; Fr 08:00-12:30',
    address: 'Marktplatz 1',
    phone: '01234 555 000',
    website: 'https://lindenbrueck.example',
  },
  {
    id: 'library',
    name: 'Bücherei Lindenbrück',
    position: [-290, -160],
    description:
      'The town library lends 40,000 books, games and tools. It has quiet desks, free Wi-Fi and a children’s floor.',
    photos: ['books'],
    hours: 'Tu-Fr 10:00-13:00,14:00-19:00; Sa 10:00-14:00',
    exceptions: [{fromDay: 16, toDay: 17, hours: '', note: 'Stocktaking'}],
    website: 'https://buecherei-lindenbrueck.example',
    phone: '01234 555 104',
  },
  {
    id: 'tourist-office',
    name: 'Tourist information',
    position: [170, 60],
    description: 'Maps, tickets, guided walks and help with finding a room.',
    photos: ['bridge'],
    hours: 'Mo-Fr 09:00-17:00; Sa 09:00-13:00',
    phone: '01234 555 111',
  },
  {
    id: 'pool',
    name: 'Lindenbad swimming pool',
    position: [550, 720],
    description:
      'A 25-metre pool, a teaching pool and a sauna. Last entry is an hour before closing.',
    photos: ['pool'],
    hours: 'Mo-Fr 06:30-21:00; Sa-Su 08:00-19:00',
    exceptions: [
      {fromDay: 9, toDay: 13, hours: '', note: 'Annual maintenance'},
    ],
    website: 'https://lindenbad.example',
    phone: '01234 555 118',
  },
  {
    id: 'civic-hall',
    name: 'Stadthalle',
    position: [530, -260],
    description: 'The town’s hall for concerts, theatre and fairs seats 600.',
    photos: ['music'],
    phone: '01234 555 125',
  },
  {
    id: 'community-centre',
    name: 'Margarete-von-Lindenbrück Community Centre for Families, Young People and Senior Citizens',
    position: [-650, 560],
    description:
      'Courses, advice and a weekly repair café under one roof. Clubs can book the rooms free of charge.',
    hours: 'Mo-Fr 09:00-20:00',
    phone: '01234 555 132',
  },
  {
    id: 'playground',
    name: 'Lindenpark playground',
    position: [-190, 600],
    description:
      'Swings, a climbing tower and a water pump, shaded by old lime trees.',
    photos: ['playground', 'park'],
    hours: 'Mo-Su 08:00-20:00',
  },
  {
    id: 'fire-station',
    name: 'Volunteer fire brigade',
    position: [790, -380],
    description:
      'In an emergency, call 112. The youth brigade trains on Wednesday evenings.',
    photos: ['fireEngine'],
  },
  {
    id: 'primary-school',
    name: 'Uhland Primary School',
    position: [-900, 360],
    description: 'An all-day school for years one to four.',
    hours: 'Mo-Fr 07:30-16:00',
    phone: '01234 555 153',
  },
  {
    id: 'health-centre',
    name: 'Health centre',
    position: [660, -60],
    description:
      'Family doctors, a paediatrician and a physiotherapy practice.',
    hours: 'Mo-Fr 08:00-12:00,15:00-18:00',
    phone: '01234 555 160',
  },
  {
    id: 'sports-ground',
    name: 'Sports ground',
    position: [310, 850],
    description: 'The running track is open to everyone outside club hours.',
    hours: 'Mo-Su 08:00-22:00',
  },
];
