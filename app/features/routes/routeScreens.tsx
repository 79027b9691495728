import {RootStack} from '../../navigation/RootStack';
import {RouteDetailScreen} from './RouteDetailScreen';
import {RouteListScreen} from './RouteListScreen';

export const routeScreens = (
  <>
    <RootStack.Screen name="RouteList" component={RouteListScreen} />
    {/* On iOS, panning the map to the right would otherwise go back. */}
    <RootStack.Screen
      name="RouteDetail"
      component={RouteDetailScreen}
      options={{fullScreenGestureEnabled: false}}
    />
  </>
);
