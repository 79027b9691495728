import {View} from 'react-native';
import Animated, {LinearTransition} from 'react-native-reanimated';

import {createThemedStyles} from '../styles/createThemedStyles';
import {TRANSITION_DURATION_MS} from '../styles/tokens';
import {MenuRow, type MenuRowProps} from './MenuRow';

interface SwitchRowProps extends Pick<
  MenuRowProps,
  'label' | 'description' | 'icon' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. The track only draws its state, so that no control nests inside another. */
export function SwitchRow({value, onChange, ...rowProps}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <MenuRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View
            layout={LinearTransition.duration(TRANSITION_DURATION_MS)}
            style={styles.thumb}
          />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({colors, radius}) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
