import {PLACE_CATEGORIES} from '@townbell/domain/content/place';
import {useTranslation} from 'react-i18next';

import {useTheme} from '../styles/theme';
import {PLACE_CATEGORY_ICONS} from './placeCategoryIcons';

/** Returns each place category with its name, glyph and colour, for chips and choices. */
export function usePlaceCategoryOptions() {
  const {t} = useTranslation();
  const {categoryTints} = useTheme();
  return PLACE_CATEGORIES.map(category => ({
    value: category,
    label: t(`common.placeCategories.${category}`),
    icon: PLACE_CATEGORY_ICONS[category],
    iconTintColor: categoryTints[category].foreground,
  }));
}
