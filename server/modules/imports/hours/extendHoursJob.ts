import type {OpeningSchedule} from '@townbell/domain/hours/openingHours';
import {and, eq, isNotNull} from 'drizzle-orm';

import type {ScheduledJob} from '../../../jobs/Job';
import {findItems} from '../../content/contentQueries';
import {findImportRecords} from '../../content/importRecords';
import {importRecords} from '../../content/schema';
import {storeItems} from '../../content/storeItems';
import {
  type ContentTransaction,
  writeContent,
} from '../../content/writeContent';
import {runParser} from '../parsing/runParser';
import {splitIntoBatches} from '../parsing/splitIntoBatches';

/** Reads the expressions again under the content lock, because an edit since the conversion drops a place's expression. */
async function storeSchedules(
  transaction: ContentTransaction,
  placeIds: string[],
  schedulesByExpression: Map<string | null | undefined, OpeningSchedule>,
): Promise<void> {
  const records = await findImportRecords(transaction, 'place', placeIds);
  const expressionsById = new Map(
    records.map(record => [record.id, record.openingHoursExpression]),
  );
  const places = await findItems(transaction, 'place', placeIds);
  await storeItems(
    transaction,
    'place',
    places.map(place => ({
      ...place,
      ...schedulesByExpression.get(expressionsById.get(place.id)),
    })),
  );
}

/** Regenerates imported hours from their expressions. They change once a month; running daily covers a missed run. */
export const extendHoursJob: ScheduledJob = {
  name: 'extend-imported-hours',
  cron: '20 4 * * *',
  async run(context) {
    const {type, id, openingHoursExpression} = importRecords;
    const records = await context.database
      .select({id, expression: openingHoursExpression})
      .from(importRecords)
      .where(and(eq(type, 'place'), isNotNull(openingHoursExpression)));
    if (records.length === 0) return;

    const expressions = [
      ...new Set(records.flatMap(({expression}) => expression ?? [])),
    ];
    const {entries} = await runParser(context, {kind: 'hours', expressions});
    const schedulesByExpression = new Map(
      entries.map(({expression, schedule}) => [expression, schedule]),
    );
    await writeContent(context, async transaction => {
      for (const placeIds of splitIntoBatches(
        records.map(record => record.id),
      )) {
        await storeSchedules(transaction, placeIds, schedulesByExpression);
      }
    });
  },
};
