import { toLocalDate } from './dates';
import type { InterruptionReason, PlaySession, Timestamp } from './models';
import type { PlayRequest } from './play';
import type { PlayProgress, PlaySummary } from './robot';

import { PLAY_INTERRUPTION_TIMEOUT_MS } from '@/constants/robot';

/** Maps an unresolved play session to its next value, or to null to delete it. */
export type PlayTransition = (playSession: PlaySession) => PlaySession | null;

export function createPlaySession(
  fields: PlayRequest & Pick<PlaySession, 'id' | 'robotId' | 'playId'>,
  now: Timestamp,
): PlaySession {
  return {
    ...fields,
    startedAt: now,
    startDate: toLocalDate(now),
    endedAt: null,
    elapsedSec: 0,
    activeSec: 0,
    interactions: 0,
    distanceM: 0,
    lastTelemetryAt: now,
    state: 'starting',
    interruptionReason: null,
  };
}

/** Returns whether the robot's summary can no longer change the play session. */
export function isResolved({ state, interruptionReason }: PlaySession): boolean {
  return state === 'ended' || (state === 'interrupted' && interruptionReason !== 'linkLost');
}

/** The difference is absolute so that a phone clock that was set back cannot prevent a timeout. */
export function hasTelemetryTimedOut({ lastTelemetryAt }: PlaySession, now: Timestamp): boolean {
  return Math.abs(now - lastTelemetryAt) > PLAY_INTERRUPTION_TIMEOUT_MS;
}

export function acknowledgeStart(playSession: PlaySession): PlaySession {
  return playSession.state === 'starting' ? { ...playSession, state: 'running' } : playSession;
}

export function dropUnacknowledgedStart(playSession: PlaySession): PlaySession {
  return playSession.state === 'starting' ? { ...playSession, state: 'dropped' } : playSession;
}

export function interruptProvisionally(playSession: PlaySession): PlaySession {
  return playSession.state === 'running' ? finish(playSession, 'linkLost') : playSession;
}

/** Applies a telemetry frame that has the play session's `playId`. */
export function applyTelemetry(
  playSession: PlaySession,
  { elapsedSec, activeSec, interactions, distanceM }: PlayProgress,
  receivedAt: Timestamp,
): PlaySession {
  if (playSession.state === 'dropped') return playSession;
  return {
    ...playSession,
    elapsedSec,
    activeSec,
    interactions,
    distanceM,
    lastTelemetryAt: receivedAt,
    state: 'running',
    interruptionReason: null,
    endedAt: null,
  };
}

/** Applies the robot's answer to getSummary. */
export function applySummary(
  playSession: PlaySession,
  summary: PlaySummary | 'notFound',
): PlaySession | null {
  if (summary === 'notFound') {
    const hasStarted = playSession.state !== 'starting' && playSession.state !== 'dropped';
    return hasStarted ? finish(playSession, 'notFound') : null;
  }
  const { outcome, ...progress } = summary;
  if (outcome === 'playing') return playSession;
  if (playSession.state === 'dropped') return null;
  if (outcome === 'completed' || outcome === 'stopped') {
    return finish({ ...playSession, ...progress }, null);
  }
  // The robot saves a summary every 10 s, so the last telemetry can be more recent.
  return finish({ ...playSession, ...getMaxProgress(playSession, progress) }, outcome);
}

function getMaxProgress(first: PlayProgress, second: PlayProgress): PlayProgress {
  return {
    elapsedSec: Math.max(first.elapsedSec, second.elapsedSec),
    activeSec: Math.max(first.activeSec, second.activeSec),
    interactions: Math.max(first.interactions, second.interactions),
    distanceM: Math.max(first.distanceM, second.distanceM),
  };
}

function finish(playSession: PlaySession, reason: InterruptionReason | null): PlaySession {
  return {
    ...playSession,
    state: reason ? 'interrupted' : 'ended',
    interruptionReason: reason,
    endedAt: playSession.startedAt + playSession.elapsedSec * 1000,
  };
}
