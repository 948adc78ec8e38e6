import { createRecordingTransport } from '@dev/testing/driveTransport';
import * as fc from 'fast-check';

import { DriveController } from './driveController';

import { isStop } from '@/lib/driveMixing';

const PARAMETERS = { seed: 20_270_110, numRuns: 300 };
const MAX_LATENCY_MS = 600;
const SETTLE_DURATION_MS = 2_000;
const CONTROL_IDS = ['joystick', 'throttle', 'steering', 'forwardButton'] as const;

const axis = fc.oneof(fc.constantFrom(-1, 1), fc.double({ min: -2, max: 2, noNaN: true }));
const touch = {
  controlId: fc.constantFrom(...CONTROL_IDS),
  input: fc.record({ throttle: axis, steering: axis }),
};
const createStep = (name, fields = {}) => fc.record({ name: fc.constant(name), ...fields });
const moveStep = createStep('move', touch);
const waitStep = createStep('wait', { durationMs: fc.oneof(fc.nat(60), fc.nat(700)) });
const rarelyTrue = fc.constantFrom(false, false, false, true);

const sequence = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: createStep('press', touch) },
    { weight: 4, arbitrary: moveStep },
    { weight: 6, arbitrary: waitStep },
    createStep('release', touch),
    createStep('stop'),
    createStep('lock', { isLocked: rarelyTrue }),
    createStep('link', { isLost: rarelyTrue }),
    createStep('screenReader', { direction: fc.constantFrom('forward', 'back', 'left', 'right') }),
    createStep('maxSpeed', { maxSpeed: fc.constantFrom(50, 60, 75, 100) }),
    createStep('latency', { latencyMs: fc.oneof(fc.nat(60), fc.nat(MAX_LATENCY_MS)) }),
  ),
  { maxLength: 60, size: 'max' },
);

function createRig() {
  jest.clearAllTimers();
  const transport = createRecordingTransport();
  const controller = new DriveController(transport);
  controller.setMaxSpeed(100);
  const handlers = {
    press: ({ controlId, input }) => controller.pressControl(controlId, input),
    move: ({ controlId, input }) => controller.moveControl(controlId, input),
    release: ({ controlId }) => controller.releaseControl(controlId),
    stop: () => controller.stop(),
    lock: ({ isLocked }) => controller.setLocked(isLocked),
    link: ({ isLost }) => transport.setConnected(!isLost),
    screenReader: ({ direction }) => controller.driveStep(direction),
    maxSpeed: ({ maxSpeed }) => controller.setMaxSpeed(maxSpeed),
    latency: ({ latencyMs }) => (transport.latencyMs = latencyMs),
    wait: ({ durationMs }) => jest.advanceTimersByTimeAsync(durationMs),
  };
  async function runSteps(steps) {
    for (const step of steps) await handlers[step.name](step);
  }
  return { transport, runSteps };
}

function assertForAnySequence(assertTransport) {
  const property = fc.asyncProperty(sequence, async (steps) => {
    const { transport, runSteps } = createRig();
    await runSteps(steps);
    assertTransport(transport);
  });
  return fc.assert(property, PARAMETERS);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('writes motion frames at least 50 ms apart', () =>
  assertForAnySequence(({ frames }) => {
    const timesMs = frames.filter((frame) => !isStop(frame)).map((frame) => frame.writtenAtMs);
    const gapsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
    expect(gapsMs.filter((gapMs) => gapMs < 50)).toEqual([]);
  }));

it('writes only integer speeds in [-100, 100]', () =>
  assertForAnySequence(({ frames }) => {
    const speeds = frames.flatMap(({ left, right }) => [left, right]);
    expect(speeds.filter((speed) => !Number.isInteger(speed) || Math.abs(speed) > 100)).toEqual([]);
  }));

it('keeps at most one write in flight', () =>
  assertForAnySequence(({ maxInFlightCount }) => {
    expect(maxInFlightCount).toBeLessThanOrEqual(1);
  }));

// A cancelled gesture reaches the controller as a release, and a blur as `stop`.
it.each([
  [
    'a release or cancel',
    [...CONTROL_IDS, 'screenReader'].map((controlId) => ({ name: 'release', controlId })),
  ],
  ['a blur', [{ name: 'stop' }]],
  ['a lock', [{ name: 'lock', isLocked: true }]],
])('ends %s in a stop frame or a disconnect, with no motion after it', (_name, endingSteps) => {
  const laterSteps = fc.array(fc.oneof(moveStep, waitStep));
  const property = fc.asyncProperty(sequence, laterSteps, async (steps, strayMoves) => {
    const { transport, runSteps } = createRig();
    await runSteps(steps);
    await runSteps(endingSteps);
    const frameCountAtEnding = transport.frames.length;
    await runSteps([...strayMoves, { name: 'wait', durationMs: SETTLE_DURATION_MS }]);

    const laterFrames = transport.frames.slice(frameCountAtEnding);
    expect(laterFrames.filter((frame) => !isStop(frame))).toEqual([]);
    expect(transport.isRobotMoving).toBe(false);
  });
  return fc.assert(property, PARAMETERS);
});
