export interface DemoEvent {
  id: string;
  title: string;
  category: string;
  description: string;
  placeId?: string;
  venueText?: string;
  /** Days from today, or from the next `weekday` when that is set. */
  day: number;
  weekday?: number;
  /** `HH:MM-HH:MM`. Absent for an all-day event, which lasts `dayCount` days. */
  time?: string;
  dayCount?: number;
  /** Makes the event a weekly series with this many occurrences. */
  weekCount?: number;
  isCancelled?: boolean;
}
