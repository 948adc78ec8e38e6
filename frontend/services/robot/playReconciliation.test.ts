import { setAppState } from '@dev/testing/appState';
import {
  advanceTime,
  createRobotHarness,
  HOUR_MS,
  MINUTE_MS,
  RECONNECT_CYCLE_MS,
  setUpFakeTimers,
  toCounterColumns,
} from '@dev/testing/robotHarness';
import { buildPet, USER_ID } from '@dev/testing/testDatabase';

import { encodeCommand } from './protocol/codec';

import { createPetRepository } from '@/services/database/petRepository';

const PROVISIONAL = { state: 'interrupted', interruption_reason: 'linkLost' };

let app, robot;

setUpFakeTimers();
beforeEach(async () => {
  app = await createRobotHarness();
  robot = app.robot;
  await app.startPlay({ plannedMin: 20 });
  await advanceTime(65_000);
});

async function relaunchInRangeAfter(durationMs) {
  app.kill();
  await advanceTime(durationMs);
  robot.update({ isInRange: true });
  await app.launch();
}

it('keeps running during the first 60 s of a lost link', async () => {
  await app.leaveRange(60_000);

  expect(app.play.status).toBe('running');
});

it('acceptance check 5: power off for 70 s gives an entry that was cut short', async () => {
  robot.update({ isPoweredOn: false });
  await advanceTime(70_000);

  expect(await app.listPlaySessions()).toMatchObject([{ ...PROVISIONAL, elapsed_sec: 65 }]);
  expect(await app.listEntries()).toMatchObject([{ text: expect.stringContaining('cut short') }]);
});

it('keeps the last telemetry over an older summary after a power loss', async () => {
  robot.update({ isPoweredOn: false });
  await advanceTime(70_000);

  robot.update({ isPoweredOn: true });
  await advanceTime(RECONNECT_CYCLE_MS);

  expect(robot.getSnapshot().summaries).toMatchObject([{ elapsedSec: 60 }]);
  expect(await app.listPlaySessions()).toMatchObject([
    { interruption_reason: 'powerLost', elapsed_sec: 65 },
  ]);
});

it.each([
  ['batteryDepleted', { batteryPct: 0 }, 'the battery ran out'],
  ['fault', { hasFault: true }, 'the robot had a problem'],
])('records the reason %s', async (reason, conditions, expectedText) => {
  robot.update(conditions);
  await advanceTime(0);

  expect(await app.listPlaySessions()).toMatchObject([{ interruption_reason: reason }]);
  expect(await app.listEntries()).toMatchObject([{ text: expect.stringContaining(expectedText) }]);
});

it('interrupts a play after Bluetooth has been off for 60 s', async () => {
  app.bluetooth.update({ state: 'poweredOff' });
  await advanceTime(61_000);

  expect(await app.listPlaySessions()).toMatchObject([PROVISIONAL]);
});

it('interrupts a play although the phone clock was set back', async () => {
  await app.leaveRange(3000);

  jest.setSystemTime(Date.now() - HOUR_MS);
  await advanceTime(61_000);

  expect(await app.listPlaySessions()).toMatchObject([PROVISIONAL]);
});

it('allows 5 s for reconnection after launch', async () => {
  robot.update({ isInRange: false });
  app.kill();
  await advanceTime(HOUR_MS);
  await app.launch();

  await advanceTime(4900);
  expect(await app.listEntries()).toEqual([]);

  await advanceTime(1100);
  expect(await app.listPlaySessions()).toMatchObject([PROVISIONAL]);
});

it('writes no provisional entry for time in the background', async () => {
  setAppState('background');
  await advanceTime(5 * MINUTE_MS);

  setAppState('active');
  await advanceTime(10_000);

  expect(app.play.status).toBe('running');
  expect(await app.listEntries()).toEqual([]);
});

it('keeps a stop pending through a provisional interruption', async () => {
  await app.leaveRange(3000);
  await app.services.stopPlay();
  await advanceTime(70_000);

  await app.returnToRange();

  expect(robot.getSnapshot().summaries).toMatchObject([{ outcome: 'stopped' }]);
});

