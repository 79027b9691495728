import type {Place} from '@townbell/domain/content/place';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {useContentItem} from '../../services/content/useContentItem';
import {Button} from '../../ui/Button';
import {useDirections} from '../../ui/links/useDirections';

/** The buttons of Place Detail's bottom bar. */
export function PlaceActions({place}: {place: Place}) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const tour = useContentItem('tour', place.panoramaTourId).data;
  const directions = useDirections(place);

  return (
    <>
      {tour && (
        <Button
          fill
          variant="tinted"
          label={t('places.tour')}
          onPress={() => navigation.navigate('TourView', {tourId: tour.id})}
        />
      )}
      <Button fill {...directions} />
    </>
  );
}
