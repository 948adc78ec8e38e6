import { formatCountdown, getRemainingSec } from './countdown';

const PLAY_SESSION = { plannedMin: 5, elapsedSec: 100, lastTelemetryAt: 1_000_000 };

it('subtracts the whole seconds since the last telemetry', () => {
  expect(getRemainingSec(PLAY_SESSION, 1_030_900)).toBe(170);
});

it('is not extended by a clock that was set back', () => {
  expect(getRemainingSec(PLAY_SESSION, 0)).toBe(200);
});

it('stops at 0', () => {
  expect(getRemainingSec(PLAY_SESSION, 9_000_000)).toBe(0);
});

it.each([
  [3600, '60:00'],
  [245, '4:05'],
  [0, '0:00'],
])('formats %i s as %s', (remainingSec, expected) => {
  expect(formatCountdown(remainingSec)).toBe(expected);
});
