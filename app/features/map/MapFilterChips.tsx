import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../services/store/useAppSelector';
import {useTheme} from '../../styles/theme';
import {Chip} from '../../ui/Chip';
import {ChipRow} from '../../ui/ChipRow';
import {usePlaceCategoryOptions} from '../../ui/usePlaceCategoryOptions';
import {selectCategory, toggleOpenNow} from './mapSlice';

export const MapFilterChips = memo(function MapFilterChips({
  isFloating,
}: {
  isFloating: boolean;
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const category = useAppSelector(state => state.map.filter.category);
  const isOpenNow = useAppSelector(state => state.map.filter.isOpenNow);
  const categoryOptions = usePlaceCategoryOptions();

  return (
    <ChipRow accessibilityLabel={t('map.filter.label')}>
      <Chip
        role="checkbox"
        label={t('map.filter.openNow')}
        icon={isOpenNow ? 'checkmark' : 'time'}
        iconTintColor={colors.success}
        isSelected={isOpenNow}
        isFloating={isFloating}
        onPress={() => dispatch(toggleOpenNow())}
      />
      <Chip
        label={t('common.all')}
        isSelected={category === null}
        isFloating={isFloating}
        onPress={() => dispatch(selectCategory(null))}
      />
      {categoryOptions.map(({value, ...option}) => (
        <Chip
          key={value}
          {...option}
          isSelected={value === category}
          isFloating={isFloating}
          onPress={() =>
            dispatch(selectCategory(value === category ? null : value))
          }
        />
      ))}
    </ChipRow>
  );
});
