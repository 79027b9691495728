import {NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {StatusBar} from 'react-native';

import {arScreens} from '../features/ar/arScreens';
import {businessScreens} from '../features/business/businessScreens';
import {editorScreens} from '../features/editors/editorScreens';
import {eventScreens} from '../features/events/eventScreens';
import {moreScreens} from '../features/more/moreScreens';
import {newsScreens} from '../features/news/newsScreens';
import {newsEditorScreens} from '../features/newsEditor/newsEditorScreens';
import {notificationSettingsScreens} from '../features/notificationSettings/notificationSettingsScreens';
import {offerScreens} from '../features/offers/offerScreens';
import {placeScreens} from '../features/places/placeScreens';
import {reportScreens} from '../features/reports/reportScreens';
import {routeScreens} from '../features/routes/routeScreens';
import {searchScreens} from '../features/search/searchScreens';
import {staffScreens} from '../features/staff/staffScreens';
import {tourScreens} from '../features/tours/tourScreens';
import {useTheme} from '../styles/theme';
import {getNavigationTheme} from './getNavigationTheme';
import {MainTabs} from './MainTabs';
import {navigationRef} from './navigationRef';
import {RootStack} from './RootStack';

export function AppNavigator({onReady}: {onReady?: () => void}) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => getNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      onReady={onReady}>
      <StatusBar
        barStyle={navigationTheme.dark ? 'light-content' : 'dark-content'}
      />
      <RootStack.Navigator screenOptions={{headerShown: false}}>
        <RootStack.Screen name="Tabs" component={MainTabs} />
        {eventScreens}
        {newsScreens}
        {searchScreens}
        {notificationSettingsScreens}
        {newsEditorScreens}
        {placeScreens}
        {reportScreens}
        {tourScreens}
        {offerScreens}
        {arScreens}
        {routeScreens}
        {staffScreens}
        {editorScreens}
        {moreScreens}
        {businessScreens}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
