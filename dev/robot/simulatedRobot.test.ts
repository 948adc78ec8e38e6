import { decodeResponse, encodeCommand, encodeDriveFrame } from '@/services/robot/protocol/codec';

import { createSimulatedRobot, SimulatedRobot } from './simulatedRobot';

import { setUpFakeTimers } from '@dev/testing/robotHarness';

const START = { name: 'startPlay', playId: 1, intensity: 'active', durationSec: 600 };

setUpFakeTimers();

function sendBytes(robot, bytes) {
  let response;
  const unsubscribe = robot.subscribeToNotifications((notification) => {
    if (notification.characteristic === 'response') response = decodeResponse(notification.bytes);
  });
  robot.receiveCommand(bytes);
  unsubscribe();
  return response;
}

const sendCommand = (robot, command) => sendBytes(robot, encodeCommand(command, 1));
const getSummary = (robot) => sendCommand(robot, { name: 'getSummary', playId: 1 }).summary;

function createPlayingRobot(conditions) {
  const robot = createSimulatedRobot(conditions);
  sendCommand(robot, START);
  return robot;
}

it('continues a play identically from a JSON snapshot', () => {
  const robot = createPlayingRobot();
  jest.advanceTimersByTime(100_500);
  const restoredRobot = new SimulatedRobot(JSON.parse(JSON.stringify(robot.getSnapshot())));

  jest.advanceTimersByTime(600_000);

  expect(getSummary(restoredRobot)).toEqual({ ...getSummary(robot), outcome: 'completed' });
});

it('multiplies time by the simulation speed', () => {
  const robot = createPlayingRobot({ simulationSpeed: 60 });

  jest.advanceTimersByTime(2010);

  expect(getSummary(robot).elapsedSec).toBe(120);
});

it('ends a play when the battery runs out', () => {
  const robot = createPlayingRobot();
  robot.update({ batteryPct: 1 });

  jest.advanceTimersByTime(600_000);

  expect(getSummary(robot).outcome).toBe('batteryDepleted');
});

it('does not restart a play for a repeated startPlay', () => {
  const robot = createPlayingRobot();
  jest.advanceTimersByTime(5000);

  expect(sendCommand(robot, START).status).toBe('ok');
  expect(getSummary(robot).elapsedSec).toBe(5);
});

it('answers busy to a second play', () => {
  expect(sendCommand(createPlayingRobot(), { ...START, playId: 2 }).status).toBe('busy');
});

it('answers invalid to a short payload', () => {
  expect(sendBytes(createSimulatedRobot(), Uint8Array.of(1, 1, 5)).status).toBe('invalid');
});

it('stops its motors 300 ms after the last drive frame', () => {
  const robot = createSimulatedRobot();
  robot.receiveDriveFrame(encodeDriveFrame(60, 60));
  jest.advanceTimersByTime(299);
  expect(robot.getMotorSpeeds()).toEqual({ left: 60, right: 60 });

  jest.advanceTimersByTime(1);
  expect(robot.getMotorSpeeds()).toEqual({ left: 0, right: 0 });
});

it.each([
  ['while playing', () => createPlayingRobot()],
  ['below 5 % battery', () => createSimulatedRobot({ batteryPct: 4 })],
])('ignores drive frames %s', (_name, createRobot) => {
  const robot = createRobot();

  robot.receiveDriveFrame(encodeDriveFrame(60, 60));

  expect(robot.getMotorSpeeds()).toEqual({ left: 0, right: 0 });
});
