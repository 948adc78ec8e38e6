import { createSimulatedRobot } from '@dev/robot/simulatedRobot';
import { resetAppState, setAppState } from '@dev/testing/appState';
import {
  advanceTime,
  createRobotHarness,
  HOUR_MS,
  RECONNECT_CYCLE_MS,
  setUpFakeTimers,
  toCounterColumns,
} from '@dev/testing/robotHarness';
import { createTestDatabase, USER_ID } from '@dev/testing/testDatabase';
import * as fc from 'fast-check';

import { deleteUser, insertUser } from '@/services/database/userRepository';

const RUN_COUNT = Number(process.env.MODEL_TEST_RUNS ?? 100);
const SEED = Number(process.env.MODEL_TEST_SEED ?? 1);
const TIMEOUT_MS = RUN_COUNT * 3000;

const NORMAL_CONDITIONS = {
  isInRange: true,
  isPoweredOn: true,
  isSilent: false,
  isDroppingResponses: false,
  isDroppingCommands: false,
  hasFault: false,
  batteryPct: 80,
};

const linkFailureArbitrary = fc.constantFrom({ isInRange: false }, { isSilent: true });
const robotFailureArbitrary = fc.constantFrom(
  { isPoweredOn: false },
  { isDroppingResponses: true },
  { isDroppingCommands: true },
  { hasFault: true },
  { batteryPct: 0 },
);

const createAction = (type, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

const stepArbitrary = fc.record({
  // These apply just before the action, so the app has not detected a failure yet.
  conditions: fc.oneof(
    linkFailureArbitrary,
    robotFailureArbitrary,
    fc.constant(NORMAL_CONDITIONS),
    fc.constant({}),
  ),
  action: fc.oneof(
    createAction('start', 5),
    createAction('stop', 3),
    createAction('wait', 2),
    createAction('restart', 2, { closedMs: fc.constantFrom(0, 90_000, 3 * HOUR_MS) }),
    createAction('suspend', 1, { suspendedMs: fc.constantFrom(100, 90_000) }),
  ),
  // With no wait, the next action lands at an arbitrary await inside this one.
  microtaskCount: fc.nat(120),
  waitMs: fc.constantFrom(null, null, 0, 700, 3000, 12_000, 65_000),
});

/** Runs actions on the app, and records what the user was told. */
class PlayModel {
  /** By `plannedMin`, which is unique within a sequence and so identifies a play on both sides. */
  plays = new Map();
  notedEntryIds = new Set();

  constructor(app) {
    this.app = app;
    this.observeProgress();
  }

  observeProgress() {
    const record = ({ play }) => {
      if (play.status !== 'running') return;
      this.plays.get(play.playSession.plannedMin).shownElapsedSec = play.playSession.elapsedSec;
    };
    record(this.app.services.playStore.getState());
    this.app.services.playStore.subscribe(record);
  }

  start() {
    const { services, pet } = this.app;
    const play = { plannedMin: 5 + this.plays.size, result: 'pending', shownElapsedSec: 0 };
    this.plays.set(play.plannedMin, play);
    services
      .startPlay({ petId: pet.id, intensity: 'active', plannedMin: play.plannedMin })
      .then((result) => services === this.runningServices && (play.result = result));
  }

  stop() {
    const { provisionalPlaySession } = this.app.services.playStore.getState();
    const playSession = this.app.play.playSession ?? provisionalPlaySession;
    const play = this.plays.get(playSession?.plannedMin);
    this.app.services.stopPlay().then(() => play && (play.isStopRequested = true));
  }

  wait() {
    return advanceTime(RECONNECT_CYCLE_MS);
  }

  async restart({ closedMs }) {
    this.isKilled = true;
    this.app.kill();
    await advanceTime(closedMs);
    await this.app.createServices();
    this.isKilled = false;
    this.observeProgress();
  }

  async suspend({ suspendedMs }) {
    setAppState('background');
    await advanceTime(suspendedMs);
    setAppState('active');
  }

  async writeNotes() {
    const rows = await this.app.selectRows('UPDATE diary_entries SET owner_note = id RETURNING id');
    rows.forEach(({ id }) => this.notedEntryIds.add(id));
  }

  get runningServices() {
    return this.isKilled ? null : this.app.services;
  }
}

function assertOnlyExpectedPlayRuns({ app, plays }) {
  const runningPlay = plays.get(app.robot.getSnapshot().play?.durationSec / 60);
  expect(runningPlay?.result).not.toBe('noResponse');
  expect(runningPlay?.isStopRequested).toBeUndefined();
  expect(app.play.status).toBe(runningPlay ? 'running' : 'idle');
}

function getExpectedColumns(play, summary) {
  if (summary.outcome === 'completed' || summary.outcome === 'stopped') {
    return { state: 'ended', interruption_reason: null, ...toCounterColumns(summary) };
  }
  const counters =
    summary.elapsedSec >= play.shownElapsedSec
      ? toCounterColumns(summary)
      : { elapsed_sec: play.shownElapsedSec };
  return { state: 'interrupted', interruption_reason: summary.outcome, ...counters };
}

async function assertDiaryMatchesRobot({ app, plays, notedEntryIds }) {
  const { summaries } = app.robot.getSnapshot();
  const rows = await app.listPlaySessions();
  const entries = await app.listEntries();

  for (const play of plays.values()) {
    const summary = summaries.find(({ durationSec }) => durationSec === play.plannedMin * 60);
    const row = rows.find((candidate) => candidate.planned_min === play.plannedMin);
    // `pending` remains when the app was killed during startPlay.
    if (play.result !== 'started' && !(play.result === 'pending' && summary)) {
      expect(row).toBeUndefined();
      continue;
    }
    expect(row).toMatchObject(getExpectedColumns(play, summary));
    expect(row.ended_at).toBe(row.started_at + row.elapsed_sec * 1000);
    const texts = entries
      .filter((entry) => entry.play_session_id === row.id)
      .map(({ text }) => text);
    expect(texts.map((text) => text.includes('cut short'))).toEqual([row.state === 'interrupted']);
  }
  const keptNotes = entries.map((entry) => entry.owner_note).filter(Boolean);
  expect(new Set(keptNotes)).toEqual(notedEntryIds);
}

async function runSequence(database, steps) {
  const app = await createRobotHarness({
    database,
    robot: createSimulatedRobot(NORMAL_CONDITIONS),
  });
  const model = new PlayModel(app);
  try {
    for (const { conditions, action, microtaskCount, waitMs } of steps) {
      app.robot.update(conditions);
      await model[action.type](action);
      for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
      if (waitMs === null) continue;
      await advanceTime(waitMs);
      await model.writeNotes();
    }
    app.robot.update(NORMAL_CONDITIONS);
    await model.wait();
    assertOnlyExpectedPlayRuns(model);

    await model.restart({ closedMs: HOUR_MS });
    await advanceTime(1000);
    await assertDiaryMatchesRobot(model);
  } finally {
    app.kill();
  }
}

setUpFakeTimers();

it(
  `keeps the diary true in ${RUN_COUNT} random sequences of failures`,
  async () => {
    const database = await createTestDatabase();
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const property = fc
      .asyncProperty(fc.array(stepArbitrary, { maxLength: 12, size: 'max' }), async (steps) => {
        await runSequence(database, steps);
        expect(warn).not.toHaveBeenCalled();
      })
      .beforeEach(async () => {
        jest.clearAllTimers();
        warn.mockClear();
        resetAppState();
        await deleteUser(database, USER_ID);
        await insertUser(database, USER_ID);
      });

    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED });
  },
  TIMEOUT_MS,
);
