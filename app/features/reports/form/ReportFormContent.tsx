import type {Coordinates} from '@townbell/domain/geo/coordinates';
import {
  DESCRIPTION_MAX_LENGTH,
  MAX_REPORT_PHOTO_COUNT,
} from '@townbell/domain/reports/reportInput';
import {type ReactNode, useMemo} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {usePlatform} from '../../../platform/PlatformContext';
import {Field} from '../../../ui/forms/Field';
import {TextField} from '../../../ui/forms/TextField';
import {PhotoTiles} from '../../../ui/images/PhotoTiles';
import {PinField} from '../../../ui/map/PinField';
import {FormContent} from '../../../ui/screens/FormContent';
import {Stack} from '../../../ui/Stack';
import type {ReportValues} from '../data/localReport';
import {CategoryGrid} from './CategoryGrid';
import {NearbyReports} from './NearbyReports';
import {useFormScrolling} from './useFormScrolling';
import type {ReportFormState} from './useReportForm';

interface ReportFormContentProps {
  formState: ReportFormState;
  header: ReactNode;
  footer?: ReactNode;
}

export function ReportFormContent({
  formState,
  header,
  footer,
}: ReportFormContentProps) {
  const {t} = useTranslation();
  const {files} = usePlatform();
  const {form, photos} = formState;
  const {control, setValue} = form;
  const {errors, isSubmitted} = useFormState({control});
  const {scrollRef, scrollToLocation, updateLocationOffset} =
    useFormScrolling(form);
  const photoPaths = useWatch({control, name: 'photoPaths'});
  const {category, lat, lon} = useWatch({
    control,
    compute: (values): Partial<ReportValues> => ({
      category: values.category,
      lat: values.lat,
      lon: values.lon,
    }),
  });
  const pin = useMemo(
    () => (lat === undefined || lon === undefined ? null : {lat, lon}),
    [lat, lon],
  );

  function setPin(nextPin: Coordinates) {
    const shouldValidate = isSubmitted || errors.lat !== undefined;
    setValue('lat', nextPin.lat);
    setValue('lon', nextPin.lon);
    if (shouldValidate) void form.trigger(['lat', 'lon']);
    // Makes room for the nearby reports below the map.
    scrollToLocation();
  }

  return (
    <FormContent ref={scrollRef}>
      <Stack gap="lg" onLayout={updateLocationOffset}>
        {header}
        <Field
          label={t('reports.form.category')}
          errorMessage={errors.category && t('reports.form.categoryMissing')}>
          <CategoryGrid
            accessibilityLabel={t('reports.form.category')}
            value={category}
            onChange={value =>
              setValue('category', value, {shouldValidate: true})
            }
          />
        </Field>
        <TextField
          multiline
          control={control}
          name="description"
          label={t('reports.form.description')}
          placeholder={t('reports.form.descriptionPlaceholder')}
          maxLength={DESCRIPTION_MAX_LENGTH}
        />
        <Field
          label={t('reports.form.photos')}
          labelDetail={t('reports.form.photoLimit', {
            limit: MAX_REPORT_PHOTO_COUNT,
          })}
          errorMessage={
            photos.hasFailed ? t('reports.form.photoFailed') : undefined
          }>
          <PhotoTiles
            images={photoPaths.map(path => ({uri: files.getUri(path)}))}
            maxCount={MAX_REPORT_PHOTO_COUNT}
            isAdding={photos.isAdding}
            onAdd={photos.addPhotos}
            onRemove={photos.removePhoto}
          />
        </Field>
      </Stack>
      <PinField
        label={t('reports.form.location')}
        value={pin}
        onChange={setPin}
        errorMessage={
          errors.lat &&
          (pin ? errors.lat.message : t('reports.form.locationMissing'))
        }
      />
      {category && pin && (
        <NearbyReports query={{category, ...pin}} formState={formState} />
      )}
      <TextField
        isOptional
        control={control}
        name="contactName"
        keypad="name"
        label={t('reports.form.contactName')}
      />
      <TextField
        isOptional
        control={control}
        name="contactEmail"
        keypad="email"
        label={t('reports.form.contactEmail')}
        hint={t('reports.form.contactHint')}
      />
      {footer}
    </FormContent>
  );
}
