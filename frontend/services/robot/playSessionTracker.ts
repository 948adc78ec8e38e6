import { Mutex } from 'async-mutex';

import type { PlaySession } from '@/lib/models';
import { applyTelemetry, type PlayTransition } from '@/lib/playTransitions';
import type { Telemetry } from '@/lib/robot';
import type { PlaySessionRepository } from '@/services/database/playSessionRepository';
import { Emitter } from '@/services/emitter';

/**
 * The user's unresolved play sessions, and the paired robot's pending stop. It reads the play
 * sessions again after each change, because other parts of the app delete, move and restore them.
 */
export class PlaySessionTracker {
  private readonly changes = new Emitter();
  private readonly mutex = new Mutex();
  private playSessions: PlaySession[] = [];
  private robotId: string | null = null;
  private pendingStopPlayId: number | null = null;
  /** The play session that was last starting or running. */
  private activeId: string | null = null;
  private endedEntryId: string | null = null;

  constructor(private readonly repository: PlaySessionRepository) {}

  readonly subscribe = this.changes.subscribe;

  /** Returns the unresolved play sessions, newest first. */
  list(): PlaySession[] {
    return this.playSessions;
  }

  /** Returns those of the paired robot. */
  listForRobot(): PlaySession[] {
    return this.playSessions.filter(({ robotId }) => robotId === this.robotId);
  }

  find(playSessionId: string): PlaySession | undefined {
    return this.playSessions.find(({ id }) => id === playSessionId);
  }

  getEndedEntryId(): string | null {
    return this.endedEntryId;
  }

  getRobotId(): string | null {
    return this.robotId;
  }

  setRobotId(robotId: string | null): Promise<void> {
    return this.runAndReload(async () => {
      this.robotId = robotId;
      this.pendingStopPlayId = robotId ? await this.repository.findPendingStop(robotId) : null;
    });
  }

  /** Returns the `playId` of the stop that the robot has not confirmed. */
  getPendingStop(): number | null {
    return this.pendingStopPlayId;
  }

  /** The value applies even if the write rejects: a full disk must not keep the robot moving. */
  setPendingStop(playId: number | null): Promise<void> {
    this.pendingStopPlayId = playId;
    return this.runAndReload(async () => {
      if (this.robotId) await this.repository.savePendingStop(this.robotId, playId);
    });
  }

  reload(): Promise<void> {
    return this.runAndReload(async () => {});
  }

  insert(playSession: PlaySession): Promise<void> {
    return this.runAndReload(async () => {
      await this.repository.insert(playSession);
      this.activeId = playSession.id;
      this.endedEntryId = null;
    });
  }

  update(playSessionId: string, transition: PlayTransition): Promise<PlaySession | null> {
    return this.runAndReload(() => this.repository.update(playSessionId, transition));
  }

  recordTelemetry(telemetry: Telemetry): Promise<void> {
    const receivedAt = Date.now();
    const transition = (current: PlaySession) => applyTelemetry(current, telemetry, receivedAt);
    return this.runAndReload(async () => {
      const playSession = this.listForRobot().find(({ playId }) => playId === telemetry.playId);
      if (!playSession || playSession.state === 'dropped') return;
      if (playSession.state === 'running') {
        await this.repository.saveProgress(transition(playSession));
      } else {
        await this.repository.update(playSession.id, transition);
      }
    });
  }

  private runAndReload<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      try {
        return await task();
      } finally {
        await this.readPlaySessions();
      }
    });
  }

  private async readPlaySessions(): Promise<void> {
    const playSessions = await this.repository.listUnresolved();
    const running = playSessions.find(({ state }) => state === 'running');
    const isStarting = playSessions.some(
      ({ id, state }) => id === this.activeId && state === 'starting',
    );
    if (running) {
      this.activeId = running.id;
      this.endedEntryId = null;
    } else if (this.activeId && !isStarting) {
      this.endedEntryId = await this.repository.findEntryId(this.activeId);
      this.activeId = null;
    }
    this.playSessions = playSessions;
    this.changes.emit();
  }
}
