import type {PlaceCategory} from '@townbell/domain/content/place';

import {ImportError} from '../importIssues';

type OsmTags = Partial<Record<string, string>>;
type Classification = PlaceCategory | 'excluded';

/** Space-separated values by classification; `*` stands for every other value. Earlier keys take precedence. */
const TAG_RULES: Record<string, Partial<Record<Classification, string>>> = {
  amenity: {
    gastronomy:
      'bar biergarten cafe canteen fast_food food_court ice_cream nightclub pub restaurant',
    sight: 'bandstand fountain monastery planetarium',
    retail: 'marketplace pharmacy',
    public_facility:
      'archive arts_centre bbq childcare clinic college community_centre conference_centre courthouse embassy ' +
      'events_centre events_venue exhibition_centre fire_station grave_yard hospital kindergarten ' +
      'kneipp_water_cure library music_school nursing_home parliament place_of_worship police post_office ' +
      'public_bath public_bookcase public_building research_institute school scout_camp scout_hut social_centre ' +
      'social_facility theatre townhall university youth_centre',
    infrastructure:
      'atm bicycle_rental bicycle_repair_station bus_station car_sharing charging_station drinking_water ' +
      'ferry_terminal fuel parcel_locker parking recycling sanitary_dump_station taxi toilets waste_transfer_station',
    business:
      'animal_boarding bank boat_rental bureau_de_change car_rental car_wash casino cinema coworking_space ' +
      'dancing_school dentist doctors driving_school internet_cafe language_school studio vehicle_inspection veterinary',
    excluded:
      'bench bicycle_parking clock grit_bin hunting_stand letter_box motorcycle_parking parking_entrance ' +
      'parking_space post_box shelter telephone vending_machine waste_basket waste_disposal',
  },
  shop: {
    business:
      'beauty car_repair copyshop dry_cleaning funeral_directors hairdresser laundry massage tailor tattoo travel_agency',
    excluded: 'no vacant',
    retail: '*',
  },
  information: {public_facility: 'office visitor_centre'},
  tourism: {
    sight:
      'aquarium artwork attraction gallery museum theme_park viewpoint zoo',
    gastronomy: 'alpine_hut',
    public_facility: 'picnic_site wilderness_hut',
    business:
      'apartment camp_site caravan_site chalet guest_house hostel hotel motel',
    excluded: 'camp_pitch information',
  },
  historic: {excluded: 'boundary_stone milestone no', sight: '*'},
  leisure: {
    public_facility:
      'garden ice_rink park playground sports_centre sports_hall stadium swimming_area water_park',
    sight: 'nature_reserve',
    business:
      'bowling_alley escape_game fitness_centre golf_course horse_riding miniature_golf sauna',
    excluded: 'firepit outdoor_seating picnic_table',
  },
  office: {public_facility: 'diplomatic government', business: '*'},
  craft: {business: '*'},
  healthcare: {business: '*'},
  railway: {infrastructure: 'halt station tram_stop'},
  public_transport: {infrastructure: 'station', excluded: 'stop_position'},
  highway: {infrastructure: 'bus_stop', excluded: '*'},
};

const CLASSIFICATIONS_BY_TAG = new Map<string, Classification>(
  Object.entries(TAG_RULES).flatMap(([key, rules]) =>
    Object.entries(rules).flatMap(([classification, values]) =>
      values
        .split(' ')
        .map(
          value =>
            [`${key}=${value}`, classification as Classification] as const,
        ),
    ),
  ),
);
const CLASSIFIED_KEYS = Object.keys(TAG_RULES);
const DISUSE_TAGS = [
  ['disused', 'yes'],
  ['abandoned', 'yes'],
] as const;

/** Returns the category of an object's tags. Throws for excluded tags, such as a bench's, and for unknown tags without a `fallback`. */
export function getOsmCategory(
  tags: OsmTags,
  fallback?: PlaceCategory,
): PlaceCategory {
  const disuseTag = DISUSE_TAGS.find(([key, value]) => tags[key] === value);
  if (disuseTag)
    throw new ImportError('not_a_place', {tag: disuseTag.join('=')});

  let excludedTag: string | undefined;
  let unknownTag: string | undefined;
  for (const key of CLASSIFIED_KEYS) {
    for (const value of tags[key]?.split(';') ?? []) {
      const tag = `${key}=${value.trim()}`;
      const classification =
        CLASSIFICATIONS_BY_TAG.get(tag) ??
        CLASSIFICATIONS_BY_TAG.get(`${key}=*`);
      if (classification === 'excluded') excludedTag ??= tag;
      else if (classification) return classification;
      else unknownTag ??= tag;
    }
  }
  if (excludedTag) {
    throw new ImportError('not_a_place', {
      tag: tags.information ? `information=${tags.information}` : excludedTag,
    });
  }
  if (fallback) return fallback;
  throw unknownTag
    ? new ImportError('category_unknown', {value: unknownTag})
    : new ImportError('category_missing');
}
