import {useTranslation} from 'react-i18next';

import {useItemsByName} from '../../../services/content/useItemsByName';
import {SelectField} from '../../../ui/forms/SelectField';
import type {PlaceControl} from './placeForm';

export function TourField({control}: {control: PlaceControl}) {
  const {t} = useTranslation();
  const {data: tours = []} = useItemsByName('tour');
  if (tours.length === 0) return null;

  return (
    <SelectField
      isOptional
      control={control}
      name="panoramaTourId"
      label={t('portal.fields.panoramaTourId')}
      options={[
        {value: null, label: t('editors.places.noTour')},
        ...tours.map(tour => ({value: tour.id, label: tour.name})),
      ]}
    />
  );
}
