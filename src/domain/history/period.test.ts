import {getTimeRange} from './period';

it.each([
  ['today', '2027-03-31', '2027-03-31'],
  ['yesterday', '2027-03-30', '2027-03-30'],
  ['last7Days', '2027-03-25', '2027-03-31'],
  ['thisMonth', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['thisYear', '2027-01-01', '2027-12-31'],
])('on 31 March, %s covers %s to %s', (preset, firstDay, lastDay) => {
  expect(getTimeRange(preset, new Date('2027-03-31T09:41'))).toEqual({
    start: `${firstDay}T00:00:00.000Z`,
    end: `${lastDay}T23:59:59.999Z`,
  });
});

it('extends a custom range to whole days', () => {
  const range = {firstDay: new Date('2027-01-02T15:00'), lastDay: new Date('2027-01-04T08:00')};

  expect(getTimeRange(range, new Date())).toEqual({
    start: '2027-01-02T00:00:00.000Z',
    end: '2027-01-04T23:59:59.999Z',
  });
});
