import type {Place} from '@townbell/domain/content/place';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {useFormatter} from '../../ui/format/useFormatter';
import {PhotoCarousel} from '../../ui/images/PhotoCarousel';
import {Text} from '../../ui/Text';

/** An event has no image of its own, so the hero is its venue's photo, or else a calendar page with `date`. */
export function EventHero({place, date}: {place: Place | null; date: string}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {formatShortMonth} = useFormatter();
  const photoUrl = place?.photoUrls[0];

  if (photoUrl) return <PhotoCarousel images={[photoUrl]} />;
  return (
    <View aria-hidden style={[styles.hero, {paddingTop: insets.top}]}>
      <View style={styles.page}>
        <Text
          variant="smallStrong"
          color="onPrimary"
          align="center"
          maxFontSizeMultiplier={1}
          style={styles.month}>
          {formatShortMonth(date)}
        </Text>
        <Text
          variant="largeTitle"
          headingLevel={null}
          align="center"
          maxFontSizeMultiplier={1}
          style={styles.day}>
          {Number(date.slice(8))}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius, shadows, spacing}) => ({
  hero: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  page: {
    minWidth: 128,
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  month: {
    padding: spacing.sm,
    textTransform: 'uppercase',
    backgroundColor: colors.primary,
  },
  day: {fontSize: 52, lineHeight: 78},
}));
