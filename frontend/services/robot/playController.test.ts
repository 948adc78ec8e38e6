import { setAppState } from '@dev/testing/appState';
import {
  advanceTime,
  createRobotHarness,
  HOUR_MS,
  MINUTE_MS,
  setUpFakeTimers,
  toCounterColumns,
} from '@dev/testing/robotHarness';

let app, robot;

setUpFakeTimers();
beforeEach(async () => {
  app = await createRobotHarness();
  robot = app.robot;
});

describe('startPlay', () => {
  it('starts the requested play on the robot', async () => {
    expect(await app.startPlay({ intensity: 'active', plannedMin: 35 })).toBe('started');

    expect(robot.getSnapshot().play).toMatchObject({ intensity: 'active', durationSec: 2100 });
    expect(app.play.status).toBe('running');
  });

  it('accepts telemetry in place of a lost acknowledgement', async () => {
    robot.update({ isDroppingResponses: true });

    expect(await app.startPlay()).toBe('started');
  });

  it('starts one play for a double tap', async () => {
    const request = { petId: app.pet.id, intensity: 'normal', plannedMin: 5 };

    const results = await Promise.all([1, 2].map(() => app.services.startPlay(request)));

    expect(results).toEqual(['started', 'busy']);
    expect(await app.listPlaySessions()).toHaveLength(1);
  });

  it.each([
    ['lowBattery', { batteryPct: 14 }],
    ['fault', { hasFault: true }],
    ['notConnected', { isInRange: false }],
  ])('returns %s and keeps no row', async (expectedResult, conditions) => {
    robot.update(conditions);
    await advanceTime(2000);

    expect(await app.startPlay()).toBe(expectedResult);
    expect(await app.listPlaySessions()).toEqual([]);
  });

  it('starts at exactly 15 % battery', async () => {
    robot.update({ batteryPct: 15 });

    expect(await app.startPlay()).toBe('started');
  });

  it('returns noResponse after 5 s and drops the play session', async () => {
    robot.update({ isSilent: true });
    const requestedAt = Date.now();

    expect(await app.startPlay()).toBe('noResponse');

    expect(Date.now() - requestedAt).toBe(5000);
    expect(await app.listPlaySessions()).toMatchObject([{ state: 'dropped' }]);
  });

  it('stops a dropped play that the robot started, and shows it nowhere', async () => {
    robot.update({ isSilent: true });
    await app.startPlay();
    const listener = jest.fn();
    app.services.playStore.subscribe(listener);

    robot.update({ isSilent: false });
    await advanceTime(1000);

    expect(robot.getSnapshot().play).toBeNull();
    expect(await app.listPlaySessions()).toEqual([]);
    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps a play whose acknowledgement was lost to a suspension', async () => {
    robot.update({ isSilent: true });
    const start = app.services.startPlay({ petId: app.pet.id, intensity: 'normal', plannedMin: 5 });
    await advanceTime(100);
    setAppState('background');
    await advanceTime(HOUR_MS);

    robot.update({ isSilent: false });
    setAppState('active');

    expect(await start).toBe('started');
    expect(await app.listPlaySessions()).toMatchObject([{ state: 'ended', elapsed_sec: 300 }]);
  });

  it('rejects for a deleted pet, and can start again', async () => {
    const start = app.services.startPlay({ petId: 'deleted', intensity: 'normal', plannedMin: 5 });
    await expect(start).rejects.toThrow('FOREIGN KEY');

    expect(await app.startPlay()).toBe('started');
  });
});

describe('a running play', () => {
  beforeEach(async () => {
    await app.startPlay({ plannedMin: 5 });
    await advanceTime(MINUTE_MS);
  });

  it('publishes the live counters', () => {
    const { elapsedSec, activeSec, interactions } = robot.getSnapshot().play;

    expect(app.play.playSession).toMatchObject({ elapsedSec, activeSec, interactions });
  });

  it('persists telemetry without invalidating a query', async () => {
    app.commits.length = 0;

    await advanceTime(10_000);

    expect(await app.listPlaySessions()).toMatchObject([{ elapsed_sec: 70 }]);
    expect(app.commits.flat()).toEqual([]);
  });

  it('is in the store at launch, before the robot connects', async () => {
    robot.update({ isInRange: false });

    await app.createServices();

    expect(app.play).toMatchObject({ status: 'running', playSession: { elapsedSec: 60 } });
  });

  it('ends with the summary when the timer finishes', async () => {
    await advanceTime(4 * MINUTE_MS);

    const [summary] = robot.getSnapshot().summaries;
    expect(await app.listPlaySessions()).toMatchObject([
      { state: 'ended', ...toCounterColumns(summary) },
    ]);
  });

  it('publishes the entry id in the update that ends the play', async () => {
    const listener = jest.fn();
    app.services.playStore.subscribe((state) => state.play.status !== 'running' && listener(state));

    await app.services.stopPlay();
    await advanceTime(1000);

    const [entry] = await app.listEntries();
    expect(listener.mock.calls).toMatchObject([
      [{ play: { status: 'idle' }, endedEntryId: entry.id }],
    ]);
  });

  it.each([
    ['a short frame', [1, 1, 50]],
    ['a battery level above 100', [1, 0, 101, ...Array(14).fill(0)]],
  ])('logs and ignores %s', async (_name, bytes) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const expectedState = app.services.robotStore.getState();

    robot.sendNotification('telemetry', Uint8Array.from(bytes));
    await advanceTime(0);

    expect(app.services.robotStore.getState()).toBe(expectedState);
    expect(warn).toHaveBeenCalledTimes(1);
    warn.mockRestore();
  });

  it('is stopped and recorded before unpairing', async () => {
    await app.services.unpairRobot();

    expect(robot.getSnapshot().play).toBeNull();
    expect(await app.listPlaySessions()).toMatchObject([{ state: 'ended', elapsed_sec: 60 }]);
  });

  it('is interrupted by unpairing after 5 s with no link', async () => {
    await app.leaveRange(3000);

    await Promise.all([app.services.unpairRobot(), advanceTime(5000)]);

    expect(app.play.status).toBe('idle');
    expect(await app.listEntries()).toHaveLength(1);
  });

  it('continues when stopPlayAndReconcile names another pet', async () => {
    await app.services.stopPlayAndReconcile('other-pet');
    await advanceTime(1000);

    expect(app.play.status).toBe('running');
  });

  it('becomes an unknown play when its pet is deleted', async () => {
    await app.runSql('DELETE FROM pets');
    await advanceTime(500);

    expect(app.play.status).toBe('unknownPlay');
  });

  it('leaves the store when its pet is deleted with no link', async () => {
    await app.leaveRange(3000);

    await app.runSql('DELETE FROM pets');
    await advanceTime(1000);

    expect(app.services.playStore.getState()).toMatchObject({
      play: { status: 'idle' },
      endedEntryId: null,
    });
  });
});
