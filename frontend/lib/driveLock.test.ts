import { getDriveLock } from './driveLock';

it.each([
  ['idle', 5, null],
  ['driving', 80, null],
  ['idle', 4, 'lowBattery'],
  ['playing', 80, 'playing'],
  ['error', 4, 'fault'],
] as const)('maps the state %s at %i %% battery to %s', (state, batteryPct, expectedLock) => {
  expect(getDriveLock({ status: 'connected' }, { state, batteryPct })).toBe(expectedLock);
});

it('treats a scan as out of range', () => {
  expect(getDriveLock({ status: 'scanning' }, null)).toBe('outOfRange');
});

it('returns the reason of a disconnection', () => {
  expect(getDriveLock({ status: 'disconnected', reason: 'bluetoothOff' }, null)).toBe(
    'bluetoothOff',
  );
});
