import type {StaffRole} from '@townbell/domain/auth/session';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {MenuRow} from '../../../ui/MenuRow';
import {MenuSection} from '../../../ui/MenuSection';

const CONTENT_LINKS = [
  {name: 'news', route: 'StaffNewsList', icon: 'newspaper-outline'},
  {name: 'events', route: 'StaffEventList', icon: 'calendar-outline'},
  {name: 'places', route: 'StaffPlaceList', icon: 'location-outline'},
  {name: 'routes', route: 'StaffRouteList', icon: 'trail-sign-outline'},
  {name: 'tours', route: 'StaffTourList', icon: 'globe-outline'},
  {name: 'import', route: 'StaffImport', icon: 'cloud-upload-outline'},
] as const;

const ADMINISTRATION_LINKS = [
  {name: 'businesses', route: 'StaffBusinessList', icon: 'storefront-outline'},
  {name: 'offers', route: 'StaffOfferList', icon: 'pricetag-outline'},
  {name: 'accounts', route: 'StaffAccountList', icon: 'people-outline'},
] as const;

type PortalLink =
  (typeof CONTENT_LINKS)[number] | (typeof ADMINISTRATION_LINKS)[number];

export function PortalMenu({role}: {role: StaffRole}) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();

  function renderLink({name, route, icon}: PortalLink) {
    return (
      <MenuRow
        key={name}
        icon={icon}
        label={t(`staff.home.links.${name}`)}
        onPress={() => navigation.navigate(route)}
      />
    );
  }

  return (
    <>
      <MenuSection title={t('staff.home.content')}>
        {CONTENT_LINKS.map(renderLink)}
      </MenuSection>
      {role === 'staff' && (
        <MenuSection title={t('staff.home.administration')}>
          {ADMINISTRATION_LINKS.map(renderLink)}
        </MenuSection>
      )}
    </>
  );
}
