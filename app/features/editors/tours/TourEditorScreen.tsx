import {
  type PanoramaTour,
  type TourInput,
  tourInputSchema,
  tourSchema,
} from '@townbell/domain/content/tour';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';

import type {RootScreenProps} from '../../../navigation/routes';
import {TextField} from '../../../ui/forms/TextField';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {EditorLoader} from '../../portal/EditorLoader';
import {EditorScreen} from '../../portal/EditorScreen';
import {useEditor} from '../../portal/useEditor';
import {ScenesField} from './ScenesField';

const TOURS = {kind: 'staff', path: '/tours', itemSchema: tourSchema} as const;

/** The form sets every field, also those that the schema would default. */
const tourFormSchema = tourInputSchema as z.ZodType<TourInput, TourInput>;

export function TourEditorScreen({route}: RootScreenProps<'TourEditor'>) {
  return (
    <EditorLoader resource={TOURS} id={route.params?.tourId}>
      {tour => <TourForm tour={tour} />}
    </EditorLoader>
  );
}

function TourForm({tour}: {tour: PanoramaTour | null}) {
  const {t} = useTranslation();
  const form = useSchemaForm(tourFormSchema, tour ?? {name: '', scenes: []});
  const editor = useEditor({resource: TOURS, item: tour, form});

  return (
    <EditorScreen
      editor={editor}
      title={t(tour ? 'editors.tours.edit' : 'editors.tours.new')}
      deletion={{
        title: t('editors.deleteTitle', {name: tour?.name}),
        message: t('editors.tours.deleteMessage'),
      }}>
      <TextField
        control={form.control}
        name="name"
        label={t('portal.fields.name')}
      />
      <ScenesField form={form} />
    </EditorScreen>
  );
}
