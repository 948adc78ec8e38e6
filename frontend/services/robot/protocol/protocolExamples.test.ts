import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { encodeTelemetry, handleCommand } from '@dev/robot/firmware';
import { createSnapshot } from '@dev/robot/robotModel';

import { decodeResponse, decodeTelemetry, encodeCommand, encodeDriveFrame } from './codec';
import { CHARACTERISTICS, ROBOT_SERVICE_UUID } from './gatt';

const DOCUMENT = readFileSync(join(__dirname, '../../../../docs/robot-protocol.md'), 'utf8');

const playId = 0x12345678;
const PROGRESS = { elapsedSec: 754, activeSec: 752, interactions: 300, distanceM: 75.2 };
const PLAY = { playId, outcome: 'playing', ...PROGRESS, distanceCm: 7520 };

const IDLE_ROBOT = createSnapshot('PNC1-0001', 1);
const PLAYING_ROBOT = { ...IDLE_ROBOT, batteryPct: 76, play: PLAY };
const STOPPED_ROBOT = { ...IDLE_ROBOT, summaries: [{ ...PLAY, outcome: 'stopped' }] };

function readExample(name) {
  const [, hex] = DOCUMENT.match(new RegExp(`^\\| ${name} +\\| \`([0-9a-f ]+)\``, 'm'));
  return Uint8Array.from(hex.split(' '), (byte) => parseInt(byte, 16));
}

it('documents the UUIDs of the robot service', () => {
  const { command, response, telemetry, drive } = CHARACTERISTICS;

  for (const uuid of [
    ROBOT_SERVICE_UUID,
    command.uuid,
    response.uuid,
    telemetry.uuid,
    drive.uuid,
  ]) {
    expect(DOCUMENT).toContain(uuid);
  }
});

describe('the app', () => {
  it.each([
    [{ name: 'startPlay', playId, intensity: 'normal', durationSec: 1200 }, 7],
    [{ name: 'stopPlay', playId }, 8],
    [{ name: 'getSummary', playId }, 9],
  ])('encodes %j', (command, requestId) => {
    expect(encodeCommand(command, requestId)).toEqual(readExample(command.name));
  });

  it('encodes the drive frame', () => {
    expect(encodeDriveFrame(60, -60)).toEqual(readExample('drive'));
  });

  it.each([
    ['idle telemetry', { state: 'idle', batteryPct: 82, playId: 0 }],
    ['playing telemetry', { state: 'playing', batteryPct: 76, playId, ...PROGRESS }],
  ])('decodes %s', (name, expected) => {
    expect(decodeTelemetry(readExample(name))).toMatchObject(expected);
  });

  it.each([
    ['startPlay accepted', { requestId: 7, status: 'ok', summary: null }],
    ['startPlay refused', { requestId: 7, status: 'lowBattery' }],
    ['stopPlay accepted', { requestId: 8, status: 'ok' }],
    ['summary', { requestId: 9, summary: { outcome: 'stopped', ...PROGRESS } }],
    ['summary not found', { requestId: 9, status: 'notFound', summary: null }],
  ])('decodes %s', (name, expected) => {
    expect(decodeResponse(readExample(name))).toMatchObject(expected);
  });
});

describe('the simulated robot', () => {
  it.each([
    ['idle', IDLE_ROBOT],
    ['playing', PLAYING_ROBOT],
  ])('encodes %s telemetry', (state, snapshot) => {
    expect(encodeTelemetry(snapshot, state)).toEqual(readExample(`${state} telemetry`));
  });

  it.each([
    ['startPlay', 'startPlay accepted', IDLE_ROBOT],
    ['startPlay', 'startPlay refused', { ...IDLE_ROBOT, batteryPct: 14 }],
    ['stopPlay', 'stopPlay accepted', PLAYING_ROBOT],
    ['getSummary', 'summary', STOPPED_ROBOT],
    ['getSummary', 'summary not found', IDLE_ROBOT],
  ])('answers %s with %s', (commandName, responseName, snapshot) => {
    const { response } = handleCommand(snapshot, readExample(commandName));

    expect(response).toEqual(readExample(responseName));
  });
});
