import { getSignalStrength } from './pairing';

it.each([
  [-60, 'strong'],
  [-61, 'fair'],
  [-78, 'fair'],
  [-79, 'weak'],
  [null, 'weak'],
])('rates %s dBm as %s', (rssi, expected) => {
  expect(getSignalStrength(rssi)).toBe(expected);
});
