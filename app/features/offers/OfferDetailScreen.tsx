import {getOfferPhase} from '@townbell/domain/offers/offerPhase';

import type {RootScreenProps} from '../../navigation/routes';
import {useContentItem} from '../../services/content/useContentItem';
import {useNow} from '../../services/device/useNow';
import {FallbackScreen} from '../../ui/screens/FallbackScreen';
import {StackScreen} from '../../ui/screens/StackScreen';
import {UnavailableContentState} from '../../ui/states/UnavailableContentState';
import {OfferDetails} from './OfferDetails';

export function OfferDetailScreen({route}: RootScreenProps<'OfferDetail'>) {
  const offerQuery = useContentItem('offer', route.params.offerId);
  const now = useNow();
  if (offerQuery.isError || !offerQuery.data)
    return <FallbackScreen query={offerQuery} />;

  const phase = getOfferPhase(offerQuery.data, now);
  if (phase === 'ended') {
    return (
      <StackScreen>
        <UnavailableContentState />
      </StackScreen>
    );
  }
  return (
    <OfferDetails offer={offerQuery.data} isScheduled={phase === 'scheduled'} />
  );
}
