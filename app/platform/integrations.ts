import type {TemporaryFile} from './storage';

export interface Photo extends TemporaryFile {
  width: number;
  height: number;
}

export interface PhotoService {
  /** Resolves to no photos when the user cancels. The camera needs its permission to be granted first. */
  pickPhotos(source: 'camera' | 'gallery', maxCount: number): Promise<Photo[]>;
  /** Writes an upright JPEG without metadata, scaled down (never up) to `maxSidePx`. `quality` is from 0 to 1. */
  encodeJpeg(
    uri: string,
    options: {maxSidePx: number; quality: number},
  ): Promise<Photo>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<TemporaryFile | null>;
}

export interface CalendarEntry {
  title: string;
  notes: string;
  location: string;
  /** An all-day entry has inclusive `YYYY-MM-DD` dates, which are the same in every time zone. */
  period:
    | {isAllDay: true; firstDate: string; lastDate: string}
    | {isAllDay: false; startsAt: Date; endsAt: Date; timeZone: string};
}

export interface CalendarEditor {
  /** Opens the system's editor. Android does not report whether the user saved the entry. */
  openEntry(entry: CalendarEntry): Promise<'opened' | 'denied'>;
}

export interface ExternalLinks {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens the system's share sheet. It also resolves when the user cancels. */
  shareText(text: string): Promise<void>;
}
