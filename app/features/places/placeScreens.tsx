import {RootStack} from '../../navigation/RootStack';
import {PlaceDetailScreen} from './PlaceDetailScreen';

export const placeScreens = (
  <RootStack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
);
