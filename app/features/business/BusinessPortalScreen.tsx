import {createListPageSchema} from '@townbell/domain/api/listPage';
import {managedOfferSchema} from '@townbell/domain/content/managedOffer';
import {useTranslation} from 'react-i18next';

import {useSignOut} from '../../auth/useSignOut';
import type {RootScreenProps} from '../../navigation/routes';
import {IconButton} from '../../ui/IconButton';
import {SegmentedControl} from '../../ui/SegmentedControl';
import {EmptyState} from '../../ui/states/EmptyState';
import {PortalListScreen} from '../portal/PortalListScreen';
import {BusinessCard} from './BusinessCard';
import {OFFER_RESOURCE} from './businessResources';
import {OwnOfferCard} from './OwnOfferCard';

const OFFER_PAGE_SCHEMA = createListPageSchema(managedOfferSchema);
const STATUS_ORDER = ['active', 'draft', 'ended'] as const;
const EMPTY_STATE_ICONS = {
  active: 'pricetag-outline',
  draft: 'create-outline',
  ended: 'archive-outline',
} as const;

export function BusinessPortalScreen({
  route,
  navigation,
}: RootScreenProps<'BusinessPortal'>) {
  const {t} = useTranslation();
  const signOut = useSignOut('business');
  const status = route.params?.status ?? 'active';

  return (
    <PortalListScreen
      kind={OFFER_RESOURCE.kind}
      path={OFFER_RESOURCE.path}
      pageSchema={OFFER_PAGE_SCHEMA}
      query={{status}}
      title={t('business.title')}
      action={
        <IconButton
          icon="log-out-outline"
          accessibilityLabel={t('auth.signOut.label')}
          onPress={signOut}
        />
      }
      header={
        <>
          <BusinessCard />
          <SegmentedControl
            accessibilityLabel={t('portal.fields.status')}
            options={STATUS_ORDER.map(value => ({
              value,
              label: t(`business.statuses.${value}`),
            }))}
            value={status}
            onChange={nextStatus => navigation.setParams({status: nextStatus})}
          />
        </>
      }
      renderItem={offer => <OwnOfferCard offer={offer} />}
      emptyState={
        <EmptyState
          icon={EMPTY_STATE_ICONS[status]}
          title={t(`business.emptyTitles.${status}`)}
          message={t(`business.emptyMessages.${status}`)}
        />
      }
      addAction={{
        label: t('business.newOffer'),
        onPress: () => navigation.navigate('OfferEditor'),
      }}
    />
  );
}
