import {screen} from '@testing-library/react-native';
import {buildEvent} from '@townbell/domain/testing/builders';

import {renderScreen} from '../../testing/renderScreen';

const concert = buildEvent({title: 'Concert', category: 'Music'});
const juneMarket = buildEvent({
  title: 'June market',
  category: 'Markets',
  startsAt: '2027-06-05T06:00:00.000Z',
  endsAt: '2027-06-05T11:00:00.000Z',
});

function renderEvents(events, now?: string) {
  return renderScreen('Events', undefined, {
    content: {events},
    now: now ? new Date(now) : undefined,
  });
}

function getHeadings() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

it('lists an all-day event on 2027-03-28, when the clocks change, once', async () => {
  const event = buildEvent({
    title: 'Easter fair',
    isAllDay: true,
    startsAt: '2027-03-27T23:00:00.000Z',
    endsAt: '2027-03-28T22:00:00.000Z',
  });

  await renderEvents([event], '2027-03-20T12:00:00.000Z');

  expect(screen.getAllByText('Easter fair')).toHaveLength(1);
  expect(getHeadings()).toEqual(['Events', 'Sunday']);
  expect(screen.getByText('28 Mar')).toBeOnTheScreen();
});

it('lists an event of 12–16 January under today on the 14th', async () => {
  const event = buildEvent({
    title: 'Winter show',
    startsAt: '2027-01-12T09:00:00.000Z',
    endsAt: '2027-01-16T17:00:00.000Z',
  });

  await renderEvents([event], '2027-01-14T12:00:00.000Z');

  expect(getHeadings()).toEqual(['Events', 'Today']);
  expect(screen.getByRole('button', {name: /Winter show/})).toHaveTextContent(
    /Until 16 Jan/,
  );
});

it('shows times in the town’s time zone', async () => {
  await renderEvents([concert]);

  expect(screen.getByRole('button', {name: /Concert/})).toHaveTextContent(
    /20:00.*22:00/,
  );
});

it('marks a cancelled event', async () => {
  await renderEvents([{...concert, isCancelled: true}]);

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

it('removes an event when it ends', async () => {
  const {platform, services, runAndSettle} = await renderEvents([concert]);

  platform.clock.setNow(new Date(concert.endsAt));
  await runAndSettle(services.minuteClock.refresh);

  expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
});

it('shows the first month that has an event of the selected category', async () => {
  const {user} = await renderEvents([concert, juneMarket]);

  await user.press(screen.getByRole('radio', {name: 'Markets'}));

  expect(screen.getByText('June market')).toBeOnTheScreen();
  expect(screen.queryByText('Concert')).not.toBeOnTheScreen();
});

it('shows the month that is chosen in the picker', async () => {
  const {user} = await renderEvents([concert, juneMarket]);

  await user.press(
    screen.getByRole('button', {name: 'Choose a month: May 2027'}),
  );
  await user.press(screen.getByRole('radio', {name: /June 2027/}));

  expect(screen.getByText('June market')).toBeOnTheScreen();
  expect(screen.queryByText('Concert')).not.toBeOnTheScreen();
});

it('continues with the next month from the end of the list', async () => {
  const {user} = await renderEvents([concert, juneMarket]);

  await user.press(screen.getByRole('button', {name: 'Show June 2027'}));

  expect(screen.getByText('June market')).toBeOnTheScreen();
});
