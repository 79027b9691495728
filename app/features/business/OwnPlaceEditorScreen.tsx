import {ownPlaceInputSchema, type Place} from '@townbell/domain/content/place';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../navigation/routes';
import {Banner} from '../../ui/Banner';
import {TextField} from '../../ui/forms/TextField';
import {useSchemaForm} from '../../ui/forms/useSchemaForm';
import {EditorLoader} from '../portal/EditorLoader';
import {EditorScreen} from '../portal/EditorScreen';
import {HoursExceptionsField} from '../portal/hours/HoursExceptionsField';
import {HoursField} from '../portal/hours/HoursField';
import {PlaceSummaryCard} from '../portal/places/PlaceSummaryCard';
import {useEditor} from '../portal/useEditor';
import {OWN_PLACE_RESOURCE} from './businessResources';

function OwnPlaceForm({place}: {place: Place}) {
  const {t} = useTranslation();
  const form = useSchemaForm(ownPlaceInputSchema, {
    hours: place.hours,
    hoursExceptions: place.hoursExceptions,
    phone: place.phone ?? '',
    website: place.website ?? '',
  });
  const editor = useEditor({resource: OWN_PLACE_RESOURCE, item: place, form});
  const {control} = form;

  return (
    <EditorScreen editor={editor} title={t('business.places.editTitle')}>
      <PlaceSummaryCard
        place={{...place, imageUrl: place.photoUrls[0] ?? null}}
      />
      <HoursField control={control} name="hours" />
      <HoursExceptionsField control={control} name="hoursExceptions" />
      <TextField
        control={control}
        name="phone"
        label={t('portal.fields.phone')}
        keypad="phone"
        isOptional
      />
      <TextField
        control={control}
        name="website"
        label={t('portal.fields.website')}
        keypad="url"
        isOptional
      />
      <Banner message={t('business.places.otherFields')} />
    </EditorScreen>
  );
}

export function OwnPlaceEditorScreen({
  route,
}: RootScreenProps<'OwnPlaceEditor'>) {
  return (
    <EditorLoader resource={OWN_PLACE_RESOURCE} id={route.params.placeId}>
      {place => place && <OwnPlaceForm place={place} />}
    </EditorLoader>
  );
}
