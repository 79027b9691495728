import type {
  RouteInput,
  routeInputSchema,
} from '@townbell/domain/content/route';
import {MAX_IMPORT_FILE_MB} from '@townbell/domain/imports/importRequest';
import type {GpxRoute} from '@townbell/domain/imports/importResult';
import {useState} from 'react';
import {type UseFormReturn, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';

import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {Field} from '../../../ui/forms/Field';
import {UploadTile} from '../UploadTile';
import {type Track, TrackPreview} from './TrackPreview';
import {useGpxUpload} from './useGpxUpload';

const TRACK_FIELDS = [
  'geometry',
  'elevationsM',
  'gapIndices',
  'lengthKm',
  'ascentM',
] as const;

interface TrackFieldProps {
  form: UseFormReturn<z.input<typeof routeInputSchema>, unknown, RouteInput>;
  initialTrack: Track | null;
}

/** Fills the form's track from a GPX file, and its name and description where they are still empty. */
export function TrackField({form, initialTrack}: TrackFieldProps) {
  const {t} = useTranslation();
  const [track, setTrack] = useState(initialTrack);
  const {isSubmitted} = useFormState({control: form.control});
  const upload = useGpxUpload(applyGpxRoute);
  const requiredMessage =
    isSubmitted && !track ? t('editors.routes.trackRequired') : undefined;

  function applyGpxRoute(route: GpxRoute) {
    const emptyTextFields = (['name', 'description'] as const).filter(
      field => !form.getValues(field),
    );
    for (const field of [...TRACK_FIELDS, ...emptyTextFields])
      form.setValue(field, route[field], {shouldDirty: true});
    if (isSubmitted) void form.trigger();
    setTrack(route);
  }

  return (
    <Field
      label={t('portal.fields.geometry')}
      errorMessage={upload.errorMessage ?? requiredMessage}>
      {track ? (
        <>
          <TrackPreview track={track} />
          {upload.warnings.map(message => (
            <Banner key={message} isAlert tone="warning" message={message} />
          ))}
          <Button
            variant="text"
            icon="document-attach-outline"
            label={t('editors.routes.replaceGpx')}
            isPending={upload.isPending}
            onPress={upload.chooseFile}
          />
        </>
      ) : (
        <UploadTile
          icon="trail-sign-outline"
          title={t('editors.routes.chooseGpx')}
          description={t('editors.routes.gpxHint', {
            limitMb: MAX_IMPORT_FILE_MB,
          })}
          isPending={upload.isPending}
          onPress={upload.chooseFile}
        />
      )}
    </Field>
  );
}
