import type {ContentLink} from '@townbell/domain/content/news';

import type {IllustrationName} from '../illustrations/renderIllustration';

interface DemoNewsItem {
  id: string;
  ageHours: number;
  title: string;
  body: string;
  image?: IllustrationName;
  /** Target ids by type. */
  links?: Partial<Record<ContentLink['targetType'], string>>;
  /** Hours from now until the warning expires. */
  warningHours?: number;
}

export const NEWS: DemoNewsItem[] = [
  {
    id: 'bridge-festival',
    ageHours: 2,
    title: 'Bridge Festival returns to the market square',
    image: 'marketSquare',
    body: 'Three days of music, food and fairground rides are coming to the old town. More than 40 clubs are taking part, and the big wheel is back for the first time in six years.\n\nThe mayor opens the festival on Friday at the fountain. Entry is free, and town buses run until 1:00 at no charge.\n\nThe market square is closed to traffic throughout. Please use the old town car park or come by bike.',
    links: {
      event: 'bridge-festival',
      place: 'market-square',
      route: 'old-town-walk',
      tour: 'old-town',
      offer: 'coffee-and-cake',
    },
  },
  {
    id: 'high-water',
    ageHours: 5,
    title: 'High water: Auenweg closed below the Old Bridge',
    image: 'storm',
    warningHours: 48,
    body: 'After heavy rain upstream, the Linde is expected to rise to 2.4 metres. Auenweg is closed between the Old Bridge and Talstraße.\n\nPlease keep away from the banks and move cars from low-lying spaces. Sandbags are available at the fire station. In an emergency, call 112.',
    links: {place: 'fire-station'},
  },
  {
    id: 'castle-keep',
    ageHours: 26,
    title: 'Castle keep reopens after two years of restoration',
    image: 'castle',
    body: 'The scaffolding is gone and the viewing platform is open again. Stonemasons replaced 600 blocks and rebuilt the spiral stair.\n\nA new exhibition in the knights’ hall shows what they found along the way. If the climb is too much, try the 360° tour.',
    links: {place: 'castle', tour: 'castle', route: 'castle-loop'},
  },
  {
    id: 'library-of-things',
    ageHours: 51,
    title: 'Borrow a drill with your library card',
    image: 'books',
    body: 'The Bücherei now lends 80 everyday things, from a sewing machine to a telescope. Loans are free and last two weeks.',
    links: {place: 'library', event: 'story-time'},
  },
  {
    id: 'cycle-route',
    ageHours: 77,
    title: 'Valley cycle route is fully signposted',
    image: 'bicycle',
    body: 'New signs and a smooth surface complete the route along the Linde. It is almost level and suits families with trailers.\n\nRadhaus is marking the occasion with a hire offer.',
    links: {route: 'valley-ride', offer: 'bike-hire'},
  },
  {
    id: 'roadworks',
    ageHours: 120,
    title: 'Bahnhofstraße is one-way for three weeks',
    image: 'roadworks',
    body: 'The water main is being replaced between Hauptstraße and the station. Traffic towards the station is diverted along Marktstraße and Talstraße.\n\nAll shops stay open, and buses may run a few minutes late.',
    links: {place: 'bus-station'},
  },
  {
    id: 'pool-maintenance',
    ageHours: 170,
    title: 'Lindenbad closes for five days of maintenance',
    image: 'pool',
    body: 'The pools will be drained, cleaned and fitted with new filters. Season tickets are extended by a week automatically.',
    links: {place: 'pool'},
  },
  {
    id: 'budget',
    ageHours: 220,
    title: 'Have your say on next year’s budget',
    body: 'The council has set aside €150,000 for projects proposed by residents. Bring your idea to the public session or hand it in at the town hall.',
    links: {event: 'council-session', place: 'town-hall'},
  },
  {
    id: 'playground',
    ageHours: 290,
    title: 'Children designed the new Lindenpark playground',
    image: 'playground',
    body: 'Year three of the Uhland school asked for a tower, a long slide and more swings, and got all three. The paths are suitable for wheelchairs.',
    links: {place: 'playground'},
  },
  {
    id: 'electric-buses',
    ageHours: 360,
    title: 'Town buses are now electric',
    image: 'bus',
    body: 'Four new buses have taken over lines 1 and 2. They run every 20 minutes on weekdays and wait for the last train.',
    links: {place: 'bus-station'},
  },
  {
    id: 'solar-grants',
    ageHours: 480,
    title: 'Grants of up to €1,500 for solar roofs',
    image: 'solarRoof',
    body: 'Owners and tenants can apply for help with roof or balcony panels. Apply before you order.',
    links: {event: 'energy-advice'},
  },
  {
    id: 'market-stalls',
    ageHours: 600,
    title: 'Five new stalls join the farmers’ market',
    image: 'marketStall',
    body: 'Goat’s cheese, honey, smoked trout, mushrooms and fresh pasta are now on sale every Saturday.',
    links: {place: 'market-square'},
  },
  {
    id: 'fire-engine',
    ageHours: 760,
    title: 'A new engine for the volunteer fire brigade',
    image: 'fireEngine',
    body: 'It replaces a vehicle that served for 31 years. Come and climb aboard at the open day.',
    links: {event: 'fire-brigade-open-day'},
  },
  {
    id: 'recycling-hours',
    ageHours: 950,
    title: 'Recycling centre opens longer on Saturdays',
    image: 'recycling',
    body: 'To shorten the queues, the centre now stays open until 14:00. Small electrical goods can also be left at the town hall.',
    links: {place: 'recycling-centre'},
  },
  {
    id: 'mill-wheel',
    ageHours: 1200,
    title: 'The mill wheel is turning again',
    image: 'mill',
    body: 'Volunteers spent 900 hours building a new wheel from local oak. Thank you to everyone who donated.',
    links: {place: 'old-mill'},
  },
];
