import {
  getIntervals,
  getNextInterval,
  setExceptionStart,
  setIntervals,
} from './hoursEditing';

const MORNING = {opens: '08:00', closes: '12:00'};
const EVENING = {opens: '18:00', closes: '22:00'};

describe('setIntervals', () => {
  it('replaces the given days and keeps the others', () => {
    const hours = [
      {weekday: 1, ...MORNING},
      {weekday: 6, ...MORNING},
    ];

    expect(setIntervals(hours, [1, 2], [EVENING])).toEqual([
      {weekday: 1, ...EVENING},
      {weekday: 2, ...EVENING},
      {weekday: 6, ...MORNING},
    ]);
  });
});

describe('getNextInterval', () => {
  it('starts an hour after the last interval', () => {
    expect(getNextInterval([MORNING])).toEqual({
      opens: '13:00',
      closes: '16:00',
    });
  });

  it('stays within the day', () => {
    expect(getNextInterval([{opens: '00:00', closes: '24:00'}])).toEqual({
      opens: '23:00',
      closes: '24:00',
    });
  });
});

describe('setExceptionStart', () => {
  it('keeps the intervals of a one-day exception on another weekday', () => {
    const exception = {
      startDate: '2027-05-12',
      endDate: '2027-05-12',
      hours: [{weekday: 3, ...MORNING}],
    };

    const moved = setExceptionStart(exception, '2027-05-14');

    expect([moved.endDate, getIntervals(moved.hours, 5)]).toEqual([
      '2027-05-14',
      [MORNING],
    ]);
  });

  it('keeps the last day of a longer exception', () => {
    expect(
      setExceptionStart(
        {startDate: '2027-05-12', endDate: '2027-05-20', hours: []},
        '2027-05-14',
      ).endDate,
    ).toBe('2027-05-20');
  });

  it('moves a last day that the start has passed', () => {
    expect(
      setExceptionStart(
        {startDate: '2027-05-12', endDate: '2027-05-20', hours: []},
        '2027-06-01',
      ).endDate,
    ).toBe('2027-06-01');
  });
});
