import type {
  CalendarEditor,
  CalendarEntry,
} from '../../app/platform/integrations';
import type {Unsubscribe} from '../../app/platform/subscription';
import {createEmitter} from '../../app/services/emitter';

export interface FakeCalendar extends CalendarEditor {
  openedEntries: CalendarEntry[];
  setDenied(isDenied: boolean): void;
  subscribeToEntries(listener: (entry: CalendarEntry) => void): Unsubscribe;
}

export function createFakeCalendar(): FakeCalendar {
  const entries = createEmitter<CalendarEntry>();
  const openedEntries: CalendarEntry[] = [];
  let isDenied = false;

  return {
    openEntry(entry) {
      if (isDenied) return Promise.resolve('denied');
      openedEntries.push(entry);
      entries.emit(entry);
      return Promise.resolve('opened');
    },
    openedEntries,
    setDenied(nextIsDenied) {
      isDenied = nextIsDenied;
    },
    subscribeToEntries: entries.subscribe,
  };
}
