import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {IconButton, type IconButtonProps} from '../IconButton';

export function BackButton({variant}: Pick<IconButtonProps, 'variant'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      variant={variant}
      accessibilityLabel={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
