import {MS_PER_SECOND} from '@townbell/domain/time/durations';
import {getTownInstant, isValidTimeZone} from '@townbell/domain/time/townTime';
import ICAL from 'ical.js';
import {findIana} from 'windows-iana';

import {ImportError} from '../importIssues';
import {type CalendarBlock, findRawValue, parseBlock} from './calendarFile';

/** Converts a wall-clock time in some time zone to epoch milliseconds. */
type ResolveInstant = (wallClock: ICAL.Time) => number;

/** A DATE or DATE-TIME value. Recurrences are expanded on `wallClock`, so that they follow daylight saving. */
export interface CalendarTime {
  /** Floating: its zone is in `resolveInstant` alone. */
  wallClock: ICAL.Time;
  resolveInstant: ResolveInstant;
}

export type ReadTimes = (
  component: ICAL.Component,
  propertyName: string,
) => CalendarTime[];

export function getInstantMs({
  wallClock,
  resolveInstant,
}: CalendarTime): number {
  return resolveInstant(wallClock);
}

export function getCalendarDate({wallClock}: CalendarTime): string {
  return wallClock.toString().slice(0, 10);
}

function createIanaResolver(timeZone: string): ResolveInstant {
  return wallClock => {
    const text = wallClock.toString();
    const townTime = {
      date: text.slice(0, 10),
      time: text.slice(11, 16) || '00:00',
    };
    return (
      getTownInstant(townTime, timeZone).getTime() +
      wallClock.second * MS_PER_SECOND
    );
  };
}

/** Prefers the time zone database, because the definitions that calendars embed are often abridged. */
function createResolver(
  zoneId: string,
  definitions: CalendarBlock[],
): ResolveInstant | null {
  const ianaName = isValidTimeZone(zoneId)
    ? zoneId
    : findIana(zoneId, '001')[0];
  if (ianaName !== undefined) return createIanaResolver(ianaName);
  const definition = definitions.find(
    ({text}) => findRawValue(text, 'TZID')?.replaceAll('\\', '') === zoneId,
  );
  if (!definition) return null;
  const zone = new ICAL.Timezone(parseBlock(definition));
  return wallClock =>
    (wallClock.toUnixTime() - zone.utcOffset(wallClock)) * MS_PER_SECOND;
}

/** Returns a reader of time properties. Dates and floating times are in `townTimeZone`. */
export function createTimeReader(
  townTimeZone: string,
  definitions: CalendarBlock[],
): ReadTimes {
  const resolvers = new Map<string, ResolveInstant | null>();

  function readTime(time: ICAL.Time, zoneParameter: unknown): CalendarTime {
    const namedZone =
      typeof zoneParameter === 'string' && !time.isDate
        ? zoneParameter
        : townTimeZone;
    const zoneId = time.zone === ICAL.Timezone.utcTimezone ? 'UTC' : namedZone;
    if (!resolvers.has(zoneId))
      resolvers.set(zoneId, createResolver(zoneId, definitions));
    const resolveInstant = resolvers.get(zoneId);
    if (!resolveInstant)
      throw new ImportError('time_zone_unknown', {value: zoneId});
    const wallClock = time.clone();
    wallClock.zone = ICAL.Timezone.localTimezone;
    return {wallClock, resolveInstant};
  }

  return (component, propertyName) =>
    component.getAllProperties(propertyName).flatMap(property =>
      property.getValues().map((value: unknown, index) => {
        // ical.js rolls an impossible date such as 30 February over into the next month.
        const writtenValue: unknown = property.jCal[3 + index];
        if (
          !(value instanceof ICAL.Time) ||
          !String(writtenValue).startsWith(value.toString().slice(0, 10))
        ) {
          throw new ImportError('malformed_event', {
            detail: property.toICALString(),
          });
        }
        return readTime(value, property.getParameter('tzid'));
      }),
    );
}
