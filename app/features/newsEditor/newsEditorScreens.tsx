import {renderStaffLayout} from '../../auth/sessionLayouts';
import {RootStack} from '../../navigation/RootStack';
import {NewsEditorScreen} from './NewsEditorScreen';
import {StaffNewsListScreen} from './StaffNewsListScreen';

export const newsEditorScreens = (
  <RootStack.Group screenLayout={renderStaffLayout}>
    <RootStack.Screen name="StaffNewsList" component={StaffNewsListScreen} />
    <RootStack.Screen name="NewsEditor" component={NewsEditorScreen} />
  </RootStack.Group>
);
