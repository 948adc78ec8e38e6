import type { PlaySessionTracker } from './playSessionTracker';
import type { RobotLink } from './robotLink';

import type { PlaySession } from '@/lib/models';
import { applySummary } from '@/lib/playTransitions';

/** Sends the pending stops, and applies the robot's summaries to the unresolved play sessions. */
export class PlayReconciler {
  /** The latest telemetry frame can still show this play for a moment after its stop. */
  private stoppedPlayId: number | null = null;

  constructor(private readonly tracker: PlaySessionTracker) {}

  getRunningPlayId({ telemetry: { playId } }: RobotLink): number | null {
    return playId === 0 || playId === this.stoppedPlayId ? null : playId;
  }

  /** Returns at the first command with no response. A later call repeats the rest. */
  async reconcile(link: RobotLink): Promise<void> {
    const pendingStopPlayId = this.tracker.getPendingStop();
    if (pendingStopPlayId !== null && !(await this.sendStop(link, pendingStopPlayId))) return;

    for (const playSession of this.tracker.listForRobot()) {
      const { playId, state } = playSession;
      if (state === 'dropped' && !(await this.sendStop(link, playId))) return;
      if (playId === this.getRunningPlayId(link)) continue;
      if (!(await this.fetchSummary(link, playSession))) return;
    }
    // The stop stays pending until now, so that the Stop button is busy until the play has ended.
    if (pendingStopPlayId !== null && pendingStopPlayId === this.tracker.getPendingStop()) {
      await this.tracker.setPendingStop(null);
    }
  }

  /** Resolves to whether the robot has confirmed that the play is not running. */
  private async sendStop(link: RobotLink, playId: number): Promise<boolean> {
    const response = await link.sendCommand({ name: 'stopPlay', playId });
    if (response?.status !== 'ok' && response?.status !== 'notFound') return false;
    if (playId === link.telemetry.playId) this.stoppedPlayId = playId;
    return true;
  }

  /** Resolves to whether the robot responded. */
  private async fetchSummary(link: RobotLink, { id, playId }: PlaySession): Promise<boolean> {
    const response = await link.sendCommand({ name: 'getSummary', playId });
    if (!response) return false;
    const summary = response.status === 'notFound' ? 'notFound' : response.summary;
    if (summary) await this.tracker.update(id, (stored) => applySummary(stored, summary));
    return true;
  }
}
