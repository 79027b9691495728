import type {Place} from '@townbell/domain/content/place';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Field} from '../../ui/forms/Field';
import {OfferCard} from '../offers/OfferCard';
import type {OfferFormState} from './offerFormValues';

interface OfferPreviewProps {
  form: OfferFormState;
  places: readonly Place[];
}

/** The card that residents will see, updated with each keystroke. */
export function OfferPreview({form: {control}, places}: OfferPreviewProps) {
  const {t} = useTranslation();
  const [title, discountLabel, imageUrl, placeId, startsAt, endsAt] = useWatch({
    control,
    name: [
      'title',
      'discountLabel',
      'imageUrl',
      'placeId',
      'startsAt',
      'endsAt',
    ],
  });

  return (
    <Field label={t('business.form.preview')}>
      <OfferCard
        offer={{
          title: title.trim() || t('business.form.previewTitle'),
          discountLabel: discountLabel?.trim() ?? null,
          imageUrl: imageUrl ?? null,
          placeName: places.find(place => place.id === placeId)?.name ?? '',
          startsAt,
          endsAt,
        }}
      />
    </Field>
  );
}
