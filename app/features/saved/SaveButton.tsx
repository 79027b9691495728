import {useTranslation} from 'react-i18next';

import type {SavedItemKey} from '../../services/settings/savedItem';
import {IconButton} from '../../ui/IconButton';
import {showToast} from '../../ui/showToast';
import {useSavedItem} from './useSavedItem';

/** The action of a DetailScreen. Removing an event also removes its reminder. */
export function SaveButton(key: SavedItemKey) {
  const {t} = useTranslation();
  const {savedItem, saveItem, removeItem} = useSavedItem(key);

  function toggleSaved(): void {
    const isStored = savedItem ? removeItem() : saveItem(null);
    if (isStored)
      showToast(t(savedItem ? 'saved.removed' : 'saved.added'), 'success');
  }

  return (
    <IconButton
      variant="floating"
      icon={savedItem ? 'heart' : 'heart-outline'}
      color={savedItem ? 'primary' : 'text'}
      accessibilityLabel={t(savedItem ? 'saved.remove' : 'saved.save')}
      onPress={toggleSaved}
    />
  );
}
