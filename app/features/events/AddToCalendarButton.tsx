import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {CalendarEntry} from '../../platform/integrations';
import {usePlatform} from '../../platform/PlatformContext';
import {Button} from '../../ui/Button';
import {showToast} from '../../ui/showToast';

/** Shows no confirmation, because Android does not report whether the user saved the entry. */
export function AddToCalendarButton({entry}: {entry: CalendarEntry}) {
  const {t} = useTranslation();
  const {calendar} = usePlatform();
  const [isPending, setIsPending] = useState(false);

  async function openCalendarEditor() {
    setIsPending(true);
    try {
      const result = await calendar.openEntry(entry);
      if (result === 'denied') showToast(t('events.calendarDenied'), 'error');
    } catch {
      showToast(t('events.calendarFailed'), 'error');
    } finally {
      setIsPending(false);
    }
  }

  return (
    <Button
      fill
      icon="calendar-outline"
      label={t('events.addToCalendar')}
      isPending={isPending}
      onPress={() => void openCalendarEditor()}
    />
  );
}
