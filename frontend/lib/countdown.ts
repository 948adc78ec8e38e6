import type { PlaySession, Timestamp } from './models';

type CountdownSource = Pick<PlaySession, 'plannedMin' | 'elapsedSec' | 'lastTelemetryAt'>;

/**
 * Returns the whole seconds of play that remain at `now`. A phone clock that was set back cannot
 * raise the result above the robot's last report.
 */
export function getRemainingSec(playSession: CountdownSource, now: Timestamp): number {
  const { plannedMin, elapsedSec, lastTelemetryAt } = playSession;
  const secSinceTelemetry = Math.max(0, Math.floor((now - lastTelemetryAt) / 1000));
  return Math.max(0, plannedMin * 60 - elapsedSec - secSinceTelemetry);
}

/** Returns "12:24" or "4:05". */
export function formatCountdown(remainingSec: number): string {
  return `${Math.floor(remainingSec / 60)}:${String(remainingSec % 60).padStart(2, '0')}`;
}
