import type {ReportCategory} from '@townbell/domain/reports/reportInput';

import type {IconName} from '../../ui/Icon';

export const REPORT_CATEGORY_ICONS: Record<ReportCategory, IconName> = {
  damage: 'construct-outline',
  street_lighting: 'bulb-outline',
  waste: 'trash-outline',
  road_or_path: 'walk-outline',
  suggestion: 'chatbubble-ellipses-outline',
  other: 'ellipsis-horizontal-outline',
};
