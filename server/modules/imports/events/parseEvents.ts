import {eventInputSchema} from '@townbell/domain/content/event';
import type {ImportIssueCode} from '@townbell/domain/imports/importIssue';

import {ImportError} from '../importIssues';
import {collectEntries} from '../parsing/collectEntries';
import {validateInput} from '../parsing/importFields';
import type {
  AddWarning,
  EventItem,
  ParseContext,
  ParsedFile,
} from '../parsing/parsedFile';
import {parseBlock, readCalendarFile, readEventData} from './calendarFile';
import {createTimeReader, type ReadTimes} from './calendarTime';
import {
  type EventDetails,
  isPrivateEvent,
  readEventDetails,
} from './eventFields';
import {type EventGroup, groupEvents} from './eventGroups';
import {getEventPeriod} from './eventPeriod';
import {createStepBudget, type StepBudget} from './expandRecurrence';
import {listOccurrences} from './listOccurrences';

/** The reasons to skip an event that was read correctly. */
const DELIBERATE_SKIP_CODES: ImportIssueCode[] = [
  'event_private',
  'event_not_upcoming',
  'duplicate_entry',
];

/** Each occurrence stores its own copy of the description, so a small file can expand beyond the server's memory. */
const MAX_TOTAL_DESCRIPTION_LENGTH = 50_000_000;

export interface ParsedCalendar extends ParsedFile<EventItem> {
  /** The groups whose upcoming occurrences are all in `entries`, so that any other stored occurrence is obsolete. */
  completeGroupIds: string[];
  /** The groups that the file contains but that could not be read in full. */
  incompleteGroupIds: string[];
}

interface EventContext extends ParseContext {
  readTimes: ReadTimes;
  stepBudget: StepBudget;
  category: string | undefined;
}

function convertGroup(
  group: EventGroup,
  context: EventContext,
  addWarning: AddWarning,
): EventItem[] {
  const {town, now, category} = context;
  const {groupId} = group;
  const master = group.master && parseBlock(group.master);
  const masters = master ? [master] : [];
  const overrides = group.overrides.map(parseBlock);
  if (isPrivateEvent(master ? masters : overrides))
    throw new ImportError('event_private');

  const detailOptions = {category, locale: town.locale};
  let seriesDetails: EventDetails | undefined;
  const items = listOccurrences(
    {master, overrides},
    context,
    addWarning,
  ).flatMap(({key, timing, override}): EventItem[] => {
    const period = getEventPeriod(timing, town.timeZone);
    if (
      Date.parse(period.endsAt) <= now.getTime() ||
      (override && isPrivateEvent([override]))
    )
      return [];
    const details = override
      ? readEventDetails([override, ...masters], detailOptions, addWarning)
      : (seriesDetails ??= readEventDetails(
          masters,
          detailOptions,
          addWarning,
        ));
    const input = validateInput(eventInputSchema, {
      ...details,
      ...period,
      isAllDay: timing.isAllDay,
    });
    return [
      {
        id: key === null ? groupId : `${groupId}-${key}`,
        groupId,
        input: {...input, seriesId: key === null ? null : groupId},
      },
    ];
  });
  if (items.length === 0) throw new ImportError('event_not_upcoming');
  return items;
}

/** Parses the ongoing and future events of an iCalendar file. `category` replaces the calendar's own categories. */
export function parseEvents(
  bytes: Uint8Array,
  category: string | undefined,
  context: ParseContext,
): ParsedCalendar {
  const file = readCalendarFile(bytes);
  const groups = groupEvents(file);
  const eventContext = {
    ...context,
    category,
    stepBudget: createStepBudget(),
    readTimes: createTimeReader(context.town.timeZone, file.timeZones),
  };
  const collected = collectEntries(
    groups,
    (group, addWarning) =>
      readEventData(() => convertGroup(group, eventContext, addWarning)),
    context,
  );

  const descriptionLength = collected.entries.reduce(
    (length, {input}) => length + input.description.length,
    0,
  );
  if (descriptionLength > MAX_TOTAL_DESCRIPTION_LENGTH)
    throw new ImportError('file_too_complex');

  const unreadablePositions = new Set(
    collected.skippedRows
      .filter(({code}) => !DELIBERATE_SKIP_CODES.includes(code))
      .map(row => row.sourcePosition),
  );
  const isComplete = (group: EventGroup) =>
    group.master !== null && !unreadablePositions.has(group.sourcePosition);
  return {
    positionUnit: 'line',
    ...collected,
    completeGroupIds: groups.filter(isComplete).map(group => group.groupId),
    incompleteGroupIds: groups
      .filter(group => !isComplete(group))
      .map(group => group.groupId),
  };
}
