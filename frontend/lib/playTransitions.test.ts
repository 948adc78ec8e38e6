import { applySummary, createPlaySession } from './playTransitions';

const PROGRESS = { elapsedSec: 60, activeSec: 58, interactions: 4, distanceM: 5.8 };

function buildPlaySession(state) {
  return { ...createPlaySession({ id: 'id', playId: 1, plannedMin: 5 }, 0), ...PROGRESS, state };
}

it('keeps an interaction that followed the saved summary within the same second', () => {
  const summary = { ...PROGRESS, outcome: 'powerLost', interactions: 3 };

  expect(applySummary(buildPlaySession('running'), summary).interactions).toBe(4);
});

it('changes nothing for the outcome playing', () => {
  const playSession = buildPlaySession('dropped');

  expect(applySummary(playSession, { ...PROGRESS, outcome: 'playing' })).toBe(playSession);
});

it.each(['starting', 'dropped'])('deletes a %s play session on notFound', (state) => {
  expect(applySummary(buildPlaySession(state), 'notFound')).toBeNull();
});

it('deletes a dropped play session that the robot completed', () => {
  expect(
    applySummary(buildPlaySession('dropped'), { ...PROGRESS, outcome: 'completed' }),
  ).toBeNull();
});
