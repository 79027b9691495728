import {useTranslation} from 'react-i18next';

import {TabScreen} from '../ui/screens/TabScreen';
import type {TabParamList} from './routes';

export function TitleOnlyTab({route}: {route: {name: keyof TabParamList}}) {
  const {t} = useTranslation();
  return (
    <TabScreen title={t(`navigation.tabs.${route.name}`)}>{null}</TabScreen>
  );
}
