import {
  REPORT_CATEGORIES,
  type ReportCategory,
} from '@townbell/domain/reports/reportInput';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {createThemedStyles} from '../../../styles/createThemedStyles';
import {Icon} from '../../../ui/Icon';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';
import {REPORT_CATEGORY_ICONS} from '../reportCategoryIcons';

/** `width` is the window's width divided by the font scale. The longest label must fit into a tile. */
function getTileBasis(width: number) {
  if (width >= 350) return '30%';
  return width >= 220 ? '40%' : '100%';
}

interface CategoryGridProps {
  accessibilityLabel: string;
  value: ReportCategory | undefined;
  onChange: (category: ReportCategory) => void;
}

export function CategoryGrid({
  accessibilityLabel,
  value,
  onChange,
}: CategoryGridProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const flexBasis = getTileBasis(width / fontScale);

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.grid}>
      {REPORT_CATEGORIES.map(category => {
        const isSelected = category === value;
        const color = isSelected ? 'primary' : 'text';
        const label = t(`reports.categories.${category}`);
        return (
          <Touchable
            key={category}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            style={[styles.tile, {flexBasis}, isSelected && styles.selected]}>
            <Icon
              name={REPORT_CATEGORY_ICONS[category]}
              size={24}
              color={color}
            />
            <Text
              variant={isSelected ? 'smallStrong' : 'small'}
              color={color}
              align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius, shadows, spacing}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
