import {RootStack} from '../../navigation/RootStack';
import {NotificationSettingsScreen} from './NotificationSettingsScreen';

export const notificationSettingsScreens = (
  <RootStack.Screen
    name="NotificationSettings"
    component={NotificationSettingsScreen}
  />
);
