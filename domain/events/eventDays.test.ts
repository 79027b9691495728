import {describe, expect, it} from 'vitest';

import {buildEvent} from '../testing/builders';
import {getEventDates, groupEventsByDay} from './eventDays';

const TIME_ZONE = 'Europe/Berlin';
const transitionDayEvent = buildEvent({
  isAllDay: true,
  startsAt: '2027-03-28T00:00+01:00',
  endsAt: '2027-03-29T00:00+02:00',
});

describe('getEventDates', () => {
  it('gives an all-day event on a 23-hour day one date', () => {
    expect(getEventDates(transitionDayEvent, TIME_ZONE)).toEqual({
      firstDate: '2027-03-28',
      lastDate: '2027-03-28',
    });
  });

  it('gives an event that ends at 02:00 the date of its evening', () => {
    const event = buildEvent({
      startsAt: '2027-05-12T21:00+02:00',
      endsAt: '2027-05-13T02:00+02:00',
    });

    expect(getEventDates(event, TIME_ZONE).lastDate).toBe('2027-05-12');
  });

  it('gives an event of several days its last date', () => {
    const event = buildEvent({
      startsAt: '2027-01-12T10:00+01:00',
      endsAt: '2027-01-16T05:00+01:00',
    });

    expect(getEventDates(event, TIME_ZONE).lastDate).toBe('2027-01-16');
  });
});

describe('groupEventsByDay', () => {
  it('lists an all-day event on 2027-03-28 once', () => {
    expect(
      groupEventsByDay([transitionDayEvent], '2027-03-01', TIME_ZONE),
    ).toEqual([{date: '2027-03-28', events: [transitionDayEvent]}]);
  });

  it('lists an event of 12–16 January under the 14th on that day', () => {
    const event = buildEvent({
      startsAt: '2027-01-12T10:00+01:00',
      endsAt: '2027-01-16T18:00+01:00',
    });

    expect(groupEventsByDay([event], '2027-01-14', TIME_ZONE)).toEqual([
      {date: '2027-01-14', events: [event]},
    ]);
  });

  it("groups by the town's date, not the UTC date", () => {
    const events = ['2027-05-12T22:30Z', '2027-05-13T10:00Z'].map(startsAt =>
      buildEvent({startsAt}),
    );

    expect(groupEventsByDay(events, '2027-05-12', TIME_ZONE)).toEqual([
      {date: '2027-05-13', events},
    ]);
  });
});
