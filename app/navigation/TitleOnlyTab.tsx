import {useTranslation} from 'react-i18next';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Text} from '../ui/Text';
import type {TabParamList} from './routes';

export function TitleOnlyTab({route}: {route: {name: keyof TabParamList}}) {
  const {t} = useTranslation();
  return (
    <SafeAreaView>
      <Text variant="largeTitle">{t(`navigation.tabs.${route.name}`)}</Text>
    </SafeAreaView>
  );
}
