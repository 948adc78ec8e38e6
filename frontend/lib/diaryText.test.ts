import { getDiarySummary, getDiaryText } from './diaryText';
import { INTERRUPTION_REASONS } from './models';

const FACTS = { playId: 3, activeSec: 1080, interactions: 42, interruptionReason: null };

/** Returns the distinct texts that `facts` can get. */
function listTexts(facts) {
  const playIds = [1, 2, 3, 4, 5, 6];
  return [...new Set(playIds.map((playId) => getDiaryText({ ...FACTS, ...facts, playId })))];
}

it('writes the minutes and the interactions', () => {
  expect(getDiaryText(FACTS)).toBe('Today I played for 18 minutes and pounced 42 times.');
});

it('writes a one-line summary', () => {
  expect(getDiarySummary(FACTS)).toBe('I pounced 42 times. Good day.');
});

it('has three distinct templates for each mood', () => {
  const templates = [6, 42, 91]
    .flatMap((interactions) => listTexts({ interactions }))
    .map((text) => text.replace(/\d+/g, 'N'));

  expect(new Set(templates).size).toBe(9);
});

it.each([
  [{ interactions: 1 }, 'pounced once'],
  [{ activeSec: 60 }, 'for 1 minute and'],
  [{ activeSec: 59 }, 'for less than a minute and'],
  [{ interactions: 0 }, 'The robot played for 18 minutes'],
  [{ interactions: 0, activeSec: 0 }, 'The robot played for less than a minute'],
  [{ interactions: 0, interruptionReason: 'fault' }, 'I hadn’t pounced yet'],
])('words %j as "%s" in every template', (facts, expectedPhrase) => {
  for (const text of listTexts(facts)) expect(text).toContain(expectedPhrase);
});

it.each(INTERRUPTION_REASONS)('says "cut short" and keeps the numbers for %s', (reason) => {
  expect(getDiaryText({ ...FACTS, interruptionReason: reason })).toMatch(
    /cut short.*18 minutes and pounced 42 times/,
  );
});

it('gives the cause in the summary of an interrupted play', () => {
  expect(getDiarySummary({ ...FACTS, interruptionReason: 'batteryDepleted' })).toBe(
    'Cut short: the battery ran out.',
  );
});
