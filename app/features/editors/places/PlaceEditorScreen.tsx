import {
  MAX_PLACE_PHOTO_COUNT,
  type Place,
  placeInputSchema,
  placeSchema,
} from '@townbell/domain/content/place';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {ChipField} from '../../../ui/forms/ChipField';
import {TextField} from '../../../ui/forms/TextField';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {usePlaceCategoryOptions} from '../../../ui/usePlaceCategoryOptions';
import {EditorLoader} from '../../portal/EditorLoader';
import {EditorScreen} from '../../portal/EditorScreen';
import {HoursExceptionsField} from '../../portal/hours/HoursExceptionsField';
import {HoursField} from '../../portal/hours/HoursField';
import {ImageField} from '../../portal/images/ImageField';
import {useEditor} from '../../portal/useEditor';
import {PlacePinField} from './PlacePinField';
import {TourField} from './TourField';

const PLACES = {
  kind: 'staff',
  path: '/places',
  itemSchema: placeSchema,
} as const;

const NEW_PLACE = {
  name: '',
  category: undefined,
  lat: undefined,
  lon: undefined,
  address: '',
  phone: null,
  website: null,
  description: '',
  photoUrls: [],
  hours: [],
  hoursExceptions: [],
  panoramaTourId: null,
};

export function PlaceEditorScreen({route}: RootScreenProps<'PlaceEditor'>) {
  return (
    <EditorLoader resource={PLACES} id={route.params?.placeId}>
      {place => <PlaceForm place={place} />}
    </EditorLoader>
  );
}

function PlaceForm({place}: {place: Place | null}) {
  const {t} = useTranslation();
  const categoryOptions = usePlaceCategoryOptions();
  const form = useSchemaForm(placeInputSchema, place ?? NEW_PLACE);
  const editor = useEditor({resource: PLACES, item: place, form});
  const {control} = form;

  return (
    <EditorScreen
      editor={editor}
      title={t(place ? 'editors.places.edit' : 'editors.places.new')}
      deletion={{
        title: t('editors.deleteTitle', {name: place?.name}),
        message: t('editors.places.deleteMessage'),
      }}>
      <TextField
        control={control}
        name="name"
        label={t('portal.fields.name')}
      />
      <ChipField
        control={control}
        name="category"
        label={t('portal.fields.category')}
        options={categoryOptions}
      />
      <PlacePinField control={control} />
      <TextField
        isOptional
        control={control}
        name="address"
        label={t('portal.fields.address')}
      />
      <TextField
        isOptional
        multiline
        control={control}
        name="description"
        label={t('portal.fields.description')}
      />
      <ImageField
        kind="staff"
        control={control}
        name="photoUrls"
        maxCount={MAX_PLACE_PHOTO_COUNT}
        label={t('portal.fields.photoUrls')}
        labelDetail={t('editors.upTo', {limit: MAX_PLACE_PHOTO_COUNT})}
        hint={t('editors.places.photosHint')}
      />
      <HoursField control={control} name="hours" />
      <HoursExceptionsField control={control} name="hoursExceptions" />
      <TextField
        isOptional
        control={control}
        name="phone"
        keypad="phone"
        label={t('portal.fields.phone')}
      />
      <TextField
        isOptional
        control={control}
        name="website"
        keypad="url"

        label={t('portal.fields.website')}
      />
      <TourField control={control} />
    </EditorScreen>
  );
}
