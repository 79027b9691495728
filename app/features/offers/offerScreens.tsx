import {RootStack} from '../../navigation/RootStack';
import {OfferDetailScreen} from './OfferDetailScreen';
import {OffersNearbyScreen} from './OffersNearbyScreen';

export const offerScreens = (
  <>
    <RootStack.Screen name="OffersNearby" component={OffersNearbyScreen} />
    <RootStack.Screen name="OfferDetail" component={OfferDetailScreen} />
  </>
);
