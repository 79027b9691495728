import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {useTheme} from '../../styles/theme';

export interface RefreshProps {
  /** The indicator shows until a returned promise settles, so that a background refetch does not move the content. */
  onRefresh?: () => unknown;
}

export function useRefreshControl({onRefresh}: RefreshProps) {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
