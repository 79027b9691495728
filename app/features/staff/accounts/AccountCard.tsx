import type {StaffAccount} from '@townbell/domain/staff/staffAccount';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../ui/Badge';
import {IconButton} from '../../../ui/IconButton';
import {RowCard} from '../../../ui/RowCard';
import {showToast} from '../../../ui/showToast';
import {Row} from '../../../ui/Stack';
import {usePortalAction} from '../../portal/usePortalAction';
import {STAFF_ROLE_ICONS} from './staffRoleIcons';

interface AccountCardProps {
  account: StaffAccount;
  /** The signed-in account has no remove button, so that nobody locks themselves out. */
  isOwn: boolean;
}

export function AccountCard({
  account: {id, displayName: name, email, role},
  isOwn,
}: AccountCardProps) {
  const {t} = useTranslation();
  const removal = usePortalAction('staff', {
    write: api => api.delete(`/staff/accounts/${id}`),
    onSuccess: () => showToast(t('staff.accounts.removal.done')),
  });
  const tone = role === 'staff' ? 'primary' : 'info';

  function requestRemoval() {
    removal.confirmAction({
      title: t('staff.accounts.removal.title', {name}),
      message: t('staff.accounts.removal.message'),
      confirmLabel: t('staff.accounts.removal.confirm'),
    });
  }

  return (
    <RowCard
      title={name}
      subtitle={email}
      trailing={
        !isOwn && (
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            accessibilityLabel={t('staff.accounts.removal.label', {name})}
            isDisabled={removal.isPending}
            onPress={requestRemoval}
          />
        )
      }>
      <Row wrap gap="xs">
        <Badge
          tone={tone}
          icon={STAFF_ROLE_ICONS[role]}
          label={t(`staff.roles.${role}`)}
        />
        {isOwn && <Badge label={t('staff.accounts.own')} />}
      </Row>
    </RowCard>
  );
}
