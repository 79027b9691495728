import {RootStack} from '../../navigation/RootStack';
import {NewsDetailScreen} from './NewsDetailScreen';
import {NewsListScreen} from './NewsListScreen';

export const newsScreens = (
  <>
    <RootStack.Screen name="NewsList" component={NewsListScreen} />
    <RootStack.Screen name="NewsDetail" component={NewsDetailScreen} />
  </>
);
