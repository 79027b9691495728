import {StyleSheet, View} from 'react-native';

import type {ColorName, Tone} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {radius, spacing} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type BadgeTone = Tone | 'brand' | 'overlay';

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

function getBadgeColors(
  tone: BadgeTone,
): [content: ColorName, container: ColorName] {
  if (tone === 'brand') return ['onBrand', 'brand'];
  if (tone === 'overlay') return ['onOverlay', 'overlay'];
  return [tone, `${tone}Container`];
}

export function Badge({label, tone = 'neutral', icon}: BadgeProps) {
  const {colors} = useTheme();
  const [content, container] = getBadgeColors(tone);

  // The outer row keeps the pill at its own width in a column, and lets a parent row align it.
  return (
    <View style={styles.row}>
      <View style={[styles.pill, {backgroundColor: colors[container]}]}>
        {icon && <Icon isInline name={icon} size={13} color={content} />}
        <Text variant="captionStrong" color={content}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function DiscountBadge({label}: {label: string}) {
  return <Badge label={label} tone="brand" />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', maxWidth: '100%'},
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
});
