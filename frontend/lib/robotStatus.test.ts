import { getPlayBlocker, getRobotProblem, getRobotStatus } from './robotStatus';

const buildConnected = (telemetry = {}) => ({
  connection: { status: 'connected' },
  telemetry: { state: 'idle', batteryPct: 50, ...telemetry },
});
const buildDisconnected = (reason) => ({
  connection: { status: 'disconnected', reason },
  telemetry: null,
});

describe('getRobotStatus', () => {
  it.each([
    [14, 'lowBattery'],
    [15, 'connected'],
  ])('at %i percent returns %s', (batteryPct, expected) => {
    expect(getRobotStatus(buildConnected({ batteryPct }))).toBe(expected);
  });
});

describe('getRobotProblem', () => {
  it('returns null for a robot that is out of range', () => {
    expect(getRobotProblem(buildDisconnected('outOfRange'))).toBeNull();
  });

  it('returns a disconnect reason that the user can remedy', () => {
    expect(getRobotProblem(buildDisconnected('bluetoothOff'))).toBe('bluetoothOff');
  });
});

describe('getPlayBlocker', () => {
  it.each([
    [14, 'lowBattery'],
    [15, null],
  ])('at %i percent returns %s', (batteryPct, expected) => {
    expect(getPlayBlocker(buildConnected({ batteryPct }), 'idle')).toBe(expected);
  });

  it('returns busy before lowBattery, so that the other play can be stopped', () => {
    expect(getPlayBlocker(buildConnected({ batteryPct: 10 }), 'unknownPlay')).toBe('busy');
  });

  it('returns connecting during the first connection attempt', () => {
    const conditions = { connection: { status: 'scanning' }, telemetry: null };

    expect(getPlayBlocker(conditions, 'idle')).toBe('connecting');
  });
});
