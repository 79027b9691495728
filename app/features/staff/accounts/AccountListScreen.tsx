import {staffAccountPageSchema} from '@townbell/domain/staff/staffAccount';
import {useTranslation} from 'react-i18next';

import {useAccount} from '../../../auth/useAccount';
import type {RootScreenProps} from '../../../navigation/routes';
import {EmptyState} from '../../../ui/states/EmptyState';
import {PortalListScreen} from '../../portal/PortalListScreen';
import {AccountCard} from './AccountCard';

export function AccountListScreen({
  navigation,
}: RootScreenProps<'StaffAccountList'>) {
  const {t} = useTranslation();
  const ownAccountId = useAccount('staff').data?.id;

  return (
    <PortalListScreen
      kind="staff"
      title={t('staff.home.links.accounts')}
      path="/staff/accounts"
      pageSchema={staffAccountPageSchema}
      renderItem={account => (
        <AccountCard account={account} isOwn={account.id === ownAccountId} />
      )}
      addAction={{
        label: t('staff.accounts.add'),
        onPress: () => navigation.navigate('StaffAccountEditor'),
      }}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t('staff.accounts.empty')}
          message={t('staff.accounts.emailHint')}
        />
      }
    />
  );
}
