import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {GlyphTile} from '../../ui/GlyphTile';
import {RowCard} from '../../ui/RowCard';
import {useBusinessAccount} from './useBusinessAccount';

/** Names the signed-in business and leads to its places, or straight to the editor of its only place. */
export function BusinessCard() {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {business} = useBusinessAccount();

  function openPlaces() {
    const onlyPlace =
      business?.places.length === 1 ? business.places[0] : undefined;
    if (onlyPlace)
      navigation.navigate('OwnPlaceEditor', {placeId: onlyPlace.id});
    else navigation.navigate('OwnPlaceList');
  }

  return (
    <RowCard
      title={business?.displayName ?? t('business.places.title')}
      subtitle={t('business.places.edit')}
      leading={<GlyphTile icon="storefront" tone="primary" size={44} isRound />}
      hasChevron
      onPress={openPlaces}
    />
  );
}
