import type {IllustrationName} from '../../illustrations/renderIllustration';
import type {Point} from '../../map/planGeometry';

export interface DemoPlace {
  id: string;
  name: string;
  /** Approximate. The place is moved to the side of the nearest street, which also gives its default address. */
  position: Point;
  address?: string;
  description?: string;
  photos?: IllustrationName[];
  /** For example `Mo-Fr 08:00-12:00,14:00-18:00; Sa 08:00-13:00`. Absent when the hours are unknown. */
  hours?: string;
  /** Days count from today. Empty `hours` means closed. */
  exceptions?: {fromDay: number; toDay: number; hours: string; note: string}[];
  phone?: string;
  website?: string;
  panoramaTourId?: string;
}
