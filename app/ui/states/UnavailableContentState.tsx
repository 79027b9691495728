import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';

export function UnavailableContentState() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="archive-outline"
      title={t('common.noLongerAvailable')}
      message={t('errors.unavailableContent')}
      action={{label: t('common.goBack'), onPress: () => navigation.goBack()}}
    />
  );
}
