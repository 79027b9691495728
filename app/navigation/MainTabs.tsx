import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {EventsScreen} from '../features/events/EventsScreen';
import {HomeScreen} from '../features/home/HomeScreen';
import {MapScreen} from '../features/map/MapScreen';
import {MoreScreen} from '../features/more/MoreScreen';
import {ReportTab} from '../features/reports/form/ReportTab';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />

      <Tabs.Screen name="Map" component={MapScreen} />

      <Tabs.Screen name="Events" component={EventsScreen} />

      <Tabs.Screen name="Report" component={ReportTab} />

      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
