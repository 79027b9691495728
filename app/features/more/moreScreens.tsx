import {RootStack} from '../../navigation/RootStack';
import {DataCreditsScreen} from '../legal/DataCreditsScreen';
import {DeleteMyDataScreen} from '../legal/DeleteMyDataScreen';
import {LegalTextScreen} from '../legal/LegalTextScreen';
import {OfflineDataScreen} from '../offlineData/OfflineDataScreen';
import {SavedScreen} from '../saved/SavedScreen';
import {WebsiteScreen} from '../website/WebsiteScreen';

export const moreScreens = (
  <>
    <RootStack.Screen name="Saved" component={SavedScreen} />
    <RootStack.Screen name="Website" component={WebsiteScreen} />
    <RootStack.Screen name="OfflineData" component={OfflineDataScreen} />
    <RootStack.Screen name="LegalText" component={LegalTextScreen} />
    <RootStack.Screen name="DataCredits" component={DataCreditsScreen} />
    <RootStack.Screen name="DeleteMyData" component={DeleteMyDataScreen} />
  </>
);
