import {renderBusinessLayout} from '../../auth/sessionLayouts';
import {RootStack} from '../../navigation/RootStack';
import {BusinessPortalScreen} from './BusinessPortalScreen';
import {OfferEditorScreen} from './OfferEditorScreen';
import {OwnPlaceEditorScreen} from './OwnPlaceEditorScreen';
import {OwnPlaceListScreen} from './OwnPlaceListScreen';

export const businessScreens = (
  <RootStack.Group screenLayout={renderBusinessLayout}>
    <RootStack.Screen name="BusinessPortal" component={BusinessPortalScreen} />
    <RootStack.Screen name="OfferEditor" component={OfferEditorScreen} />
    <RootStack.Screen name="OwnPlaceList" component={OwnPlaceListScreen} />
    <RootStack.Screen name="OwnPlaceEditor" component={OwnPlaceEditorScreen} />
  </RootStack.Group>
);
