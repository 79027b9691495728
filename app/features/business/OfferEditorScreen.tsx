import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../navigation/routes';
import {FallbackScreen} from '../../ui/screens/FallbackScreen';
import {StackScreen} from '../../ui/screens/StackScreen';
import {EditorLoader} from '../portal/EditorLoader';
import {OFFER_RESOURCE} from './businessResources';
import {NoPlacesState} from './NoPlacesState';
import {OfferForm} from './OfferForm';
import {useBusinessAccount} from './useBusinessAccount';

export function OfferEditorScreen({route}: RootScreenProps<'OfferEditor'>) {
  const {t} = useTranslation();
  const {offerId, copiedOfferId} = route.params ?? {};
  const {query, business} = useBusinessAccount();

  if (!business) return <FallbackScreen query={query} />;
  if (business.places.length === 0) {
    return (
      <StackScreen title={t('business.newOffer')}>
        <NoPlacesState onRetry={query.refetch} />
      </StackScreen>
    );
  }
  return (
    <EditorLoader resource={OFFER_RESOURCE} id={offerId ?? copiedOfferId}>
      {offer => (
        <OfferForm
          places={business.places}
          editedOffer={offerId ? offer : null}
          copiedOffer={offerId ? null : offer}
        />
      )}
    </EditorLoader>
  );
}
