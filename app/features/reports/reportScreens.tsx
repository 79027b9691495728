import {RootStack} from '../../navigation/RootStack';
import {ReportDraftEditorScreen} from './form/ReportDraftEditorScreen';
import {MyReportDetailScreen} from './list/MyReportDetailScreen';
import {MyReportsScreen} from './list/MyReportsScreen';

export const reportScreens = (
  <>
    <RootStack.Screen name="MyReports" component={MyReportsScreen} />
    <RootStack.Screen name="MyReportDetail" component={MyReportDetailScreen} />
    <RootStack.Screen
      name="ReportDraftEditor"
      component={ReportDraftEditorScreen}
    />
  </>
);
