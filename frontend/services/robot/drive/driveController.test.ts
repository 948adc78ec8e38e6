import { createRecordingTransport } from '@dev/testing/driveTransport';

import { DriveController } from './driveController';

import { DIRECTION_INPUTS } from '@/lib/driveMixing';

const { forward, back, right } = DIRECTION_INPUTS;
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

let transport;
let controller: DriveController;

function getTimeline() {
  return transport.frames.map((frame) => `${frame.writtenAtMs}: ${frame.left}/${frame.right}`);
}

beforeEach(() => {
  jest.useFakeTimers();
  transport = createRecordingTransport();
  controller = new DriveController(transport);
  controller.setMaxSpeed(100);
});
afterEach(() => jest.useRealTimers());

it('writes on touch, and repeats every 50 ms', async () => {
  controller.pressControl('joystick', forward);
  await advanceTime(120);

  expect(getTimeline()).toEqual(['0: 100/100', '50: 100/100', '100: 100/100']);
});

it('writes only the latest of the moves within an interval', async () => {
  controller.pressControl('joystick', forward);
  controller.moveControl('joystick', right);
  controller.moveControl('joystick', back);
  await advanceTime(50);

  expect(getTimeline()).toEqual(['0: 100/100', '50: -100/-100']);
});

it('writes one stop on release, without waiting for the interval', async () => {
  controller.pressControl('joystick', forward);
  await advanceTime(10);
  controller.releaseControl('joystick');
  await advanceTime(1_000);

  expect(getTimeline()).toEqual(['0: 100/100', '10: 0/0']);
});

it('delays a touch that follows a motion frame within 50 ms', async () => {
  controller.pressControl('joystick', forward);
  await advanceTime(10);
  controller.releaseControl('joystick');
  controller.pressControl('joystick', back);
  await advanceTime(40);

  expect(getTimeline()).toEqual(['0: 100/100', '10: 0/0', '50: -100/-100']);
});

it('writes a stop directly after the write in flight', async () => {
  transport.latencyMs = 120;
  controller.pressControl('joystick', forward);
  await advanceTime(100);
  controller.moveControl('joystick', back);
  controller.releaseControl('joystick');
  await advanceTime(1_000);

  expect(getTimeline()).toEqual(['0: 100/100', '120: 0/0']);
});

it('writes one stop when a held control returns to the dead zone', async () => {
  controller.pressControl('joystick', forward);
  await advanceTime(10);
  controller.moveControl('joystick', { throttle: 0.05, steering: 0 });
  await advanceTime(1_000);

  expect(getTimeline()).toEqual(['0: 100/100', '10: 0/0']);
});

it('keeps driving when one of two controls is released', async () => {
  controller.pressControl('throttle', forward);
  controller.pressControl('steering', right);
  await advanceTime(60);
  controller.releaseControl('steering');
  await advanceTime(40);

  expect(getTimeline()).toEqual(['0: 100/100', '50: 100/25', '100: 100/100']);
});

it('writes a stop after 300 ms without a frame', async () => {
  transport.latencyMs = 300;
  controller.pressControl('joystick', forward);
  await advanceTime(300);

  expect(getTimeline()).toEqual(['0: 100/100', '300: 0/0']);
});

it('ignores a touch while locked', async () => {
  controller.setLocked(true);
  controller.pressControl('joystick', forward);
  await advanceTime(100);

  expect(getTimeline()).toEqual(['0: 0/0']);
});

it('ignores a thumb that stayed down through a lock', async () => {
  controller.pressControl('joystick', forward);
  controller.setLocked(true);
  controller.setLocked(false);
  controller.moveControl('joystick', back);
  await advanceTime(100);

  expect(getTimeline()).toEqual(['0: 100/100', '0: 0/0']);
});

it('ignores a thumb that stayed down through a failed write', async () => {
  controller.pressControl('joystick', forward);
  await advanceTime(10);
  transport.setConnected(false);
  await advanceTime(50);
  transport.setConnected(true);
  controller.moveControl('joystick', back);
  await advanceTime(100);

  expect(getTimeline()).toEqual(['0: 100/100']);
});

it('stops 500 ms after the latest screen-reader step', async () => {
  controller.driveStep('forward');
  await advanceTime(210);
  controller.driveStep('left');
  await advanceTime(1_000);

  expect(getTimeline().slice(-2)).toEqual(['700: -60/60', '710: 0/0']);
});
