import {renderStaffLayout} from '../../auth/sessionLayouts';
import {RootStack} from '../../navigation/RootStack';
import {AccountEditorScreen} from './accounts/AccountEditorScreen';
import {AccountListScreen} from './accounts/AccountListScreen';
import {BusinessEditorScreen} from './businesses/BusinessEditorScreen';
import {BusinessListScreen} from './businesses/BusinessListScreen';
import {StaffPortalScreen} from './home/StaffPortalScreen';
import {InboxScreen} from './inbox/InboxScreen';
import {StaffOfferListScreen} from './offers/StaffOfferListScreen';
import {ReportForwardScreen} from './report/ReportForwardScreen';
import {ReportNoteScreen} from './report/ReportNoteScreen';
import {ReportReplyScreen} from './report/ReportReplyScreen';
import {StaffReportScreen} from './report/StaffReportScreen';

export const staffScreens = (
  <RootStack.Group screenLayout={renderStaffLayout}>
    <RootStack.Screen name="StaffPortal" component={StaffPortalScreen} />
    {/* On iOS, panning the map to the right would otherwise go back. */}
    <RootStack.Screen
      name="StaffInbox"
      component={InboxScreen}
      options={{fullScreenGestureEnabled: false}}
    />
    <RootStack.Screen name="StaffReportDetail" component={StaffReportScreen} />
    <RootStack.Screen name="StaffReportReply" component={ReportReplyScreen} />
    <RootStack.Screen name="StaffReportNote" component={ReportNoteScreen} />
    <RootStack.Screen
      name="StaffReportForward"
      component={ReportForwardScreen}
    />
    <RootStack.Screen name="StaffBusinessList" component={BusinessListScreen} />
    <RootStack.Screen name="BusinessEditor" component={BusinessEditorScreen} />
    <RootStack.Screen name="StaffOfferList" component={StaffOfferListScreen} />
    <RootStack.Screen name="StaffAccountList" component={AccountListScreen} />
    <RootStack.Screen
      name="StaffAccountEditor"
      component={AccountEditorScreen}
    />
  </RootStack.Group>
);
