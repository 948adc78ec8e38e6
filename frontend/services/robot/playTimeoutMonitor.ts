import type { PlaySessionTracker } from './playSessionTracker';

import { PLAY_TIMEOUT_CHECK_INTERVAL_MS, RECONNECT_GRACE_PERIOD_MS } from '@/constants/robot';
import type { PlaySession } from '@/lib/models';
import { hasTelemetryTimedOut, interruptProvisionally } from '@/lib/playTransitions';
import type { Unsubscribe } from '@/services/adapters/types';
import { runInBackground } from '@/services/logger';

/** Provisionally interrupts a running play session whose telemetry has stopped. */
export class PlayTimeoutMonitor {
  private phase: 'background' | 'gracePeriod' | 'enforcing' = 'background';
  private gracePeriodTimeout: ReturnType<typeof setTimeout> | undefined;
  private checkInterval: ReturnType<typeof setInterval> | undefined;
  private readonly unsubscribe: Unsubscribe;

  constructor(private readonly tracker: PlaySessionTracker) {
    this.unsubscribe = tracker.subscribe(() => this.updateCheckInterval());
  }

  /** Returns false in the background, and until the robot has had time to reconnect after it. */
  isEnforcingTimeouts(): boolean {
    return this.phase === 'enforcing';
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === (this.phase !== 'background')) return;
    clearTimeout(this.gracePeriodTimeout);
    this.phase = isForeground ? 'gracePeriod' : 'background';
    if (isForeground) {
      this.gracePeriodTimeout = setTimeout(() => {
        this.phase = 'enforcing';
      }, RECONNECT_GRACE_PERIOD_MS);
    }
    this.updateCheckInterval();
  }

  /** Interrupts each running play session that satisfies `predicate`. */
  async interruptWhere(predicate: (playSession: PlaySession) => boolean): Promise<void> {
    await this.tracker.reload();
    for (const playSession of this.tracker.list()) {
      if (playSession.state !== 'running' || !predicate(playSession)) continue;
      // Telemetry can arrive before the transaction, so the stored row is tested again.
      await this.tracker.update(playSession.id, (stored) =>
        predicate(stored) ? interruptProvisionally(stored) : stored,
      );
    }
  }

  dispose(): void {
    this.unsubscribe();
    this.setForeground(false);
  }

  private updateCheckInterval(): void {
    const hasRunningPlay = this.tracker.list().some(({ state }) => state === 'running');
    if (hasRunningPlay && this.phase !== 'background') {
      this.checkInterval ??= setInterval(() => this.check(), PLAY_TIMEOUT_CHECK_INTERVAL_MS);
    } else {
      clearInterval(this.checkInterval);
      this.checkInterval = undefined;
    }
  }

  private check(): void {
    const hasTimedOut = (playSession: PlaySession) =>
      this.isEnforcingTimeouts() && hasTelemetryTimedOut(playSession, Date.now());
    runInBackground('Interrupt play session', this.interruptWhere(hasTimedOut));
  }
}
