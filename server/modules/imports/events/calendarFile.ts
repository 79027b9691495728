import ICAL from 'ical.js';

import {getErrorMessage, ImportError} from '../importIssues';
import {decodeFile} from '../parsing/decodeFile';

/** Some producers fold a line inside a UTF-8 sequence. */
const FOLD_INSIDE_CHARACTER = /(\r?\n[ \t])([\x80-\xbf]+)/g;
/** Exchange can close the quotes of a TZID after the property's value. */
const MISPLACED_QUOTE = /(;TZID="[^"\n]*):(\d{8}T\d{6})"$/gm;

/** The text of one component. Each is parsed alone, so that a malformed event does not fail the others. */
export interface CalendarBlock {
  lineNumber: number;
  text: string;
}

export interface CalendarFile {
  /** The product id and name of the calendar. */
  title: string;
  events: CalendarBlock[];
  timeZones: CalendarBlock[];
}

/** Returns the unparsed value of the first property called `name`, which also works for a malformed block. */
export function findRawValue(text: string, name: string): string | undefined {
  return new RegExp(`^${name}(?:;[^:\n]*)?:(.*)$`, 'im')
    .exec(text)?.[1]
    ?.trim();
}

function findBlocks(lines: string[], componentName: string): CalendarBlock[] {
  const blocks: CalendarBlock[] = [];
  let startIndex: number | null = null;
  function closeBlock(endIndex: number): void {
    if (startIndex === null) return;
    const text = lines
      .slice(startIndex, endIndex)
      .join('\n')
      .replace(/\n[ \t]/g, '')
      .trim();
    blocks.push({
      lineNumber: startIndex + 1,
      text: text.replace(MISPLACED_QUOTE, '$1":$2'),
    });
    startIndex = null;
  }
  lines.forEach((line, index) => {
    const delimiter = line.trimEnd().toUpperCase();
    if (delimiter === `END:${componentName}`) closeBlock(index + 1);
    if (delimiter !== `BEGIN:${componentName}`) return;
    closeBlock(index);
    startIndex = index;
  });
  closeBlock(lines.length);
  return blocks;
}

export function readCalendarFile(bytes: Uint8Array): CalendarFile {
  const byteString = Buffer.from(bytes)
    .toString('latin1')
    .replace(FOLD_INSIDE_CHARACTER, '$2$1');
  const text = decodeFile(Buffer.from(byteString, 'latin1')).replace(
    /\r+\n?/g,
    '\n',
  );
  const upperCaseText = text.toUpperCase();
  if (!upperCaseText.trimStart().startsWith('BEGIN:VCALENDAR')) {
    throw new ImportError('wrong_format', {expectedFormat: 'iCalendar'});
  }
  // A truncated feed would otherwise look like one whose last events were removed.
  if (
    upperCaseText.lastIndexOf('\nEND:VCALENDAR') <
    upperCaseText.lastIndexOf('BEGIN:V')
  ) {
    throw new ImportError('incomplete_calendar');
  }
  const lines = text.split('\n');
  return {
    title: ['PRODID', 'X-WR-CALNAME']
      .map(name => findRawValue(text, name))
      .join(),
    events: findBlocks(lines, 'VEVENT'),
    timeZones: findBlocks(lines, 'VTIMEZONE'),
  };
}

/** Runs `read`, and reports what ical.js throws for malformed input as an ImportError. */
export function readEventData<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('malformed_event', {detail: getErrorMessage(error)});
  }
}

export function parseBlock({text}: CalendarBlock): ICAL.Component {
  return ICAL.Component.fromString(text);
}
