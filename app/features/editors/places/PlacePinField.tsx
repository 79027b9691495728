import {useTranslation} from 'react-i18next';

import {useField} from '../../../ui/forms/useField';
import {PinField} from '../../../ui/map/PinField';
import type {PlaceControl} from './placeForm';

export function PlacePinField({control}: {control: PlaceControl}) {
  const {t} = useTranslation();
  const label = t('portal.fields.lat');
  const lat = useField({control, name: 'lat', label});
  const lon = useField({control, name: 'lon', label});

  return (
    <PinField
      label={label}
      value={
        typeof lat.value === 'number' && typeof lon.value === 'number'
          ? {lat: lat.value, lon: lon.value}
          : null
      }
      errorMessage={lat.fieldProps.errorMessage}
      onChange={pin => {
        lat.onChange(pin.lat);
        lon.onChange(pin.lon);
      }}
    />
  );
}
