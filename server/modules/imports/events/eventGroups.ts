import {createHashedId} from '../parsing/importFields';
import type {SourceLocation} from '../parsing/parsedFile';
import {
  type CalendarBlock,
  type CalendarFile,
  findRawValue,
} from './calendarFile';

/** A shorter UID, such as a row number, is taken to be unique only within its calendar. */
const MIN_GLOBAL_UID_LENGTH = 12;

/** A single event, or a series with its individually changed occurrences. */
export interface EventGroup extends SourceLocation {
  /** The id of the single event, or the prefix of the ids of the occurrences. */
  groupId: string;
  master: CalendarBlock | null;
  overrides: CalendarBlock[];
}

function getSequence({text}: CalendarBlock): number {
  return Number(findRawValue(text, 'SEQUENCE')) || 0;
}

function getContentKey({text}: CalendarBlock): string {
  return ['SUMMARY', 'DTSTART', 'LOCATION']
    .map(name => findRawValue(text, name))
    .join();
}

function createGroup(
  keyParts: string[],
  master: CalendarBlock | null,
  overrides: CalendarBlock[],
): EventGroup {
  const block = master ?? overrides[0];
  return {
    groupId: createHashedId('ics', keyParts),
    sourcePosition: block?.lineNumber ?? 1,
    label:
      findRawValue(block?.text ?? '', 'SUMMARY')?.replace(
        /\\([,;\\])/g,
        '$1',
      ) ?? '',
    master,
    overrides,
  };
}

function groupBlocksOfUid(uid: string, blocks: CalendarBlock[]): EventGroup[] {
  const sortedBlocks = [...blocks].sort(
    (left, right) => getSequence(left) - getSequence(right),
  );
  const isOverride = ({text}: CalendarBlock) =>
    findRawValue(text, 'RECURRENCE-ID') !== undefined;
  const overrides = sortedBlocks.filter(isOverride);
  const revisions = sortedBlocks.filter(block => !isOverride(block));
  const latestRevision = revisions.at(-1);
  if (!latestRevision) return [createGroup([uid], null, overrides)];
  const masters = revisions.filter(
    block => getSequence(block) === getSequence(latestRevision),
  );
  if (masters.length === 1)
    return [createGroup([uid], latestRevision, overrides)];
  // Some producers give one UID to unrelated events.
  return masters.map((master, index) =>
    createGroup(
      [uid, getContentKey(master)],
      master,
      index === 0 ? overrides : [],
    ),
  );
}

/** Groups the VEVENT blocks by UID, in file order. A higher SEQUENCE supersedes a lower one. */
export function groupEvents({title, events}: CalendarFile): EventGroup[] {
  const blocksByUid = new Map<string, CalendarBlock[]>();
  for (const block of events) {
    const writtenUid = findRawValue(block.text, 'UID') || getContentKey(block);
    const uid =
      writtenUid.length < MIN_GLOBAL_UID_LENGTH
        ? `${title} ${writtenUid}`
        : writtenUid;
    const blocks = blocksByUid.get(uid) ?? [];
    blocks.push(block);
    blocksByUid.set(uid, blocks);
  }
  return [...blocksByUid].flatMap(([uid, blocks]) =>
    groupBlocksOfUid(uid, blocks),
  );
}
