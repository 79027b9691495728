import type {TownEvent} from '../content/event';
import type {NewsItem} from '../content/news';
import type {Offer} from '../content/offer';
import type {Place} from '../content/place';
import type {Route} from '../content/route';
import type {PanoramaTour} from '../content/tour';
import type {Municipality} from '../municipality/municipality';
import type {SyncPage} from '../sync/syncPage';

/** Wednesday, 12 May 2027, 12:00 in Europe/Berlin. The builders' defaults are relative to it. */
export const TEST_NOW = new Date('2027-05-12T10:00:00.000Z');
export const TOWN_CENTER = {lat: 48.4, lon: 9.2};

let recordCount = 0;

function buildRecord(idPrefix: string) {
  recordCount += 1;
  return {
    id: `${idPrefix}-${recordCount}`,
    updatedAt: '2027-05-01T08:00:00.000Z',
  };
}

export function buildMunicipality(
  overrides: Partial<Municipality> = {},
): Municipality {
  return {
    name: 'Lindenbrück',
    timeZone: 'Europe/Berlin',
    locale: 'en',
    center: TOWN_CENTER,
    boundingBox: {south: 48.38, west: 9.17, north: 48.42, east: 9.23},
    magneticDeclinationDeg: 0,
    websiteUrl: 'https://town.example',
    emergencyPhone: '112',
    reportRetentionDays: 365,
    tileSources: {
      standard: {attribution: 'Town map', maxZoom: 19},
      satellite: {attribution: 'Town imagery', maxZoom: 19},
    },
    legal: {
      imprint: 'Imprint text',
      privacyNotice: 'Privacy notice text',
      accessibilityStatement: 'Accessibility statement text',
    },
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    ...buildRecord('place'),
    ...TOWN_CENTER,
    name: 'Corner café',
    category: 'gastronomy',
    address: 'Marktplatz 4',
    phone: null,
    website: null,
    description: '',
    photoUrls: [],
    hours: [],
    hoursExceptions: [],
    panoramaTourId: null,
    ...overrides,
  };
}

export function buildNewsItem(overrides: Partial<NewsItem> = {}): NewsItem {
  return {
    ...buildRecord('news'),
    title: 'River path reopens',
    body: 'The repairs are finished.',
    imageUrl: null,
    links: [],
    warningExpiresAt: null,
    publishedAt: '2027-05-12T05:30:00.000Z',
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<TownEvent> = {}): TownEvent {
  return {
    ...buildRecord('event'),
    title: 'Evening concert',
    description: '',
    startsAt: '2027-05-12T18:00:00.000Z',
    endsAt: '2027-05-12T20:00:00.000Z',
    isAllDay: false,
    isCancelled: false,
    category: 'Music',
    placeId: null,
    venueText: null,
    seriesId: null,
    ...overrides,
  };
}

export function buildRoute(overrides: Partial<Route> = {}): Route {
  return {
    ...buildRecord('route'),
    name: 'River walk',
    type: 'hiking',
    description: '',
    lengthKm: 1.1,
    ascentM: 0,
    geometry: [
      [48.4, 9.2],
      [48.41, 9.2],
    ],
    elevationsM: null,
    gapIndices: [],
    ...overrides,
  };
}

export function buildTour(overrides: Partial<PanoramaTour> = {}): PanoramaTour {
  return {
    ...buildRecord('tour'),
    name: 'Old town',
    scenes: [
      {id: 'square', title: 'Square', imageUrl: '/media/square', hotspots: []},
    ],
    ...overrides,
  };
}

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    ...buildRecord('offer'),
    ...TOWN_CENTER,
    businessId: 'business-1',
    placeId: 'place-1',
    title: 'Coffee and cake',
    text: '',
    imageUrl: null,
    discountLabel: null,
    startsAt: '2027-05-10T08:00:00.000Z',
    endsAt: '2027-05-18T16:00:00.000Z',
    status: 'active',
    ...overrides,
  };
}

export function buildSyncPage(overrides: Partial<SyncPage> = {}): SyncPage {
  return {
    cursor: 'cursor-1',
    hasMore: false,
    isReset: false,
    municipality: buildMunicipality(),
    places: [],
    news: [],
    events: [],
    routes: [],
    tours: [],
    offers: [],
    deletedItems: [],
    ...overrides,
  };
}
