import type {Place} from '@townbell/domain/content/place';

import {InfoRow} from '../../ui/InfoRow';
import {getPhoneUrl, getWebsiteLabel} from '../../ui/links/externalUrls';
import {useOpenUrl} from '../../ui/links/useOpenUrl';
import {MenuSection} from '../../ui/MenuSection';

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
