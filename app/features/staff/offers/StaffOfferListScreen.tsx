import {createListPageSchema} from '@townbell/domain/api/listPage';
import {managedOfferSchema} from '@townbell/domain/content/managedOffer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {SegmentedControl} from '../../../ui/SegmentedControl';
import {EmptyState} from '../../../ui/states/EmptyState';
import {PortalListScreen} from '../../portal/PortalListScreen';
import {StaffOfferCard} from './StaffOfferCard';

const offerPageSchema = createListPageSchema(managedOfferSchema);
const LISTED_STATUSES = ['active', 'ended'] as const;

export function StaffOfferListScreen({
  route,
}: RootScreenProps<'StaffOfferList'>) {
  const {t} = useTranslation();
  const [status, setStatus] =
    useState<(typeof LISTED_STATUSES)[number]>('active');
  const options = LISTED_STATUSES.map(value => ({
    value,
    label: t(`staff.offers.${value}.label`),
  }));

  return (
    <PortalListScreen
      kind="staff"
      title={t('staff.home.links.offers')}
      path="/offers"
      pageSchema={offerPageSchema}
      query={{status, businessId: route.params?.businessId}}
      searchPlaceholder={t('staff.offers.search')}
      filters={
        <SegmentedControl
          accessibilityLabel={t('staff.reply.status')}
          options={options}
          value={status}
          onChange={setStatus}
        />
      }
      renderItem={offer => <StaffOfferCard offer={offer} />}
      emptyState={
        <EmptyState
          icon="pricetag-outline"
          title={t(`staff.offers.${status}.empty`)}
          message={t('staff.offers.emptyMessage')}
        />
      }
    />
  );
}
