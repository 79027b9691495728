import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

import {foldText} from '@townbell/domain/search/searchText';
import {and, eq} from 'drizzle-orm';

import type {ItemDraft} from '../../content/storeItems';
import {importRecords} from '../../content/schema';
import type {
  ParsedFile,
  PlaceItem,
  RouteItem,
  SourceLocation,
} from '../parsing/parsedFile';
import {splitIntoBatches} from '../parsing/splitIntoBatches';
import {
  type Fingerprint,
  FingerprintIndex,
  fingerprintSchema,
} from './fingerprintIndex';
import type {ImportSession} from './importSession';
import {type StorableEntry, storeEntries} from './storeEntries';

/** The source of items whose `sourceKey` is a fingerprint as JSON. */
const FILE_SOURCE = 'file';
const OSM_SOURCE = 'osm';

interface LocatedEntry<Type extends 'place' | 'route'> extends SourceLocation {
  draft: ItemDraft<Type>;
  /** Null for an OpenStreetMap object, whose id is global. */
  fingerprint: Fingerprint | null;
  openingHoursExpression?: string | null;
}

/** Returns the ids of the items from earlier files, and an index of those that no id in `currentIds` names. */
async function loadEarlierItems(
  {database}: ImportSession,
  type: 'place' | 'route',
  currentIds: Set<string>,
) {
  const records = await database
    .select({id: importRecords.id, sourceKey: importRecords.sourceKey})
    .from(importRecords)
    .where(
      and(eq(importRecords.type, type), eq(importRecords.source, FILE_SOURCE)),
    );
  const index = new FingerprintIndex();
  for (const batch of splitIntoBatches(
    records.filter(({id}) => !currentIds.has(id)),
  )) {
    for (const {id, sourceKey} of batch)
      index.add(id, fingerprintSchema.parse(JSON.parse(sourceKey)));
    await yieldToEventLoop();
  }
  return {storedIds: new Set(records.map(({id}) => id)), index};
}

/** An entry's id is a hash of its content. When that was corrected, the entry takes the id of the item it replaces. */
async function storeLocatedEntries<
  Type extends 'place' | 'route',
  Item extends {id: string},
>(
  session: ImportSession,
  type: Type,
  items: Item[],
  describeItem: (item: Item) => LocatedEntry<Type>,
): Promise<void> {
  const {storedIds, index} = await loadEarlierItems(
    session,
    type,
    new Set(items.map(({id}) => id)),
  );
  const entries: StorableEntry<Type>[] = [];
  for (const batch of splitIntoBatches(items)) {
    for (const {
      draft,
      fingerprint,
      openingHoursExpression,
      ...location
    } of batch.map(describeItem)) {
      const matchedId =
        fingerprint && !storedIds.has(draft.id)
          ? index.takeMatch(fingerprint)
          : undefined;
      const origin = fingerprint
        ? {source: FILE_SOURCE, sourceKey: JSON.stringify(fingerprint)}
        : {source: OSM_SOURCE, sourceKey: draft.id};
      entries.push({
        ...location,
        draft: {...draft, id: matchedId ?? draft.id},
        provenance: {...origin, openingHoursExpression},
      });
    }
    await yieldToEventLoop();
  }
  await storeEntries(session, type, entries);
}

export function storePlaces(
  session: ImportSession,
  {entries}: ParsedFile<PlaceItem>,
): Promise<void> {
  return storeLocatedEntries(
    session,
    'place',
    entries,
    ({id, input, rowId, hasGlobalId, hoursExpression, ...location}) => {
      const {name, category, lat, lon} = input;
      return {
        ...location,
        draft: {...input, id},
        fingerprint: hasGlobalId
          ? null
          : {
              foldedName: foldText(name),
              category,
              lat,
              lon,
              rowId,
              lengthKm: 0,
            },
        openingHoursExpression: hoursExpression,
      };
    },
  );
}

export function storeRoutes(
  session: ImportSession,
  {entries}: ParsedFile<RouteItem>,
): Promise<void> {
  return storeLocatedEntries(
    session,
    'route',
    entries,
    ({id, input, ...location}) => {
      const {name, type, lengthKm, geometry} = input;
      const [lat, lon] = geometry[0] ?? [0, 0];
      return {
        ...location,
        draft: {...input, id},
        fingerprint: {
          foldedName: foldText(name),
          category: type,
          lat,
          lon,
          rowId: null,
          lengthKm,
        },
      };
    },
  );
}
