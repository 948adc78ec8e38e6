import { createTestHistory } from '@dev/testing/playHistory';
import { OTHER_USER_ID } from '@dev/testing/testDatabase';

import { createStatsRepository } from './statsRepository';

import { addLocalDays } from '@/lib/dates';

const TODAY = '2027-01-10';

let database, pet, otherPet, stats, addPlay;

beforeEach(async () => {
  ({ database, pet, otherPet, stats, addPlay } = await createTestHistory());
});

describe('getStats', () => {
  const getWeek = () => stats.getStats(pet.id, 'week', TODAY);

  it('rounds a bar once, after summing its seconds', async () => {
    await addPlay('2027-01-10T08:00', { activeSec: 80 });
    await addPlay('2027-01-10T09:00', { activeSec: 80 });

    expect((await getWeek()).bars.at(-1)).toEqual({ date: TODAY, minutes: 3 });
  });

  it('rounds the total once, not bar by bar', async () => {
    await addPlay('2027-01-09T08:00', { activeSec: 80 });
    await addPlay('2027-01-10T08:00', { activeSec: 80 });

    expect(await getWeek()).toMatchObject({ totalMin: 3 });
  });

  it('sums the interactions and averages the active time', async () => {
    await addPlay('2027-01-09T08:00', { activeSec: 600, interactions: 10 });
    await addPlay('2027-01-10T08:00', { activeSec: 1200, interactions: 5 });

    expect(await getWeek()).toMatchObject({ interactions: 15, averageSec: 900 });
  });

  it('has no average with no play session', async () => {
    expect(await getWeek()).toMatchObject({ totalMin: 0, averageSec: null });
  });

  it('counts interrupted play sessions, and reports the provisional ones', async () => {
    await addPlay('2027-01-10T08:00', { activeSec: 60, interruptionReason: 'fault' });
    await addPlay('2027-01-10T09:00', { activeSec: 120, interruptionReason: 'linkLost' });

    expect(await getWeek()).toMatchObject({ totalMin: 3, provisionalCount: 1 });
  });

  it.each(['starting', 'running', 'dropped'])('omits a %s play session', async (state) => {
    await addPlay('2027-01-10T08:00', { state });

    expect(await getWeek()).toMatchObject({ totalMin: 0, playSessionCount: 0 });
  });

  it('omits another pet', async () => {
    await addPlay('2027-01-10T08:00', { petId: otherPet.id });

    expect(await getWeek()).toMatchObject({ totalMin: 0 });
  });

  it('returns nothing to another user', async () => {
    await addPlay('2027-01-10T08:00');
    const otherStats = createStatsRepository(database, OTHER_USER_ID);

    expect(await otherStats.getStats(pet.id, 'week', TODAY)).toMatchObject({ totalMin: 0 });
  });

  it('divides the two periods with no gap or overlap', async () => {
    await addPlay('2027-01-04T00:00', { activeSec: 60 });
    await addPlay('2027-01-03T23:59', { activeSec: 120 });
    await addPlay('2026-12-28T00:00', { activeSec: 240 });
    await addPlay('2026-12-27T23:59', { activeSec: 480 });

    expect(await getWeek()).toMatchObject({ totalMin: 1, previousTotalMin: 6 });
  });

  it('compares 12 months with the same dates a year earlier', async () => {
    await addPlay('2026-01-10T08:00', { activeSec: 60 });
    await addPlay('2026-01-11T08:00', { activeSec: 120 });

    expect(await stats.getStats(pet.id, 'year', TODAY)).toMatchObject({ previousTotalMin: 1 });
  });
});

describe('getDailyProgress', () => {
  const getProgress = (today = TODAY) => stats.getDailyProgress(pet, today);

  async function addGoalDays(...dates) {
    for (const date of dates) await addPlay(`${date}T08:00`, { activeSec: 1800 });
  }

  it('returns the minutes of today’s bar', async () => {
    await addPlay('2027-01-10T08:00', { activeSec: 80 });
    await addPlay('2027-01-10T09:00', { activeSec: 80, interruptionReason: 'linkLost' });
    await addPlay('2027-01-10T10:00', { state: 'running' });
    const { bars } = await stats.getStats(pet.id, 'week', TODAY);

    expect((await getProgress()).todayMin).toBe(bars.at(-1).minutes);
  });

  it('returns zeros with no history', async () => {
    expect(await getProgress()).toEqual({ todayMin: 0, streakDayCount: 0 });
  });

  it('includes today in the streak once it reaches the goal', async () => {
    await addGoalDays('2027-01-09', '2027-01-10');

    expect(await getProgress()).toMatchObject({ streakDayCount: 2 });
  });

  it('keeps the streak while today is below the goal', async () => {
    await addGoalDays('2027-01-08', '2027-01-09');

    expect(await getProgress()).toMatchObject({ streakDayCount: 2 });
  });

  it('ends the streak at a day with no play', async () => {
    await addGoalDays('2027-01-07', '2027-01-08', '2027-01-10');

    expect(await getProgress()).toMatchObject({ streakDayCount: 1 });
  });

  it.each([
    [1770, 1],
    [1769, 0],
  ])('compares %i s with the goal as rounded minutes', async (activeSec, streakDayCount) => {
    await addPlay('2027-01-09T08:00', { activeSec });

    expect(await getProgress()).toMatchObject({ streakDayCount });
  });

  it('sums the play sessions of a day', async () => {
    await addPlay('2027-01-09T08:00', { activeSec: 900 });
    await addPlay('2027-01-09T18:00', { activeSec: 900 });

    expect(await getProgress()).toMatchObject({ streakDayCount: 1 });
  });

  it.each([29, 30, 31, 65])(
    'counts a streak of %i days after a day below the goal',
    async (dayCount) => {
      const dates = Array.from({ length: 100 }, (_, index) => addLocalDays(TODAY, -1 - index));
      const [shortDate] = dates.splice(dayCount, 1);
      await addGoalDays(...dates);
      await addPlay(`${shortDate}T08:00`, { activeSec: 60 });

      expect(await getProgress()).toMatchObject({ streakDayCount: dayCount });
    },
  );

  it('continues across a year boundary', async () => {
    await addGoalDays('2026-12-30', '2026-12-31', '2027-01-01');

    expect(await getProgress('2027-01-02')).toMatchObject({ streakDayCount: 3 });
  });

  it('ends at a 29 February with no play', async () => {
    await addGoalDays('2028-02-28', '2028-03-01');

    expect(await getProgress('2028-03-01')).toMatchObject({ streakDayCount: 1 });
  });
});
