import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {TEST_NOW, TOWN_CENTER} from '@townbell/domain/testing/builders';

import {buildMunicipalityConfig} from '../../../testing/fakes';
import type {ImportFile, ImportTown, ParseContext} from '../parsing/parsedFile';

export function buildParseContext(
  town: Partial<ImportTown> = {},
  now = TEST_NOW,
): ParseContext {
  return {town: {...buildMunicipalityConfig(), ...town}, now};
}

export function buildFile(
  content: string | Buffer,
  fileName = 'upload',
): ImportFile {
  return {bytes: Buffer.from(content), fileName};
}

export function buildFeature(
  properties: object,
  geometry: object | null = {
    type: 'Point',
    coordinates: [TOWN_CENTER.lon, TOWN_CENTER.lat],
  },
): object {
  return {type: 'Feature', properties, geometry};
}

export function buildOsmNode(id: number, tags: object = {}): object {
  return buildFeature({
    '@type': 'node',
    '@id': id,
    name: 'Corner café',
    amenity: 'cafe',
    ...tags,
  });
}

export function buildGeoJson(...features: object[]): string {
  return JSON.stringify({type: 'FeatureCollection', features});
}

/** Returns a VEVENT. Each line replaces the default with the same property name. */
export function buildVEvent(...lines: string[]): string {
  const getName = (line: string) => line.split(/[:;]/)[0];
  const defaultLines = [
    'UID:concert@town.example',
    'SUMMARY:Concert',
    'DTSTART;TZID=Europe/Berlin:20270520T190000',
    'DURATION:PT2H',
  ];
  const keptLines = defaultLines.filter(
    defaultLine => !lines.some(line => getName(line) === getName(defaultLine)),
  );
  return ['BEGIN:VEVENT', ...keptLines, ...lines, 'END:VEVENT'].join('\r\n');
}

export function buildCalendar(...components: string[]): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...components,
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}

/** A position in metres from the town centre. */
interface TrackStep {
  northM: number;
  eastM?: number;
  elevationM?: number;
}

export function buildGpxPoints(steps: TrackStep[], tagName = 'trkpt'): string {
  return steps
    .map(({elevationM, ...offset}) => {
      const {lat, lon} = offsetCoordinates(TOWN_CENTER, offset);
      const elevation =
        elevationM === undefined ? '' : `<ele>${elevationM}</ele>`;
      return `<${tagName} lat="${lat.toFixed(8)}" lon="${lon.toFixed(8)}">${elevation}</${tagName}>`;
    })
    .join('');
}

export function buildTrack(...segments: TrackStep[][]): string {
  return `<trk><name>Ridge walk</name>${segments.map(steps => `<trkseg>${buildGpxPoints(steps)}</trkseg>`).join('')}</trk>`;
}

export function buildGpx(...elements: string[]): string {
  return `<?xml version="1.0"?><gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${elements.join('')}</gpx>`;
}
