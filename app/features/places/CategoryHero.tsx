import type {PlaceCategory} from '@townbell/domain/content/place';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../styles/theme';
import {radius} from '../../styles/tokens';
import {Icon} from '../../ui/Icon';
import {PLACE_CATEGORY_ICONS} from '../../ui/placeCategoryIcons';

const RING_DIAMETERS = [150, 240, 350];

/** Stands in for the photos of a place that has none: its map marker, enlarged. */
export function CategoryHero({category}: {category: PlaceCategory}) {
  const insets = useSafeAreaInsets();
  const {container, foreground} = useTheme().categoryTints[category];

  return (
    <View
      aria-hidden
      style={[
        styles.hero,
        {paddingTop: insets.top, backgroundColor: container},
      ]}>
      <View style={[styles.disc, {backgroundColor: foreground}]}>
        {RING_DIAMETERS.map(diameter => (
          <View
            key={diameter}
            style={[
              styles.ring,
              {width: diameter, height: diameter, backgroundColor: foreground},
            ]}
          />
        ))}
        <Icon
          name={PLACE_CATEGORY_ICONS[category]}
          size={44}
          tintColor={container}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  disc: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  ring: {position: 'absolute', borderRadius: radius.pill, opacity: 0.06},
});
