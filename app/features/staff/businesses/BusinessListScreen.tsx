import {createListPageSchema} from '@townbell/domain/api/listPage';
import {
  type Business,
  businessSchema,
} from '@townbell/domain/businesses/business';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {Badge} from '../../../ui/Badge';
import {GlyphTile} from '../../../ui/GlyphTile';
import {RowCard} from '../../../ui/RowCard';
import {EmptyState} from '../../../ui/states/EmptyState';
import {PortalListScreen} from '../../portal/PortalListScreen';

const businessPageSchema = createListPageSchema(businessSchema);

export function BusinessListScreen({
  navigation,
}: RootScreenProps<'StaffBusinessList'>) {
  const {t} = useTranslation();

  function describePlaces(places: Business['places']) {
    if (places.length === 0) return t('staff.businesses.noPlaces');
    // A single place usually has the name of its business, so its address says more.
    return places
      .map(place =>
        places.length === 1 && place.address ? place.address : place.name,
      )
      .join(', ');
  }

  function renderBusiness({id, name, places, isSuspended}: Business) {
    const [firstPlace] = places;
    return (
      <RowCard
        hasChevron
        title={name}
        subtitle={describePlaces(places)}
        leading={
          firstPlace ? (
            <GlyphTile category={firstPlace.category} size={48} />
          ) : (
            <GlyphTile icon="storefront-outline" tone="neutral" size={48} />
          )
        }
        onPress={() => navigation.navigate('BusinessEditor', {businessId: id})}>
        {isSuspended && (
          <Badge
            tone="danger"
            icon="ban"
            label={t('staff.businesses.suspended')}
          />
        )}
      </RowCard>
    );
  }

  return (
    <PortalListScreen
      kind="staff"
      title={t('staff.home.links.businesses')}
      path="/businesses"
      pageSchema={businessPageSchema}
      searchPlaceholder={t('staff.businesses.search')}
      renderItem={renderBusiness}
      addAction={{
        label: t('staff.businesses.add'),
        onPress: () => navigation.navigate('BusinessEditor'),
      }}
      emptyState={
        <EmptyState
          icon="storefront-outline"
          title={t('staff.businesses.empty.title')}
          message={t('staff.businesses.empty.message')}
        />
      }
    />
  );
}
