import {useTranslation} from 'react-i18next';

import {useAccount} from '../../../auth/useAccount';
import {useSignOut} from '../../../auth/useSignOut';
import {getPortalQueryKey} from '../../../services/query/queryKeys';
import {useServices} from '../../../services/ServicesContext';
import {joinDetails} from '../../../ui/format/joinDetails';
import {IconButton} from '../../../ui/IconButton';
import {ScrollContent} from '../../../ui/screens/ScrollContent';
import {StackScreen} from '../../../ui/screens/StackScreen';
import {Stack} from '../../../ui/Stack';
import {ErrorState} from '../../../ui/states/ErrorState';
import {ListSkeleton} from '../../../ui/states/Skeleton';
import {Text} from '../../../ui/Text';
import {InboxSummaryCard} from './InboxSummaryCard';
import {PortalMenu} from './PortalMenu';

export function StaffPortalScreen() {
  const {t} = useTranslation();
  const {queryClient} = useServices();
  const accountQuery = useAccount('staff');
  const signOut = useSignOut('staff');
  const account = accountQuery.data;
  const signOutButton = (
    <IconButton
      icon="log-out-outline"
      accessibilityLabel={t('auth.signOut.label')}
      onPress={signOut}
    />
  );

  // Signing out must work offline too.
  if (!account || account.role === 'business') {
    return (
      <StackScreen title={t('staff.home.title')} action={signOutButton}>
        {accountQuery.error ? (
          <ErrorState
            error={accountQuery.error}
            onRetry={accountQuery.refetch}
          />
        ) : (
          <ScrollContent>
            <ListSkeleton imageSize={48} />
          </ScrollContent>
        )}
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('staff.home.title')} action={signOutButton}>
      <ScrollContent
        onRefresh={() =>
          queryClient.refetchQueries({
            queryKey: getPortalQueryKey('staff'),
            type: 'active',
          })
        }>
        <Stack gap="none">
          <Text variant="title">{account.displayName}</Text>
          <Text variant="small" color="textSecondary">
            {joinDetails(t(`staff.roles.${account.role}`), account.email)}
          </Text>
        </Stack>
        {account.role === 'staff' && <InboxSummaryCard />}
        <PortalMenu role={account.role} />
      </ScrollContent>
    </StackScreen>
  );
}
