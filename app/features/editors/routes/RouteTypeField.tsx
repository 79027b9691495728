import {ROUTE_TYPES} from '@townbell/domain/content/route';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ChipField} from '../../../ui/forms/ChipField';
import type {ControlledFieldProps} from '../../../ui/forms/useField';
import {ROUTE_TYPE_ICONS} from '../../routes/routeTypeIcons';

export function RouteTypeField<Values extends FieldValues, Output>(
  props: Pick<ControlledFieldProps<Values, Output>, 'control' | 'name'>,
) {
  const {t} = useTranslation();
  const options = ROUTE_TYPES.map(value => ({
    value,
    label: t(`routes.types.${value}`),
    icon: ROUTE_TYPE_ICONS[value],
  }));
  return (
    <ChipField {...props} label={t('portal.fields.type')} options={options} />
  );
}
