import type {ManagedOffer} from '@townbell/domain/content/managedOffer';
import {
  createOfferInputSchema,
  type OfferStatus,
} from '@townbell/domain/content/offer';
import type {Place} from '@townbell/domain/content/place';
import {getOfferPhase} from '@townbell/domain/offers/offerPhase';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {useTimeZone} from '../../services/content/useMunicipality';
import {useNow} from '../../services/device/useNow';
import {useSchemaForm} from '../../ui/forms/useSchemaForm';
import {showToast} from '../../ui/showToast';
import {useEditor} from '../portal/useEditor';
import {OFFER_RESOURCE} from './businessResources';
import {getInitialOfferValues} from './offerFormValues';

export interface OfferEditorOptions {
  places: readonly Place[];
  editedOffer: ManagedOffer | null;
  copiedOffer: ManagedOffer | null;
}

/** The editor's own submit button publishes. After a save, the portal shows the list that holds the offer. */
export function useOfferEditor({
  places,
  editedOffer,
  copiedOffer,
}: OfferEditorOptions) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const timeZone = useTimeZone();
  const now = useNow();
  const [initialValues] = useState(() =>
    getInitialOfferValues({
      editedOffer,
      copiedOffer,
      ownPlaceIds: places.map(place => place.id),
      now,
      timeZone,
    }),
  );
  const form = useSchemaForm(createOfferInputSchema(now), initialValues);

  const editor = useEditor({
    resource: OFFER_RESOURCE,
    item: editedOffer,
    form,
    onSaved(offer) {
      showToast(t(`business.saved.${getOfferPhase(offer, now)}`), 'success');
      if (navigation.isFocused())
        navigation.popTo('BusinessPortal', {status: offer.status});
    },
  });

  function submitWithStatus(status: OfferStatus) {
    form.setValue('status', status);
    editor.submission.submit();
  }

  return {
    editor: {
      ...editor,
      submission: {
        ...editor.submission,
        submit: () => submitWithStatus('active'),
      },
    },
    saveDraft: () => submitWithStatus('draft'),
  };
}
