import {buildEvent} from '@townbell/domain/testing/builders';

import {getAgendaItems, getEventCategories, groupEventsByMonth} from './agenda';

const TIME_ZONE = 'Europe/Berlin';
const TODAY = '2027-05-12';
const exhibition = buildEvent({
  startsAt: '2027-04-20T08:00:00.000Z',
  endsAt: '2027-06-10T16:00:00.000Z',
});

function getEventCounts(events) {
  return groupEventsByMonth(events, TODAY, TIME_ZONE).map(group => [
    group.month,
    group.events.length,
  ]);
}

it('lists a long event in the current month and in its last month', () => {
  expect(getEventCounts([exhibition])).toEqual([
    ['2027-05-01', 1],
    ['2027-06-01', 1],
  ]);
});

it('assigns an event to the month of its town date', () => {
  const event = buildEvent({
    startsAt: '2027-06-30T22:30:00.000Z',
    endsAt: '2027-06-30T23:30:00.000Z',
  });

  expect(getEventCounts([event])).toEqual([
    ['2027-05-01', 0],
    ['2027-07-01', 1],
  ]);
});

it('keeps a party past midnight in the month of its evening', () => {
  const event = buildEvent({
    startsAt: '2027-05-31T19:00:00.000Z',
    endsAt: '2027-06-01T01:00:00.000Z',
  });

  expect(getEventCounts([event])).toEqual([['2027-05-01', 1]]);
});

it('lists an ongoing event under the first day of a later month', () => {
  const items = getAgendaItems(
    {month: '2027-06-01', events: [exhibition]},
    TODAY,
    TIME_ZONE,
  );

  expect(items).toMatchObject([
    {date: '2027-06-01', event: null},
    {date: '2027-06-01', event: exhibition},
  ]);
});

it('orders the categories by their event count', () => {
  const events = ['Sport', 'Music', 'Music'].map(category =>
    buildEvent({category}),
  );

  expect(getEventCategories(events)).toEqual(['Music', 'Sport']);
});
