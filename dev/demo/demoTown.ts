export const DEMO_TOWN = {
  name: 'Lindenbrück',
  timeZone: 'Europe/Berlin',
  locale: 'en',
  center: {lat: 48.4, lon: 9.2},
  boundingBox: {south: 48.38, west: 9.17, north: 48.42, east: 9.23},
} as const;
