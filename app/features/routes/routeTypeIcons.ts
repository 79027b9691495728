import type {RouteType} from '@townbell/domain/content/route';

import type {IconName} from '../../ui/Icon';

export const ROUTE_TYPE_ICONS: Record<RouteType, IconName> = {
  cycling: 'bicycle',
  hiking: 'walk',
};
