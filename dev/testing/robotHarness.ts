import { createRobotServices } from '@/composition/robotServices';
import type { Database } from '@/services/database/database';
import { createPetRepository } from '@/services/database/petRepository';
import { createRobotRepository } from '@/services/database/robotRepository';

import { buildPet, createTestDatabase, USER_ID } from './testDatabase';

import { createSimulatedRobot } from '@dev/robot/simulatedRobot';
import { createStandInBluetooth } from '@dev/robot/standInBluetooth';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** Longer than one cycle of connection attempt, scan and delay. */
export const RECONNECT_CYCLE_MS = 16_000;

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** The robot services on a stand-in phone, with no screens. It needs Jest's fake timers. */
export class RobotHarness {
  readonly pet = buildPet();
  /** The `changedTables` of each commit by the services. */
  readonly commits = [];
  services;
  private process;

  constructor(
    readonly database: Database,
    readonly robot,
    readonly bluetooth,
  ) {}

  get connection() {
    return this.services.robotStore.getState().connection;
  }

  get play() {
    return this.services.playStore.getState().play;
  }

  get pairingState() {
    return this.services.pairingStore.getState();
  }

  /** Creates the services, and leaves the connection pending. */
  async createServices(userId = USER_ID) {
    this.kill();
    const process = { isAlive: true };
    this.process = process;
    const database = {
      read: (task) => (process.isAlive ? this.database.read(task) : new Promise(() => {})),
      write: (changedTables, task) => {
        if (!process.isAlive) return new Promise(() => {});
        this.commits.push(changedTables);
        return this.database.write(changedTables, task);
      },
    };
    const adapters = { bluetooth: this.bluetooth };
    this.services = await createRobotServices({ userId, database, adapters });
  }

  async launch(userId = USER_ID) {
    await this.createServices(userId);
    await advanceTime(0);
  }

  /** Ends the app's process: the operations in progress get no more database access. */
  kill() {
    if (!this.process?.isAlive) return;
    this.process.isAlive = false;
    this.services.dispose();
  }

  /** Calls `startPlay`, and advances the clock until it returns. */
  async startPlay(overrides = {}) {
    let result;
    const request = { petId: this.pet.id, intensity: 'normal', plannedMin: 20, ...overrides };
    const start = this.services.startPlay(request).then((value) => (result = value));
    await advanceTime(0);
    while (!result) await advanceTime(500);
    return start;
  }

  async leaveRange(durationMs) {
    this.robot.update({ isInRange: false });
    await advanceTime(durationMs);
  }

  async returnToRange() {
    this.robot.update({ isInRange: true });
    await advanceTime(RECONNECT_CYCLE_MS);
  }

  selectRows(source, parameters = []) {
    return this.database.read((sql) => sql.getAllAsync(source, parameters));
  }

  runSql(source, parameters = []) {
    return this.database.write([], (sql) => sql.runAsync(source, parameters));
  }

  listPlaySessions() {
    return this.selectRows('SELECT * FROM play_sessions ORDER BY started_at');
  }

  listEntries() {
    return this.selectRows('SELECT * FROM diary_entries');
  }
}

/** Returns a launched app with one pet and, unless `isPaired` is false, a paired robot. */
export async function createRobotHarness({
  robot = createSimulatedRobot(),
  otherRobots = [],
  bluetooth = createStandInBluetooth([...otherRobots, robot]),
  isPaired = true,
  database = undefined,
} = {}) {
  const harness = new RobotHarness(database ?? (await createTestDatabase()), robot, bluetooth);
  await createPetRepository(harness.database, USER_ID).savePet(harness.pet);
  if (isPaired) {
    const observation = { ...robot.getSnapshot(), lastBatteryPct: 50, lastSeenAt: 0 };
    await createRobotRepository(harness.database, USER_ID).pairRobot(observation, 'Zippy');
  }
  await harness.launch();
  return harness;
}

/** Gives each test of the file fake timers, and discards the timers that it leaves. */
export function setUpFakeTimers() {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(2026, 0, 10, 8, 45) });
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}

/** Returns the play session columns that hold the counters of a simulated robot's `summary`. */
export function toCounterColumns({ elapsedSec, activeSec, interactions, distanceCm }) {
  return {
    elapsed_sec: elapsedSec,
    active_sec: activeSec,
    interactions,
    distance_m: distanceCm / 100,
  };
}
