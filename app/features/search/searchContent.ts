import type {ContentType} from '@townbell/domain/content/contentTypes';
import {
  getSearchTerms,
  matchesSearchTerms,
} from '@townbell/domain/search/searchText';

/** In the order of the result groups. */
export const SEARCH_TYPES: readonly ContentType[] = [
  'place',
  'event',
  'news',
  'route',
  'offer',
  'tour',
];

export interface SearchEntry {
  type: ContentType;
  id: string;
  title: string;
  /** The search key of `title`. */
  titleKey: string;
  /** `titleKey`, followed by the keys of the category, address or venue. */
  searchKey: string;
  /** UTC ISO instants that limit when the entry is found. */
  visibleFrom?: string;
  visibleUntil?: string;
}

export type SearchIndex = Record<ContentType, SearchEntry[]>;

export interface SearchGroup {
  type: ContentType;
  entries: SearchEntry[];
}

function isEntryVisible(
  {visibleFrom, visibleUntil}: SearchEntry,
  nowInstant: string,
): boolean {
  return (
    (visibleFrom === undefined || visibleFrom <= nowInstant) &&
    (visibleUntil === undefined || nowInstant < visibleUntil)
  );
}

/** Ranks into three buckets instead of sorting, which keeps a keystroke linear and the index order within a rank. */
function findEntries(
  entries: readonly SearchEntry[],
  terms: readonly string[],
  nowInstant: string,
): SearchEntry[] {
  const phrase = terms.join(' ');
  const prefixMatches: SearchEntry[] = [];
  const titleMatches: SearchEntry[] = [];
  const otherMatches: SearchEntry[] = [];
  for (const entry of entries) {
    if (!matchesSearchTerms(entry.searchKey, terms)) continue;
    if (!isEntryVisible(entry, nowInstant)) continue;
    if (entry.titleKey.startsWith(phrase)) prefixMatches.push(entry);
    else if (matchesSearchTerms(entry.titleKey, terms))
      titleMatches.push(entry);
    else otherMatches.push(entry);
  }
  return prefixMatches.concat(titleMatches, otherMatches);
}

/** Returns the non-empty groups of entries that contain every term of `query`. An empty query matches all entries. */
export function searchContent(
  index: SearchIndex,
  query: string,
  now: Date,
  types = SEARCH_TYPES,
): SearchGroup[] {
  const terms = getSearchTerms(query);
  const nowInstant = now.toISOString();
  return types
    .map(type => ({type, entries: findEntries(index[type], terms, nowInstant)}))
    .filter(group => group.entries.length > 0);
}
