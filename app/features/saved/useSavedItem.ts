import {useTranslation} from 'react-i18next';

import {useServices} from '../../services/ServicesContext';
import type {
  ReminderTiming,
  SavedItem,
  SavedItemKey,
} from '../../services/settings/savedItem';
import {useSetting} from '../../services/settings/useSetting';
import {showToast} from '../../ui/showToast';
import {updateReminders} from './eventReminders';

export function useSavedItem({type, id}: SavedItemKey) {
  const {t} = useTranslation();
  const services = useServices();
  const [savedItems] = useSetting('savedItems');
  const isThisItem = (item: SavedItem) => item.type === type && item.id === id;

  function applyReminders(): Promise<void> {
    return services.jobs.run(() =>
      updateReminders(services).catch(() =>
        showToast(t('saved.reminder.failed'), 'error'),
      ),
    );
  }

  /** Returns false, after telling the user, when the write fails. */
  function replaceItem(replacements: SavedItem[]): boolean {
    const otherItems = services.settings
      .get('savedItems')
      .filter(item => !isThisItem(item));
    try {
      services.settings.update({savedItems: [...replacements, ...otherItems]});
    } catch {
      showToast(t('failure.settingNotSaved'), 'error');
      return false;
    }
    if (type === 'event') void applyReminders();
    return true;
  }

  return {
    savedItem: savedItems.find(isThisItem),
    saveItem: (reminderTiming: ReminderTiming | null) =>
      replaceItem([{type, id, reminderTiming}]),
    removeItem: () => replaceItem([]),
  };
}
