import type {StaffRole} from '@townbell/domain/auth/session';

import type {IconName} from '../../../ui/Icon';

export const STAFF_ROLE_ICONS: Record<StaffRole, IconName> = {
  staff: 'shield-checkmark-outline',
  editor: 'create-outline',
};
