import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../services/store/useAppSelector';
import {IconButton} from '../../ui/IconButton';
import {SearchField} from '../../ui/SearchField';
import {Stack} from '../../ui/Stack';
import {changeQuery, setViewMode} from './mapSlice';

/** The search field, with the button that switches between the map and the list. */
export function MapSearchField({onSubmit}: {onSubmit: () => void}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const query = useAppSelector(state => state.map.filter.query);
  const isListShown = useAppSelector(state => state.map.viewMode === 'list');

  function toggleList(): void {
    Keyboard.dismiss();
    dispatch(setViewMode(isListShown ? 'map' : 'list'));
  }

  function reopenSuggestions(): void {
    if (query.trim() !== '' && !isListShown)
      dispatch(setViewMode('suggestions'));
  }

  return (
    <Stack gutter>
      <SearchField
        placeholder={t('map.search.placeholder')}
        value={query}
        isFloating={!isListShown}
        onChangeText={text => dispatch(changeQuery(text))}
        onFocus={reopenSuggestions}
        onSubmitEditing={isListShown ? undefined : onSubmit}
        trailing={
          <IconButton
            icon={isListShown ? 'map-outline' : 'list-outline'}
            accessibilityLabel={t(isListShown ? 'map.showMap' : 'map.showList')}
            onPress={toggleList}
          />
        }
      />
    </Stack>
  );
}
