import type {ImportResult} from '@townbell/domain/imports/importResult';

import type {CoreContext} from '../../../context';
import type {ScheduledJob} from '../../../jobs/Job';
import type {ParsedCalendar} from '../events/parseEvents';
import {createHashedId} from '../parsing/importFields';
import {runParser} from '../parsing/runParser';
import {type ImportSettings, runImportSession} from '../storage/importSession';
import {storeEvents} from '../storage/storeEvents';
import {downloadCalendar} from './downloadCalendar';

interface Feed {
  url: string;
  category?: string;
}

async function readFeed(
  context: CoreContext,
  {url, category}: Feed,
): Promise<ParsedCalendar> {
  const file = {bytes: await downloadCalendar(url), fileName: ''};
  return runParser(context, {kind: 'events', file, category});
}

function storeFeed(
  context: CoreContext,
  {url}: Feed,
  calendar: ParsedCalendar,
  settings: ImportSettings,
): Promise<ImportResult> {
  // A calendar's URL can hold an access key, so only its hash is stored.
  return runImportSession(context, calendar, settings, session =>
    storeEvents(session, calendar, createHashedId('feed', [url])),
  );
}

/** Imports the calendar at a URL, and removes the upcoming events that an earlier read found there and this one does not. */
export async function importFeed(
  context: CoreContext,
  feed: Feed,
  settings: ImportSettings,
): Promise<ImportResult> {
  return storeFeed(context, feed, await readFeed(context, feed), settings);
}

/** Assigns an event that several feeds list to the first of them, so that its category does not alternate. */
function excludeGroups(
  calendar: ParsedCalendar,
  groupIds: Set<string>,
): ParsedCalendar {
  return {
    ...calendar,
    entries: calendar.entries.filter(entry => !groupIds.has(entry.groupId)),
    completeGroupIds: calendar.completeGroupIds.filter(
      groupId => !groupIds.has(groupId),
    ),
  };
}

export const readEventFeedsJob: ScheduledJob = {
  name: 'read-event-feeds',
  cron: '7 * * * *',
  async run(context) {
    const storedGroupIds = new Set<string>();
    for (const [feedIndex, feed] of context.municipality.eventFeeds.entries()) {
      try {
        const calendar = excludeGroups(
          await readFeed(context, feed),
          storedGroupIds,
        );
        const {skippedRows, warnings, positionUnit, ...counts} =
          await storeFeed(context, feed, calendar, {isDryRun: false});
        calendar.completeGroupIds.forEach(groupId =>
          storedGroupIds.add(groupId),
        );
        context.logger.info(
          {
            feedIndex,
            ...counts,
            skippedCount: skippedRows.length,
            warningCount: warnings.length,
          },
          'Event feed read',
        );
      } catch (error) {
        context.logger.warn(
          {err: error, feedIndex},
          'Event feed not read; its events stay unchanged',
        );
      }
    }
  },
};
