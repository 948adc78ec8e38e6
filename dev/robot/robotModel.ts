import type { Intensity, Timestamp } from '@/lib/models';
import type { PlayOutcome } from '@/lib/robot';
import { PROTOCOL_VERSION } from '@/services/robot/protocol/layouts';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus, xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';

/** The values that a test or the control panel sets. */
export interface RobotConditions {
  serialNumber: string;
  /** A change simulates a new Bluetooth identifier. */
  deviceId: string;
  firmware: string;
  protocolVersion: number;
  /** Fractional while the battery drains. */
  batteryPct: number;
  rssi: number;
  /** Simulated seconds per real second. */
  simulationSpeed: number;
  isPoweredOn: boolean;
  isInRange: boolean;
  isConnectedToOtherPhone: boolean;
  hasFault: boolean;
  /** The robot stays connected and runs commands, but sends no notifications. */
  isSilent: boolean;
  /** The robot runs commands and sends telemetry, but sends no responses. */
  isDroppingResponses: boolean;
  /** The robot sends telemetry, but neither runs nor answers commands. */
  isDroppingCommands: boolean;
  /** Writes do not settle. */
  isStallingWrites: boolean;
}

export interface PlayRecord {
  playId: number;
  intensity: Intensity;
  durationSec: number;
  outcome: PlayOutcome;
  elapsedSec: number;
  activeSec: number;
  interactions: number;
  distanceCm: number;
}

/** The robot's whole state, as JSON. */
export interface RobotSnapshot extends RobotConditions {
  /** The time up to which the play has been simulated. */
  simulatedUntil: Timestamp;
  randomState: readonly number[];
  /** The running play. It is volatile: a power loss leaves only its last saved summary. */
  play: PlayRecord | null;
  /** The saved summaries, oldest first. */
  summaries: PlayRecord[];
}

const SUMMARY_CAPACITY = 64;
const SAVE_INTERVAL_SEC = 10;
/** The robot calibrates before it moves, so `activeSec` differs from `elapsedSec`. */
const CALIBRATION_SEC = 2;

const RATES = {
  gentle: { interactionsPerMin: 0.8, speedCmPerSec: 5, drainPctPerMin: 0.3 },
  normal: { interactionsPerMin: 2.2, speedCmPerSec: 10, drainPctPerMin: 0.5 },
  active: { interactionsPerMin: 4.5, speedCmPerSec: 18, drainPctPerMin: 0.8 },
};

export function createSnapshot(serialNumber: string, seed: number): RobotSnapshot {
  const generator = xoroshiro128plus(seed);
  // The first outputs for a small seed are close to each other.
  generator.jump();
  return {
    serialNumber,
    deviceId: `device-${serialNumber}`,
    firmware: '1.4.2',
    protocolVersion: PROTOCOL_VERSION,
    batteryPct: 82,
    rssi: -52,
    simulationSpeed: 1,
    isPoweredOn: true,
    isInRange: true,
    isConnectedToOtherPhone: false,
    hasFault: false,
    isSilent: false,
    isDroppingResponses: false,
    isDroppingCommands: false,
    isStallingWrites: false,
    simulatedUntil: Date.now(),
    randomState: generator.getState(),
    play: null,
    summaries: [],
  };
}

/** Simulates each whole second of play up to `now`. */
export function advanceTo(snapshot: RobotSnapshot, now: Timestamp): RobotSnapshot {
  const stepMs = 1000 / snapshot.simulationSpeed;
  let next = snapshot.simulatedUntil > now ? { ...snapshot, simulatedUntil: now } : snapshot;
  while (next.play && next.simulatedUntil + stepMs <= now) {
    next = { ...simulateSecond(next, next.play), simulatedUntil: next.simulatedUntil + stepMs };
  }
  return next;
}

/** Ends the running play if the conditions do not allow it. */
export function enforceConditions(snapshot: RobotSnapshot): RobotSnapshot {
  if (!snapshot.play) return snapshot;
  if (!snapshot.isPoweredOn) {
    const summaries = snapshot.summaries.map((summary): PlayRecord =>
      summary.outcome === 'playing' ? { ...summary, outcome: 'powerLost' } : summary,
    );
    return { ...snapshot, play: null, summaries };
  }
  if (snapshot.hasFault) return endPlay(snapshot, snapshot.play, 'fault');
  if (snapshot.batteryPct <= 0) return endPlay(snapshot, snapshot.play, 'batteryDepleted');
  return snapshot;
}

export function endPlay(
  snapshot: RobotSnapshot,
  play: PlayRecord,
  outcome: PlayOutcome,
): RobotSnapshot {
  return saveSummary({ ...snapshot, play: null }, { ...play, outcome });
}

export function saveSummary(snapshot: RobotSnapshot, play: PlayRecord): RobotSnapshot {
  const otherSummaries = snapshot.summaries.filter(({ playId }) => playId !== play.playId);
  return { ...snapshot, summaries: [...otherSummaries, play].slice(-SUMMARY_CAPACITY) };
}

function simulateSecond(snapshot: RobotSnapshot, previous: PlayRecord): RobotSnapshot {
  const rates = RATES[previous.intensity];
  const generator = xoroshiro128plusFromState(snapshot.randomState);
  const play = { ...previous, elapsedSec: previous.elapsedSec + 1 };
  if (play.elapsedSec > CALIBRATION_SEC) {
    play.activeSec += 1;
    play.distanceCm += rates.speedCmPerSec;
    if (uniformFloat64(generator) < rates.interactionsPerMin / 60) play.interactions += 1;
  }

  const batteryPct = Math.max(0, snapshot.batteryPct - rates.drainPctPerMin / 60);
  const next = { ...snapshot, play, batteryPct, randomState: generator.getState() };
  if (play.elapsedSec >= play.durationSec) return endPlay(next, play, 'completed');
  return enforceConditions(play.elapsedSec % SAVE_INTERVAL_SEC ? next : saveSummary(next, play));
}
