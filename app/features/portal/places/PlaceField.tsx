import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {usePlaceSummaries} from '../../../services/content/usePlaceSummaries';
import {Field} from '../../../ui/forms/Field';
import {PickerButton} from '../../../ui/forms/PickerButton';
import {type ControlledFieldProps, useField} from '../../../ui/forms/useField';
import {IconButton} from '../../../ui/IconButton';
import {RowCard} from '../../../ui/RowCard';
import {BottomSheet} from '../../../ui/sheets/BottomSheet';
import {getStringValues} from '../getStringValues';
import {PlacePickerList} from './PlacePickerList';
import {PlaceSummaryCard} from './PlaceSummaryCard';

/** Edits one place id or null, or several when the form's value is an array. */
export function PlaceField<Values extends FieldValues, Output>(
  props: ControlledFieldProps<Values, Output>,
) {
  const {t} = useTranslation();
  const {value, onChange, hasError, fieldProps} = useField(props);
  const {data: places} = usePlaceSummaries();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isMultiple = Array.isArray(value);
  const placeIds = getStringValues(value);

  function setPlaceIds(nextIds: string[]) {
    onChange(isMultiple ? nextIds : (nextIds[0] ?? null));
    setIsPickerOpen(false);
  }

  function renderSelectedPlace(placeId: string) {
    const place = places?.find(({id}) => id === placeId);
    const name =
      place?.name ?? t(places ? 'common.noLongerAvailable' : 'common.loading');
    const removeButton = (
      <IconButton
        icon="close"
        color="textSecondary"
        accessibilityLabel={t('portal.places.remove', {name})}
        onPress={() => setPlaceIds(placeIds.filter(id => id !== placeId))}
      />
    );
    return place ? (
      <PlaceSummaryCard key={placeId} place={place} trailing={removeButton} />
    ) : (
      <RowCard key={placeId} title={name} trailing={removeButton} />
    );
  }

  return (
    <Field {...fieldProps}>
      {placeIds.map(renderSelectedPlace)}
      {(isMultiple || placeIds.length === 0) && (
        <PickerButton
          label={props.label}
          valueText={null}
          placeholder={t(
            isMultiple ? 'portal.places.add' : 'portal.places.choose',
          )}
          icon="search-outline"
          hasError={hasError}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <BottomSheet
        isFullHeight
        isVisible={isPickerOpen}
        title={t('portal.places.choose')}
        onClose={() => setIsPickerOpen(false)}>
        <PlacePickerList
          excludedIds={placeIds}
          onSelect={placeId => setPlaceIds([...placeIds, placeId])}
        />
      </BottomSheet>
    </Field>
  );
}
