import {renderStaffLayout} from '../../auth/sessionLayouts';
import {RootStack} from '../../navigation/RootStack';
import {EventEditorScreen} from './events/EventEditorScreen';
import {StaffEventListScreen} from './events/StaffEventListScreen';
import {StaffImportScreen} from './imports/StaffImportScreen';
import {PlaceEditorScreen} from './places/PlaceEditorScreen';
import {StaffPlaceListScreen} from './places/StaffPlaceListScreen';
import {RouteEditorScreen} from './routes/RouteEditorScreen';
import {StaffRouteListScreen} from './routes/StaffRouteListScreen';
import {StaffTourListScreen} from './tours/StaffTourListScreen';
import {TourEditorScreen} from './tours/TourEditorScreen';

export const editorScreens = (
  <RootStack.Group screenLayout={renderStaffLayout}>
    <RootStack.Screen name="StaffPlaceList" component={StaffPlaceListScreen} />
    <RootStack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
    <RootStack.Screen name="StaffEventList" component={StaffEventListScreen} />
    <RootStack.Screen name="EventEditor" component={EventEditorScreen} />
    <RootStack.Screen name="StaffRouteList" component={StaffRouteListScreen} />
    <RootStack.Screen name="RouteEditor" component={RouteEditorScreen} />
    <RootStack.Screen name="StaffTourList" component={StaffTourListScreen} />
    <RootStack.Screen name="TourEditor" component={TourEditorScreen} />
    <RootStack.Screen name="StaffImport" component={StaffImportScreen} />
  </RootStack.Group>
);
