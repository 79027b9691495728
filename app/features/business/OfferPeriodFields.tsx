import {OFFER_MAX_DURATION_DAYS} from '@townbell/domain/content/offer';
import {
  DEFAULT_OFFER_DAY_COUNT,
  getOfferEnd,
} from '@townbell/domain/offers/offerPeriod';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useTimeZone} from '../../services/content/useMunicipality';
import {Chip} from '../../ui/Chip';
import {ChipGroup} from '../../ui/ChipGroup';
import {Field} from '../../ui/forms/Field';
import {InstantField} from '../../ui/forms/InstantField';
import type {OfferFormState} from './offerFormValues';

const PRESET_DAY_COUNTS = [1, DEFAULT_OFFER_DAY_COUNT, 30];

export function OfferPeriodFields({form}: {form: OfferFormState}) {
  const {t} = useTranslation();
  const timeZone = useTimeZone();
  const {control} = form;
  const [startsAt, endsAt] = useWatch({control, name: ['startsAt', 'endsAt']});

  return (
    <>
      <InstantField
        control={control}
        name="startsAt"
        label={t('portal.fields.startsAt')}
      />
      <Field label={t('business.form.duration')}>
        <ChipGroup
          role="radiogroup"
          accessibilityLabel={t('business.form.duration')}>
          {PRESET_DAY_COUNTS.map(dayCount => {
            const presetEnd = getOfferEnd(startsAt, dayCount, timeZone);
            return (
              <Chip
                key={dayCount}
                variant="input"
                role="radio"
                label={t('business.form.dayCount', {count: dayCount})}
                isSelected={presetEnd === endsAt}
                onPress={() =>
                  form.setValue('endsAt', presetEnd, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            );
          })}
        </ChipGroup>
      </Field>
      <InstantField
        control={control}
        name="endsAt"
        label={t('portal.fields.endsAt')}
        hint={t('business.form.endHint', {limit: OFFER_MAX_DURATION_DAYS})}
      />
    </>
  );
}
