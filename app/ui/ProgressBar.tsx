import {View} from 'react-native';

import {createThemedStyles} from '../styles/createThemedStyles';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
}

export function ProgressBar({progress, accessibilityLabel}: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.indicator, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius}) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.neutralContainer,
  },
  indicator: {
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
