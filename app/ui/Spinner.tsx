import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({size = 'small', color = 'primary'}: SpinnerProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      size={size}
      color={colors[color]}
    />
  );
}
