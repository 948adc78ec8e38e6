import {
  decodeResponse,
  decodeString,
  decodeTelemetry,
  encodeCommand,
  encodeDriveFrame,
  UnknownProtocolError,
} from './codec';

/** Returns an idle frame at 50 % battery, with the bytes at the given offsets replaced. */
function buildTelemetry(bytesByOffset = {}) {
  return Uint8Array.from(Object.assign([1, 0, 50, ...Array(14).fill(0)], bytesByOffset));
}

describe('decodeTelemetry', () => {
  it('ignores trailing bytes', () => {
    expect(decodeTelemetry(buildTelemetry({ 17: 9 })).batteryPct).toBe(50);
  });

  it('decodes a playId with the high bit set', () => {
    expect(decodeTelemetry(buildTelemetry({ 1: 1, 6: 0xff })).playId).toBe(0xff000000);
  });

  it('checks the protocol version before the length', () => {
    expect(() => decodeTelemetry(Uint8Array.of(2))).toThrow(UnknownProtocolError);
  });

  it.each([
    ['an empty frame', new Uint8Array(), 'protocolVersion'],
    ['a short frame', buildTelemetry().subarray(0, 16), 'distanceCm'],
    ['an unknown state', buildTelemetry({ 1: 4 }), 'state'],
    ['a battery level of 101', buildTelemetry({ 2: 101 }), 'batteryPct'],
    ['playing with no playId', buildTelemetry({ 1: 1 }), 'playId'],
    ['a playId while idle', buildTelemetry({ 3: 1 }), 'playId'],
    ['more than an hour of play', buildTelemetry({ 7: 0x11, 8: 0x0e }), 'elapsedSec'],
    ['activeSec above elapsedSec', buildTelemetry({ 9: 1 }), 'activeSec'],
  ])('rejects %s', (_name, bytes, fieldName) => {
    expect(() => decodeTelemetry(bytes)).toThrow(new RegExp(`^${fieldName} `));
  });
});

describe('decodeResponse', () => {
  it.each([
    ['an unknown status', [1, 1, 6]],
    ['a summary with no payload', [3, 1, 0]],
    ['an unknown outcome', [3, 1, 0, 6, ...Array(10).fill(0)]],
  ])('rejects %s', (_name, bytes) => {
    expect(() => decodeResponse(Uint8Array.from(bytes))).toThrow(RangeError);
  });
});

describe('decodeString', () => {
  it('removes padding', () => {
    expect(decodeString(new TextEncoder().encode('1.4.2 \0\0'))).toBe('1.4.2');
  });

  it.each([[[]], [[0]], [[0x41, 0xff]]])('rejects the bytes %j', (bytes) => {
    expect(() => decodeString(Uint8Array.from(bytes))).toThrow(RangeError);
  });
});

it.each([101, -101, 0.5, NaN])('encodeDriveFrame rejects the speed %d', (speed) => {
  expect(() => encodeDriveFrame(speed, 0)).toThrow(RangeError);
});

it.each([299, 3601])('encodeCommand rejects a duration of %i s', (durationSec) => {
  const command = { name: 'startPlay', playId: 1, intensity: 'gentle', durationSec };

  expect(() => encodeCommand(command, 1)).toThrow(RangeError);
});
