import { getMood } from './mood';

it.each([
  ['excited', 30, 600],
  ['happy', 29, 600],
  ['happy', 10, 600],
  ['calm', 9, 600],
  ['calm', 1, 0],
])('returns %s for %i interactions in %i s', (expectedMood, interactions, activeSec) => {
  expect(getMood({ interactions, activeSec })).toBe(expectedMood);
});
