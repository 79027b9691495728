import {RootStack} from '../../navigation/RootStack';
import {ArViewScreen} from './ArViewScreen';

export const arScreens = (
  <RootStack.Screen name="ArView" component={ArViewScreen} />
);
