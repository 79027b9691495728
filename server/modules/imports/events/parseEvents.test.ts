import {describe, expect, it} from 'vitest';

import {
  buildCalendar,
  buildParseContext,
  buildVEvent,
} from '../testing/importFiles';
import {parseEvents} from './parseEvents';

const CUSTOM_ZONE = [
  'BEGIN:VTIMEZONE',
  'TZID:Customized Time Zone',
  'BEGIN:STANDARD',
  'DTSTART:16010101T000000',
  'TZOFFSETFROM:+0500',
  'TZOFFSETTO:+0500',
  'END:STANDARD',
  'END:VTIMEZONE',
].join('\r\n');

function parseContent(content: string | Buffer, category?: string) {
  return parseEvents(Buffer.from(content), category, buildParseContext());
}

function parseEvent(...lines: string[]) {
  return parseContent(buildCalendar(CUSTOM_ZONE, buildVEvent(...lines)))
    .entries[0]?.input;
}

describe('parseEvents', () => {
  it.each([
    ['UTC', 'DTSTART:20270520T170000Z'],
    ['a floating time', 'DTSTART:20270520T190000'],
    ['an IANA zone', 'DTSTART;TZID=America/Chicago:20270520T120000'],
    [
      'a Windows zone',
      'DTSTART;TZID="W. Europe Standard Time":20270520T190000',
    ],
    [
      'a Windows zone with a misplaced quote',
      'DTSTART;TZID="W. Europe Standard Time:20270520T190000"',
    ],
    [
      'a zone that the file defines',
      'DTSTART;TZID=Customized Time Zone:20270520T220000',
    ],
  ])('reads a start in %s', (_title, line) => {
    expect(parseEvent(line)?.startsAt).toBe('2027-05-20T17:00:00.000Z');
  });

  it('runs an all-day event from town midnight to town midnight on a daylight-saving day', () => {
    expect(
      parseEvent('DTSTART;VALUE=DATE:20271031', 'DTEND;VALUE=DATE:20271101'),
    ).toMatchObject({
      isAllDay: true,
      startsAt: '2027-10-30T22:00:00.000Z',
      endsAt: '2027-10-31T23:00:00.000Z',
    });
  });

  it('warns that an event without an end lasts one hour', () => {
    expect(
      parseContent(buildCalendar(buildVEvent('DURATION:PT0S'))),
    ).toMatchObject({
      entries: [{input: {endsAt: '2027-05-20T18:00:00.000Z'}}],
      warnings: [{code: 'end_missing'}],
    });
  });

  it('converts an HTML description to plain text', () => {
    const line =
      'DESCRIPTION:<p>Wine &amp\\; <b>art</b><br><a href="https://town.example/art">Tickets</a></p><script>x()</script>';

    expect(parseEvent(line)?.description).toBe(
      'Wine & art\nTickets (https://town.example/art)',
    );
  });

  it('keeps angle brackets in a plain description', () => {
    expect(
      parseEvent('DESCRIPTION:Ages <12 free\\nAsk <info@town.example>')
        ?.description,
    ).toBe('Ages <12 free\nAsk <info@town.example>');
  });

  it('reads a character that a line fold splits', () => {
    const bytes = Buffer.from(
      buildCalendar(buildVEvent('SUMMARY:M\xc3\r\n \xbchle')),
      'latin1',
    );

    expect(parseContent(bytes).entries[0]?.input.title).toBe('Mühle');
  });

  it("replaces the calendar's category with the given one", () => {
    expect(
      parseContent(buildCalendar(buildVEvent('CATEGORIES:Jazz')), 'Music')
        .entries[0]?.input.category,
    ).toBe('Music');
  });

  it('uses the revision with the highest SEQUENCE', () => {
    const {entries} = parseContent(
      buildCalendar(
        buildVEvent('SEQUENCE:2', 'SUMMARY:New'),
        buildVEvent('SEQUENCE:1', 'SUMMARY:Old'),
      ),
    );

    expect(entries).toMatchObject([{input: {title: 'New'}}]);
  });

  it('keeps different events that share a UID', () => {
    const {entries} = parseContent(
      buildCalendar(buildVEvent(), buildVEvent('DTSTART:20270601T100000Z')),
    );

    expect(entries).toHaveLength(2);
  });

  it.each([
    ['event_private', 'CLASS:PRIVATE'],
    ['event_not_upcoming', 'DTSTART:20200101T100000Z'],
    ['time_zone_unknown', 'DTSTART;TZID=Nowhere:20270520T190000'],
    ['end_before_start', 'DTEND:20270519T190000Z'],
    ['malformed_event', 'DTSTART:20280230T100000Z'],
    ['malformed_event', 'DTSTART:tomorrow'],
    ['malformed_event', 'a line without a colon'],
    ['name_missing', 'SUMMARY:'],
  ])('skips only the event with the reason %s for %s', (code, line) => {
    const calendar = buildCalendar(
      buildVEvent(line),
      buildVEvent('UID:market@town.example'),
    );

    expect(parseContent(calendar)).toMatchObject({
      entries: [{}],
      skippedRows: [{sourcePosition: 3, code}],
    });
  });

  it('rejects a truncated calendar', () => {
    expect(() =>
      parseContent(buildCalendar(buildVEvent()).replace('END:VCALENDAR', '')),
    ).toThrow('incomplete');
  });

  it('rejects a web page', () => {
    expect(() => parseContent('<!doctype html><title>Sign in</title>')).toThrow(
      'not in iCalendar format',
    );
  });
});
