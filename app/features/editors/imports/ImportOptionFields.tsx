import type {ImportKind} from '@townbell/domain/imports/importRequest';
import {useTranslation} from 'react-i18next';

import {SelectField} from '../../../ui/forms/SelectField';
import {usePlaceCategoryOptions} from '../../../ui/usePlaceCategoryOptions';
import {EventCategoryField} from '../events/EventCategoryField';
import {RouteTypeField} from '../routes/RouteTypeField';
import type {ImportControl} from './importForm';

export function ImportOptionFields({
  control,
  kind,
}: {
  control: ImportControl;
  kind: ImportKind;
}) {
  const {t} = useTranslation();
  const categoryOptions = usePlaceCategoryOptions();
  const label = t('portal.fields.category');

  switch (kind) {
    case 'places':
      return (
        <SelectField
          control={control}
          name="placeCategory"
          label={label}
          hint={t('imports.placeCategoryHint')}
          options={[
            {value: null, label: t('imports.categoryFromFile')},
            ...categoryOptions,
          ]}
        />
      );
    case 'events':
      return (
        <EventCategoryField
          isOptional
          control={control}
          name="eventCategory"
          label={label}
          hint={t('imports.eventCategoryHint')}
        />
      );
    case 'routes':
      return <RouteTypeField control={control} name="routeType" />;
  }
}
