import { createTestHistory } from '@dev/testing/playHistory';
import { setTimeZone } from '@dev/testing/timeZone';

import { toLocalDate } from '@/lib/dates';

let pet, stats, addPlay;

beforeEach(async () => {
  ({ pet, stats, addPlay } = await createTestHistory());
});

async function getBars(range, today) {
  return (await stats.getStats(pet.id, range, today)).bars;
}

async function getMinutesByDate(range, today) {
  const bars = (await getBars(range, today)).filter((bar) => bar.minutes > 0);
  return Object.fromEntries(bars.map(({ date, minutes }) => [date, minutes]));
}

it.each([
  ['Pacific/Kiritimati', '2027-01-11'],
  ['Asia/Kathmandu', '2027-01-10'],
  ['Pacific/Pago_Pago', '2027-01-09'],
])('puts a play in %s on its local start date', async (timeZone, date) => {
  setTimeZone(timeZone);
  await addPlay('2027-01-10T10:30Z', { activeSec: 600 });

  expect(await getMinutesByDate('week', '2027-01-11')).toEqual({ [date]: 10 });
});

it('puts the whole of a play across midnight on its start date', async () => {
  setTimeZone('America/New_York');
  await addPlay('2027-01-09T23:50-05:00', { activeSec: 1800 });

  expect(await getMinutesByDate('week', '2027-01-10')).toEqual({ '2027-01-09': 30 });
});

it('keeps a play on its date after a time zone change', async () => {
  const startTime = '2027-01-09T20:00-08:00';
  setTimeZone('America/Los_Angeles');
  await addPlay(startTime, { activeSec: 600 });

  setTimeZone('Asia/Tokyo');

  expect(toLocalDate(new Date(startTime))).toBe('2027-01-10');
  expect(await getMinutesByDate('week', '2027-01-10')).toEqual({ '2027-01-09': 10 });
});

describe('daylight saving', () => {
  it('puts the first and last plays of a 23-hour day on that day', async () => {
    setTimeZone('America/New_York');
    await addPlay('2027-03-14T00:00-05:00', { activeSec: 60 });
    await addPlay('2027-03-14T23:59-04:00', { activeSec: 120 });
    await addPlay('2027-03-15T00:00-04:00', { activeSec: 240 });

    expect(await getMinutesByDate('week', '2027-03-16')).toEqual({
      '2027-03-14': 3,
      '2027-03-15': 4,
    });
  });

  it('puts the first and last plays of a 25-hour day on that day', async () => {
    setTimeZone('America/New_York');
    await addPlay('2026-11-01T00:00-04:00', { activeSec: 60 });
    await addPlay('2026-11-01T23:59-05:00', { activeSec: 120 });
    await addPlay('2026-11-02T00:00-05:00', { activeSec: 240 });

    expect(await getMinutesByDate('week', '2026-11-03')).toEqual({
      '2026-11-01': 3,
      '2026-11-02': 4,
    });
  });

  // In Santiago the clocks change at midnight, so 6 September 2026 has no 00:00.
  it.each([
    ['America/New_York', '2027-03-17', [11, 12, 13, 14, 15, 16, 17]],
    ['America/New_York', '2026-11-04', [29, 30, 31, 1, 2, 3, 4]],
    ['America/Santiago', '2026-09-09', [3, 4, 5, 6, 7, 8, 9]],
    ['America/Santiago', '2026-09-06', [31, 1, 2, 3, 4, 5, 6]],
    ['America/Santiago', '2027-04-07', [1, 2, 3, 4, 5, 6, 7]],
  ])('has one bar a day in %s up to %s', async (timeZone, today, daysOfMonth) => {
    setTimeZone(timeZone);
    const bars = await getBars('week', today);

    expect(bars.map(({ date }) => Number(date.slice(8)))).toEqual(daysOfMonth);
  });
});

describe('month and year boundaries', () => {
  it('divides the monthly bars at local midnight on New Year’s Eve', async () => {
    setTimeZone('Australia/Sydney');
    await addPlay('2026-12-31T23:59+11:00', { activeSec: 60 });
    await addPlay('2027-01-01T00:00+11:00', { activeSec: 120 });

    expect(await getMinutesByDate('year', '2027-01-10')).toEqual({
      '2026-12-01': 1,
      '2027-01-01': 2,
    });
  });

  it('starts 12 months on the first day of a month', async () => {
    await addPlay('2026-01-31T23:59', { activeSec: 60 });
    await addPlay('2026-02-01T00:00', { activeSec: 120 });

    expect(await getMinutesByDate('year', '2027-01-10')).toEqual({ '2026-02-01': 2 });
  });

  it('skips no month when today is the 31st', async () => {
    const bars = await getBars('year', '2027-03-31');

    expect(bars.map(({ date }) => Number(date.slice(5, 7)))).toEqual([
      4, 5, 6, 7, 8, 9, 10, 11, 12, 1, 2, 3,
    ]);
  });

  it('starts 30 days in the previous year', async () => {
    const bars = await getBars('month', '2027-01-10');

    expect([bars[0].date, bars.length]).toEqual(['2026-12-12', 30]);
  });
});

describe('29 February', () => {
  it('has its own daily bar', async () => {
    await addPlay('2028-02-29T08:00', { activeSec: 60 });

    expect(await getMinutesByDate('week', '2028-03-01')).toEqual({ '2028-02-29': 1 });
  });

  it('counts in February’s bar', async () => {
    await addPlay('2028-02-29T08:00', { activeSec: 60 });

    expect(await getMinutesByDate('year', '2028-03-01')).toEqual({ '2028-02-01': 1 });
  });

  it('is compared with the year up to 28 February', async () => {
    await addPlay('2027-02-28T08:00', { activeSec: 60 });
    await addPlay('2027-03-01T08:00', { activeSec: 120 });

    expect(await stats.getStats(pet.id, 'year', '2028-02-29')).toMatchObject({
      totalMin: 2,
      previousTotalMin: 1,
    });
  });
});
