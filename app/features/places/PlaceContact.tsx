import type {Place} from '@townbell/domain/content/place';

import {InfoRow} from '../../ui/InfoRow';
import {MenuSection} from '../../ui/MenuSection';
import {useOpenUrl} from '../../ui/useOpenUrl';
import {getPhoneUrl, getWebsiteLabel} from './placeUrls';

export function PlaceContact({
  place: {address, phone, website},
}: {
  place: Place;
}) {
  const openUrl = useOpenUrl();
  return (
    <MenuSection>
      {address !== '' && <InfoRow icon="location-outline" text={address} />}
      {phone !== null && (
        <InfoRow
          icon="call-outline"
          text={phone}
          onPress={() => openUrl(getPhoneUrl(phone))}
        />
      )}
      {website !== null && (
        <InfoRow
          icon="globe-outline"
          text={getWebsiteLabel(website)}
          onPress={() => openUrl(website)}
        />
      )}
    </MenuSection>
  );
}
