import type {Place} from '@townbell/domain/content/place';

/** The fields of a place that its row and its marker show. */
export type PlaceListing = Pick<
  Place,
  | 'id'
  | 'name'
  | 'category'
  | 'lat'
  | 'lon'
  | 'photoUrls'
  | 'hours'
  | 'hoursExceptions'
>;
