import type {LocalDatabase} from '../../../platform/PlatformServices';
import {events} from '../../../services/content/contentTables';
import {defineStatements} from '../../../services/database/defineStatements';
import {getEventCategories} from '../../events/agenda';

const getStatements = defineStatements(database => ({
  selectCategories: database
    .select({category: events.category})
    .from(events)

    .prepare(),
}));

/** Returns the categories in use, the most frequent first. */
export function getCategoriesByFrequency(database: LocalDatabase): string[] {
  return getEventCategories(getStatements(database).selectCategories.all());
}
