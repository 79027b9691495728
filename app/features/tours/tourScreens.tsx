import {RootStack} from '../../navigation/RootStack';
import {TourListScreen} from './TourListScreen';
import {TourViewScreen} from './TourViewScreen';

export const tourScreens = (
  <>
    <RootStack.Screen name="TourList" component={TourListScreen} />
    {/* On iOS, a drag to the right would otherwise go back. */}
    <RootStack.Screen
      name="TourView"
      component={TourViewScreen}
      options={{fullScreenGestureEnabled: false}}
    />
  </>
);
