import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import type {TabParamList} from './routes';
import {TabBar} from './TabBar';
import {TitleOnlyTab} from './TitleOnlyTab';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={TitleOnlyTab} />

      <Tabs.Screen name="Map" component={TitleOnlyTab} />

      <Tabs.Screen name="Events" component={TitleOnlyTab} />

      <Tabs.Screen name="Report" component={TitleOnlyTab} />

      <Tabs.Screen name="More" component={TitleOnlyTab} />
    </Tabs.Navigator>
  );
}
