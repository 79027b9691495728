import {RootStack} from '../../navigation/RootStack';
import {EventDetailScreen} from './EventDetailScreen';

export const eventScreens = (
  <RootStack.Screen name="EventDetail" component={EventDetailScreen} />
);
