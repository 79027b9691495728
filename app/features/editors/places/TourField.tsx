import {useTranslation} from 'react-i18next';

import {getAllContentItems} from '../../../services/content/contentQueries';
import {useLocalQuery} from '../../../services/query/useLocalQuery';
import {SelectField} from '../../../ui/forms/SelectField';
import type {PlaceControl} from './placeForm';

export function TourField({control}: {control: PlaceControl}) {
  const {t} = useTranslation();
  const {data: tourOptions = []} = useLocalQuery(['tourOptions'], database =>
    getAllContentItems(database, 'tour')
      .map(tour => ({value: tour.id, label: tour.name}))
      .sort((first, second) => first.label.localeCompare(second.label)),
  );
  if (tourOptions.length === 0) return null;

  return (
    <SelectField
      isOptional
      control={control}
      name="panoramaTourId"
      label={t('portal.fields.panoramaTourId')}
      options={[
        {value: null, label: t('editors.places.noTour')},
        ...tourOptions,
      ]}
    />
  );
}
