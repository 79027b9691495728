import type {PlaceCategory} from '@townbell/domain/content/place';

import type {ImportTown} from '../parsing/parsedFile';
import type {GeoJsonFeature} from './geoJsonFeatures';
import {getGeometryPosition} from './geometryPosition';
import {getOsmCategory} from './osmCategories';
import {type PlaceRecord, validatePosition} from './placeRecord';

const OSM_ID = /^(n|w|r|a|node|way|relation)\/?(\d{1,16})$/;
const DISTINCTIVE_KEYS = [
  'amenity',
  'shop',
  'tourism',
  'leisure',
  'historic',
  'craft',
  '@id',
];

/** Reads Overpass Turbo's `node/1`, and osmium's `@type` and `@id` attributes or `type_id` ids. */
function getOsmId({id, properties}: GeoJsonFeature): string | null {
  const candidates = [
    `${properties['@type'] ?? ''}${properties['@id'] ?? ''}`,
    properties['@id'],
    id,
    properties.id,
  ];
  for (const candidate of candidates) {
    const [, type, digits] =
      (typeof candidate === 'string' && OSM_ID.exec(candidate)) || [];
    if (type === undefined || digits === undefined) continue;
    if (type !== 'a') return `osm-${type.charAt(0)}${digits}`;
    // osmium numbers the area of a way 2n, and that of a relation 2n + 1.
    const areaId = Number(digits);
    return `osm-${areaId % 2 === 0 ? 'w' : 'r'}${Math.floor(areaId / 2)}`;
  }
  return null;
}

export function hasOsmTags({properties}: GeoJsonFeature): boolean {
  return DISTINCTIVE_KEYS.some(key => key in properties);
}

export function getOsmName(
  {properties: tags}: GeoJsonFeature,
  town: ImportTown,
): string {
  return tags.name ?? tags[`name:${town.locale}`] ?? tags.brand ?? '';
}

export function readOsmFeature(
  feature: GeoJsonFeature,
  town: ImportTown,
  fallbackCategory?: PlaceCategory,
): PlaceRecord {
  const tags = feature.properties;
  return {
    globalId: getOsmId(feature),
    rowId: null,
    category: getOsmCategory(tags, fallbackCategory),
    position: validatePosition(
      getGeometryPosition(feature.geometry),
      town.boundingBox,
    ),
    texts: {
      name: getOsmName(feature, town),
      address: tags['addr:full'],
      street: tags['addr:street'] ?? tags['addr:place'],
      houseNumber: tags['addr:housenumber'],
      postcode: tags['addr:postcode'],
      city: tags['addr:city'],
      phone: tags.phone ?? tags['contact:phone'],
      website: tags.website ?? tags['contact:website'] ?? tags.url,
      description: tags[`description:${town.locale}`] ?? tags.description,
      hours: tags.opening_hours,
    },
  };
}
