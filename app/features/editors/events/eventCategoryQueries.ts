import {count, desc} from 'drizzle-orm';

import type {LocalDatabase} from '../../../platform/PlatformServices';
import {events} from '../../../services/content/contentTables';
import {defineStatements} from '../../../services/database/defineStatements';

const getStatements = defineStatements(database => ({
  selectCategories: database
    .select({category: events.category})
    .from(events)
    .groupBy(events.category)
    .orderBy(desc(count()), events.category)
    .prepare(),
}));

/** Returns the categories in use, the most frequent first. */
export function getCategoriesByFrequency(database: LocalDatabase): string[] {
  return getStatements(database)
    .selectCategories.all()
    .map(row => row.category);
}
