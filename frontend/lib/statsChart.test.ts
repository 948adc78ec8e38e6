import { formatPeriod, getValueAxis } from './statsChart';

it.each([
  [0, undefined, 10],
  [18, 30, 30],
  [41, 30, 60],
  [5, 120, 150],
  [1450, undefined, 1500],
])('fits a bar of %i and a goal of %s under an axis of %i', (minutes, goalMin, maxMin) => {
  expect(getValueAxis([{ date: '2027-01-10', minutes }], goalMin)).toMatchObject({ maxMin });
});

it.each([
  ['2027-01-04', '2027-01-10', '4 – 10 Jan 2027'],
  ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb 2027'],
  ['2026-02-01', '2027-01-10', '1 Feb 2026 – 10 Jan 2027'],
])('formats the period from %s to %s', (firstDate, lastDate, expected) => {
  expect(formatPeriod({ firstDate, lastDate })).toBe(expected);
});
