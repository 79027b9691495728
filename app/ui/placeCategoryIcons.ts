import type {PlaceCategory} from '@townbell/domain/content/place';

import type {IconName} from './Icon';

export const PLACE_CATEGORY_ICONS = {
  sight: 'camera',
  public_facility: 'library',
  infrastructure: 'bus',
  retail: 'bag-handle',
  business: 'briefcase',
  gastronomy: 'restaurant',
} as const satisfies Record<PlaceCategory, IconName>;