describe('after a provisional interruption', () => {
  beforeEach(() => app.leaveRange(70_000));

  it('publishes the provisional entry id', async () => {
    const [entry] = await app.listEntries();

    expect(app.services.playStore.getState().endedEntryId).toBe(entry.id);
  });

  it('publishes a stop of the provisional play session as pending', async () => {
    await app.services.stopPlay();

    expect(app.services.playStore.getState().isStopPending).toBe(true);
  });

  it('sends a pending stop of the provisional play session on reconnection', async () => {
    await app.services.stopPlay();

    await app.returnToRange();

    expect(robot.getSnapshot().summaries).toMatchObject([{ outcome: 'stopped' }]);
    expect(app.services.playStore.getState().provisionalPlaySession).toBeNull();
  });

  it('has one entry with the final numbers and the note after 3 hours', async () => {
    await app.runSql("UPDATE diary_entries SET owner_note = 'Left for work'");
    const [{ id }] = await app.listEntries();

    await relaunchInRangeAfter(3 * HOUR_MS);

    const [summary] = robot.getSnapshot().summaries;
    expect(await app.listPlaySessions()).toMatchObject([
      { state: 'ended', interruption_reason: null, ...toCounterColumns(summary) },
    ]);
    expect(await app.listEntries()).toMatchObject([
      { id, owner_note: 'Left for work', text: expect.stringContaining('20 minutes') },
    ]);
  });

  it('sets endedAt from the elapsed time, not the time of reconnection', async () => {
    await relaunchInRangeAfter(3 * HOUR_MS);

    const [row] = await app.listPlaySessions();
    expect(row.ended_at).toBe(row.started_at + 20 * MINUTE_MS);
  });

  it('resumes the play on return at minute 10', async () => {
    await relaunchInRangeAfter(10 * MINUTE_MS - 135_000);

    expect(app.services.playStore.getState()).toMatchObject({
      play: { status: 'running', playSession: { elapsedSec: 600 } },
      endedEntryId: null,
    });
  });

  it('keeps the last telemetry when the robot has discarded the summary', async () => {
    app.kill();
    await advanceTime(HOUR_MS);
    for (let playId = 1; playId <= 64; playId += 1) {
      const start = { name: 'startPlay', playId, intensity: 'gentle', durationSec: 300 };
      robot.receiveCommand(encodeCommand(start, 0));
      robot.receiveCommand(encodeCommand({ name: 'stopPlay', playId }, 0));
    }

    await relaunchInRangeAfter(0);

    expect(await app.listPlaySessions()).toMatchObject([
      { interruption_reason: 'notFound', elapsed_sec: 65 },
    ]);
  });

  it('retries getSummary after a lost response', async () => {
    robot.update({ isDroppingResponses: true });
    await relaunchInRangeAfter(HOUR_MS);

    robot.update({ isDroppingResponses: false });
    await advanceTime(6000);

    expect(await app.listPlaySessions()).toMatchObject([{ state: 'ended' }]);
  });

  it('does not restore a deleted entry from the summary', async () => {
    await app.runSql('DELETE FROM diary_entries');

    await relaunchInRangeAfter(HOUR_MS);

    expect(await app.listPlaySessions()).toMatchObject([{ state: 'ended' }]);
    expect(await app.listEntries()).toEqual([]);
  });

  it('does not restore a deleted entry when the play resumes and ends', async () => {
    await app.runSql('DELETE FROM diary_entries');
    await app.returnToRange();

    await relaunchInRangeAfter(HOUR_MS);

    expect(await app.listPlaySessions()).toMatchObject([{ state: 'ended' }]);
    expect(await app.listEntries()).toEqual([]);
  });

  it('keeps the pet to which the play session was moved', async () => {
    const otherPet = buildPet({ name: 'Biscuit' });
    await createPetRepository(app.database, USER_ID).savePet(otherPet);
    await app.runSql('UPDATE play_sessions SET pet_id = ?', [otherPet.id]);

    await app.returnToRange();
    await relaunchInRangeAfter(HOUR_MS);

    expect(await app.listPlaySessions()).toMatchObject([{ state: 'ended', pet_id: otherPet.id }]);
  });

  it('reconciles a provisional play session that is restored while connected', async () => {
    const [row] = await app.listPlaySessions();
    await app.runSql('DELETE FROM play_sessions');
    await relaunchInRangeAfter(HOUR_MS);

    const placeholders = Object.keys(row).map(() => '?');
    await app.runSql(`INSERT INTO play_sessions VALUES (${placeholders})`, Object.values(row));
    await advanceTime(500);

    expect(await app.listPlaySessions()).toMatchObject([{ state: 'ended', elapsed_sec: 1200 }]);
  });
});
