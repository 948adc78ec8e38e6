import { buildBackup } from '@dev/testing/backup';

import { checkBackupSize, parseBackup, serializeBackup } from './backupFile';

const text = serializeBackup(buildBackup());

it('parses a serialized backup', () => {
  expect(parseBackup(text)).toEqual(buildBackup());
});

it('ignores a byte order mark and a trailing line break', () => {
  expect(parseBackup(`\uFEFF${text}\r\n`)).toEqual(buildBackup());
});

it.each(['', 'Date,Pet\n2026-01-10,Mochi', '{"name":"Mochi"}', 'null'])(
  'rejects %j as not a backup',
  (otherText) => {
    expect(() => parseBackup(otherText)).toThrow('notBackup');
  },
);

it('rejects a later version before it checks the records', () => {
  expect(() => parseBackup('{"format":"pouncer-backup","version":2}')).toThrow('newerVersion');
});

it('rejects a truncated file as damaged', () => {
  expect(() => parseBackup(text.slice(0, -20))).toThrow('damaged');
});

it.each([
  ['an unknown species', { pet: { species: 'dragon' } }],
  ['an invalid photo', { pet: { photoBase64: '%%%' } }],
  ['a negative counter', { playSession: { activeSec: -1 } }],
  ['an impossible date', { playSession: { startDate: '2026-02-30' } }],
  ['a missing pet', { playSession: { petId: 'unknown' } }],
  ['a missing robot', { playSession: { robotId: 'unknown' } }],
  ['a missing play session', { entry: { playSessionId: 'unknown' } }],
])('rejects %s as damaged', (_description, overrides) => {
  expect(() => parseBackup(serializeBackup(buildBackup(overrides)))).toThrow('damaged');
});

it.each(['pets', 'robots', 'playSessions', 'diaryEntries'])(
  'rejects a duplicate id in %s',
  (key) => {
    const backup = buildBackup();
    backup[key].push(backup[key][0]);

    expect(() => parseBackup(serializeBackup(backup))).toThrow('damaged');
  },
);

it('accepts a size of exactly 50 MB', () => {
  expect(() => checkBackupSize(50_000_000)).not.toThrow();
});

it('rejects a size over 50 MB', () => {
  expect(() => checkBackupSize(50_000_001)).toThrow('tooLarge');
});
