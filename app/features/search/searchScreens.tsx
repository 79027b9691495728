import {RootStack} from '../../navigation/RootStack';
import {SearchScreen} from './SearchScreen';

export const searchScreens = (
  <RootStack.Screen name="Search" component={SearchScreen} />
);
