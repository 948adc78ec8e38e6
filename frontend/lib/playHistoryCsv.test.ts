import { buildBackup } from '@dev/testing/backup';
import Papa from 'papaparse';

import { formatPlayHistoryCsv } from './playHistoryCsv';

const getFirstRow = (history) =>
  Papa.parse(formatPlayHistoryCsv(history), { header: true }).data[0];

it('writes a play session with its entry', () => {
  expect(getFirstRow(buildBackup())).toEqual({
    Date: '2026-01-10',
    'Start time': '08:45',
    Pet: 'もち',
    Robot: 'Zippy',
    Intensity: 'normal',
    'Planned (min)': '20',
    'Active (s)': '1080',
    Pounces: '42',
    'Distance (m)': '112',
    Outcome: 'finished',
    Mood: 'happy',
    Diary: 'Today I played for 18 minutes and pounced 42 times.',
    Note: 'Asleep on the robot',
  });
});

it('starts with a byte order mark', () => {
  expect(formatPlayHistoryCsv(buildBackup())[0]).toBe('\uFEFF');
});

it('keeps quotes, commas and line breaks in a note', () => {
  const ownerNote = 'She said "mew",\nthen left';

  expect(getFirstRow(buildBackup({ entry: { ownerNote } })).Note).toBe(ownerNote);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=1\n+1'])(
  'escapes the formula %j',
  (ownerNote) => {
    expect(getFirstRow(buildBackup({ entry: { ownerNote } })).Note).toBe(`'${ownerNote}`);
  },
);

it('escapes a pet name that starts with =', () => {
  expect(getFirstRow(buildBackup({ pet: { name: '=^.^=' } })).Pet).toBe("'=^.^=");
});

it('writes a play session whose entry is deleted', () => {
  expect(getFirstRow({ ...buildBackup(), diaryEntries: [] })).toMatchObject({
    Pounces: '42',
    Diary: '',
  });
});

it('omits the mood of a provisional entry', () => {
  expect(getFirstRow(buildBackup({ playSession: { interruptionReason: 'linkLost' } })).Mood).toBe(
    '',
  );
});
