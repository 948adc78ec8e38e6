import { Mutex } from 'async-mutex';

import type { PlaySession } from '@/lib/models';
import { applyTelemetry, type PlayTransition } from '@/lib/playTransitions';
import type { Telemetry } from '@/lib/robot';
import type { PlaySessionRepository } from '@/services/database/playSessionRepository';
import { Emitter } from '@/services/emitter';

/**
 * The user's unresolved play sessions. It reads them again after each change, because other parts
 * of the app delete, move and restore play sessions.
 */
export class PlaySessionTracker {
  private readonly changes = new Emitter();
  private readonly mutex = new Mutex();
  private playSessions: PlaySession[] = [];
  /** The play session that was last starting or running. */
  private activeId: string | null = null;
  private endedEntryId: string | null = null;

  constructor(private readonly repository: PlaySessionRepository) {}

  readonly subscribe = this.changes.subscribe;

  /** Returns the unresolved play sessions, newest first. */
  list(): PlaySession[] {
    return this.playSessions;
  }

  find(playSessionId: string): PlaySession | undefined {
    return this.playSessions.find(({ id }) => id === playSessionId);
  }

  getEndedEntryId(): string | null {
    return this.endedEntryId;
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

  recordTelemetry(robotId: string, telemetry: Telemetry): Promise<void> {
    const receivedAt = Date.now();
    const transition = (current: PlaySession) => applyTelemetry(current, telemetry, receivedAt);
    return this.runAndReload(async () => {
      const playSession = this.playSessions.find(
        (candidate) => candidate.robotId === robotId && candidate.playId === telemetry.playId,
      );
      if (!playSession || playSession.state === 'dropped') return;
      if (playSession.state === 'running')
        await this.repository.saveProgress(transition(playSession));
      else await this.repository.update(playSession.id, transition);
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
