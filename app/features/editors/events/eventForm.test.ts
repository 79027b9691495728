import {convertPeriod, createAllDayPeriod, movePeriod} from './eventForm';

const TIME_ZONE = 'Europe/Berlin';

it('ends an all-day period at the midnight after its last day, across a clock change', () => {
  expect(createAllDayPeriod('2027-03-27', '2027-03-28', TIME_ZONE)).toEqual({
    startsAt: '2027-03-26T23:00:00.000Z',
    endsAt: '2027-03-28T22:00:00.000Z',
  });
});

it('converts an all-day period to times on the same date', () => {
  const period = createAllDayPeriod('2027-05-15', '2027-05-15', TIME_ZONE);

  expect(convertPeriod(period, false, TIME_ZONE)).toEqual({
    startsAt: '2027-05-15T16:00:00.000Z',
    endsAt: '2027-05-15T18:00:00.000Z',
  });
});

it('keeps the duration when the start moves', () => {
  const period = {
    startsAt: '2027-05-15T16:00:00.000Z',
    endsAt: '2027-05-15T18:30:00.000Z',
  };

  expect(movePeriod(period, '2027-06-01T08:00:00.000Z').endsAt).toBe(
    '2027-06-01T10:30:00.000Z',
  );
});

it('keeps an end that was before the start when the start moves', () => {
  const period = {
    startsAt: '2027-05-15T16:00:00.000Z',
    endsAt: '2027-05-15T10:00:00.000Z',
  };

  expect(movePeriod(period, '2027-05-15T08:00:00.000Z').endsAt).toBe(
    period.endsAt,
  );
});
