import {getDistanceM} from '@townbell/domain/geo/coordinates';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView} from 'react-native';
import {useDispatch} from 'react-redux';

import {useCoarsePosition} from '../../services/device/usePosition';
import {useAppSelector} from '../../services/store/useAppSelector';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {Divider} from '../../ui/Divider';
import {useFormatter} from '../../ui/format/useFormatter';
import {GlyphTile} from '../../ui/GlyphTile';
import {MenuRow} from '../../ui/MenuRow';
import {Stack} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {setViewMode} from './mapSlice';
import {type MapPlace, rankSuggestions} from './placeFilter';
import {useNearestFirst} from './useNearestFirst';

const MAX_SUGGESTION_COUNT = 4;

interface PlaceSuggestionsProps {
  places: readonly MapPlace[];
  onSelect: (place: MapPlace) => void;
}

/** The best search results, in a panel below the search field. */
export function PlaceSuggestions({places, onSelect}: PlaceSuggestionsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const query = useAppSelector(state => state.map.filter.query);
  const nearestPlaces = useNearestFirst(places);
  const suggestions = useMemo(
    () => rankSuggestions(nearestPlaces, query).slice(0, MAX_SUGGESTION_COUNT),
    [nearestPlaces, query],
  );

  function showList(): void {
    Keyboard.dismiss();
    dispatch(setViewMode('list'));
  }

  return (
    <ScrollView
      role="group"
      aria-label={t('map.search.results')}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.panel}
      contentContainerStyle={styles.content}>
      {suggestions.map(place => (
        <SuggestionRow key={place.id} place={place} onSelect={onSelect} />
      ))}
      {places.length > suggestions.length && (
        <>
          <Divider />
          <MenuRow
            label={t('map.search.showAll', {total: places.length})}
            color="primary"
            onPress={showList}
          />
        </>
      )}
    </ScrollView>
  );
}

const SuggestionRow = memo(function SuggestionRow({
  place,
  onSelect,
}: {place: MapPlace} & Pick<PlaceSuggestionsProps, 'onSelect'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDistance} = useFormatter();
  const {position} = useCoarsePosition();

  return (
    <Touchable onPress={() => onSelect(place)} style={styles.row}>
      <GlyphTile category={place.category} size={36} isRound />
      <Stack gap="none" fill>
        <Text variant="bodyStrong" numberOfLines={2}>
          {place.name}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {place.address || t(`common.placeCategories.${place.category}`)}
        </Text>
      </Stack>
      {position && (
        <Text variant="small" color="textSecondary">
          {formatDistance(getDistanceM(position, place))}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({colors, radius, shadows, spacing}) => ({
  panel: {
    flexGrow: 0,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.xl,
    borderRadius: radius.search,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: {paddingHorizontal: spacing.md, paddingVertical: spacing.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
