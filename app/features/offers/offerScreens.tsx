import {RootStack} from '../../navigation/RootStack';
import {OfferDetailScreen} from './OfferDetailScreen';
import {OffersNearbyScreen} from './OffersNearbyScreen';

export const offerScreens = (
  <>
    {/* On iOS, dragging the slider to the right would otherwise go back. */}
    <RootStack.Screen
      name="OffersNearby"
      component={OffersNearbyScreen}
      options={{fullScreenGestureEnabled: false}}
    />
    <RootStack.Screen name="OfferDetail" component={OfferDetailScreen} />
  </>
);
