import type {TownEvent} from '@townbell/domain/content/event';
import {useState} from 'react';

import {useNow} from '../../services/device/useNow';
import {usePermission} from '../../services/device/usePermission';
import {
  REMINDER_TIMINGS,
  type ReminderTiming,
} from '../../services/settings/savedItem';
import {useTextContext} from '../../ui/format/useTextContext';
import {MenuRow} from '../../ui/MenuRow';
import {MenuSection} from '../../ui/MenuSection';
import {ChoiceSheet} from '../../ui/sheets/ChoiceSheet';
import {ReminderPermissionBanner} from './ReminderPermissionBanner';
import {getReminderTime} from './reminderTime';
import {useSavedItem} from './useSavedItem';

/** Offers the reminder times that are still ahead, and renders nothing without one. A choice also saves the event. */
export function EventReminder({event}: {event: TownEvent}) {
  const {t, formatter, timeZone} = useTextContext();
  const now = useNow();
  const permission = usePermission('notifications');
  const {savedItem, saveItem} = useSavedItem({type: 'event', id: event.id});
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const labels = {
    shortlyBefore: t(
      event.isAllDay ? 'saved.reminder.onTheDay' : 'saved.reminder.hourBefore',
    ),
    eveningBefore: t('saved.reminder.eveningBefore'),
  };
  const options = REMINDER_TIMINGS.flatMap(value => {
    const displayAt = getReminderTime(event, value, timeZone);
    if (displayAt <= now) return [];
    return {
      value,
      label: labels[value],
      description: formatter.formatRelativeDateTime(displayAt.toISOString()),
    };
  });
  const selectedOption = options.find(
    ({value}) => value === savedItem?.reminderTiming,
  );

  async function selectTiming(timing: ReminderTiming | 'none'): Promise<void> {
    if (timing === 'none') {
      if (savedItem) saveItem(null);
      return;
    }
    if (!permission.isGranted) await permission.request();
    saveItem(timing);
  }

  if (options.length === 0) return null;
  return (
    <>
      <MenuSection>
        <MenuRow
          icon={selectedOption ? 'notifications' : 'notifications-outline'}
          label={t('saved.reminder.title')}
          value={selectedOption?.label ?? t('saved.reminder.off')}
          description={selectedOption?.description}
          onPress={() => setIsSheetVisible(true)}
        />
      </MenuSection>
      {selectedOption && <ReminderPermissionBanner />}
      <ChoiceSheet<ReminderTiming | 'none'>
        isVisible={isSheetVisible}
        title={t('saved.reminder.title')}
        options={[{value: 'none', label: t('saved.reminder.none')}, ...options]}
        value={selectedOption?.value ?? 'none'}
        onChange={timing => void selectTiming(timing)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
