import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {useTheme} from '../../styles/theme';

export interface RefreshProps {
  /** The indicator shows until a returned promise settles, so that a background refetch does not move the content. */
  onRefresh?: () => unknown;
  /** For an `onRefresh` that returns no promise. */
  isRefreshing?: boolean;
}

export function useRefreshControl({
  onRefresh,
  isRefreshing = false,
}: RefreshProps) {
  const {colors} = useTheme();
  const [isAwaiting, setIsAwaiting] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing || isAwaiting}
      onRefresh={() => {
        setIsAwaiting(true);
        void Promise.resolve(onRefresh()).finally(() => setIsAwaiting(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
