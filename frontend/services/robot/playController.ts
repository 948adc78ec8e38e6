import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';

import { PlaySessionTracker } from './playSessionTracker';
import { PlayTimeoutMonitor } from './playTimeoutMonitor';
import type { RobotLink } from './robotLink';
import { waitForValue } from './waiting';

import { COMMAND_TIMEOUT_MS, STOP_AND_RECONCILE_TIMEOUT_MS } from '@/constants/robot';
import type { PlaySession } from '@/lib/models';
import type { PlayRequest, PlaySnapshot, PlayState, StartPlayResult } from '@/lib/play';
import {
  acknowledgeStart,
  applySummary,
  createPlaySession,
  dropUnacknowledgedStart,
  requestStop,
} from '@/lib/playTransitions';
import { isBatteryTooLowToPlay } from '@/lib/robot';
import type { PlaySessionRepository } from '@/services/database/playSessionRepository';
import { runInBackground } from '@/services/logger';

/** A `startPlay` call that has not returned. */
interface PendingStart {
  playSessionId: string;
  refusal: StartPlayResult | null;
}

/** Starts, stops and reconciles plays, as "Play sessions" in docs/robot-protocol.md describes. */
export class PlayController {
  private readonly tracker: PlaySessionTracker;
  private readonly timeoutMonitor: PlayTimeoutMonitor;
  private readonly commandMutex = new Mutex();
  private readonly lifetime = new AbortController();
  private robotId: string | null = null;
  private link: RobotLink | null = null;
  private pendingStart: PendingStart | null = null;
  /** A pending stop that is not in the database: the play has no record, or the write failed. */
  private unsavedStopPlayId: number | null = null;
  /** The latest telemetry frame can still show this play for a moment after its end. */
  private endedPlayId: number | null = null;

  constructor(
    repository: PlaySessionRepository,
    private readonly onChange: (snapshot: PlaySnapshot) => void,
  ) {
    this.tracker = new PlaySessionTracker(repository);
    this.timeoutMonitor = new PlayTimeoutMonitor(this.tracker);
    this.tracker.subscribe(() => this.publish());
  }

  /** Loads the play sessions. Those that run on another robot get no more telemetry. */
  async setRobotId(robotId: string | null): Promise<void> {
    this.robotId = robotId;
    await this.timeoutMonitor.interruptWhere((playSession) => playSession.robotId !== this.robotId);
  }

  setForeground(isForeground: boolean): void {
    this.timeoutMonitor.setForeground(isForeground);
  }

  setLink(link: RobotLink | null): void {
    this.link = link;
    if (link) this.handleTelemetry();
    else this.publish();
  }

  handleTelemetry(): void {
    if (!this.link || !this.robotId) return;
    const recording = this.tracker.recordTelemetry(this.robotId, this.link.telemetry);
    runInBackground('Record telemetry', recording.then(this.reconcile));
  }

  async startPlay(request: PlayRequest): Promise<StartPlayResult> {
    if (!this.link) return 'notConnected';
    if (this.getPlayState().status !== 'idle') return 'busy';
    if (isBatteryTooLowToPlay(this.link.telemetry.batteryPct)) return 'lowBattery';

    const start: PendingStart = { playSessionId: randomUUID(), refusal: null };
    this.pendingStart = start;
    this.publish();
    try {
      const isSent = await this.sendStart(start, request);
      return isSent ? await this.waitForStart(start) : 'notConnected';
    } finally {
      this.pendingStart = null;
      this.publish();
    }
  }

  async stopPlay(): Promise<void> {
    const play = this.getPlayState();
    const playSession =
      play.status === 'running' ? play.playSession : this.findProvisionalPlaySession();
    if (play.status !== 'unknownPlay' && playSession) return this.stopPlaySession(playSession);

    this.unsavedStopPlayId = this.getUnknownPlayId() ?? this.unsavedStopPlayId;
    this.publish();
    runInBackground('Stop play', this.reconcile());
  }

  async stopPlayAndReconcile(petId?: string): Promise<void> {
    await this.tracker.reload();
    const playSession = this.listPlaySessions().find(
      ({ id, state }) => state === 'running' || id === this.pendingStart?.playSessionId,
    );
    if (!playSession || (petId && playSession.petId !== petId)) return;

    await this.stopPlaySession(playSession);
    await this.waitUntil(() => !this.tracker.find(playSession.id), STOP_AND_RECONCILE_TIMEOUT_MS);
  }

  dispose(): void {
    this.link = null;
    this.lifetime.abort();
    this.timeoutMonitor.dispose();
  }

  private async stopPlaySession({ id, playId }: PlaySession): Promise<void> {
    try {
      await this.tracker.update(id, requestStop);
    } catch (error) {
      // A full disk must not keep the robot moving.
      this.unsavedStopPlayId = playId;
      throw error;
    } finally {
      runInBackground('Stop play', this.reconcile());
    }
  }

  /** Inserts the row and sends the command. Resolves to false if there is no link for it. */
  private async sendStart(start: PendingStart, request: PlayRequest): Promise<boolean> {
    const release = await this.commandMutex.acquire();
    let exchange: Promise<void> = Promise.resolve();
    try {
      const { link, robotId } = this;
      if (!link || !robotId) return false;
      const id = start.playSessionId;
      // The first 32 bits of a version 4 UUID are random.
      const playId = parseInt(id.slice(0, 8), 16) || 1;
      const playSession = createPlaySession({ ...request, id, robotId, playId }, Date.now());
      await this.tracker.insert(playSession);
      exchange = this.exchangeStartCommand(link, start, playSession);
      return true;
    } finally {
      // The mutex stays locked until the command ends, which can be after startPlay returns.
      runInBackground('Start play', exchange.finally(release));
    }
  }

  private async exchangeStartCommand(
    link: RobotLink,
    start: PendingStart,
    { id, playId, intensity, plannedMin }: PlaySession,
  ): Promise<void> {
    const durationSec = plannedMin * 60;
    const response = await link.sendCommand({ name: 'startPlay', playId, intensity, durationSec });
    if (!response) return;
    const { status } = response;
    if (status === 'ok') {
      await this.tracker.update(id, acknowledgeStart);
    } else {
      start.refusal = status === 'lowBattery' || status === 'busy' ? status : 'fault';
      await this.tracker.update(id, () => null);
    }
  }

  private async waitForStart(start: PendingStart): Promise<StartPlayResult> {
    const isSettled = () => this.tracker.find(start.playSessionId)?.state !== 'starting';
    do {
      await this.waitUntil(isSettled, COMMAND_TIMEOUT_MS);
      // The row stays `starting`, and the robot's next report decides it.
      if (this.lifetime.signal.aborted) return 'notConnected';
    } while (!isSettled() && !this.timeoutMonitor.isEnforcingTimeouts());

    const playSession = await this.tracker.update(start.playSessionId, dropUnacknowledgedStart);
    if (playSession && playSession.state !== 'dropped') return 'started';
    return start.refusal ?? 'noResponse';
  }

  /** Sends the pending stops and gets the missing summaries. The next telemetry frame retries. */
  private readonly reconcile = async (): Promise<void> => {
    const { link } = this;
    if (!link || this.commandMutex.isLocked()) return;
    await this.commandMutex.runExclusive(async () => {
      if (this.unsavedStopPlayId !== null) {
        if (!(await this.sendStop(link, this.unsavedStopPlayId))) return;
        this.unsavedStopPlayId = null;
      }
      for (const playSession of this.listPlaySessions()) {
        if (!(await this.reconcilePlaySession(link, playSession))) return;
      }
    });
  };

  /** Resolves to false if the robot did not respond. */
  private async reconcilePlaySession(link: RobotLink, playSession: PlaySession): Promise<boolean> {
    const { id, playId, isStopPending } = playSession;
    if (!isStopPending && playId === link.telemetry.playId) return true;
    if (isStopPending && !(await this.sendStop(link, playId))) return false;

    const response = await link.sendCommand({ name: 'getSummary', playId });
    if (!response) return false;
    const summary = response.status === 'notFound' ? 'notFound' : response.summary;
    if (!summary || (summary !== 'notFound' && summary.outcome === 'playing')) return true;
    if (playId === link.telemetry.playId) this.endedPlayId = playId;
    await this.tracker.update(id, (stored) => applySummary(stored, summary));
    return true;
  }

  private async sendStop(link: RobotLink, playId: number): Promise<boolean> {
    return (await link.sendCommand({ name: 'stopPlay', playId })) !== null;
  }

  private async waitUntil(condition: () => boolean, timeoutMs: number): Promise<void> {
    if (condition()) return;
    await waitForValue(
      (report) => this.tracker.subscribe(() => condition() && report(true)),
      timeoutMs,
      this.lifetime.signal,
    );
  }

  /** Returns the paired robot's unresolved play sessions. */
  private listPlaySessions(): PlaySession[] {
    return this.tracker.list().filter(({ robotId }) => robotId === this.robotId);
  }

  private findProvisionalPlaySession(): PlaySession | null {
    return this.listPlaySessions().find(({ state }) => state === 'interrupted') ?? null;
  }

  private getUnknownPlayId(): number | null {
    const playId = this.link?.telemetry.playId;
    if (!playId || playId === this.endedPlayId) return null;
    return this.listPlaySessions().some((known) => known.playId === playId) ? null : playId;
  }

  private getPlayState(): PlayState {
    const playSession = this.tracker.list().find(({ state }) => state === 'running');
    if (playSession) return { status: 'running', playSession };
    if (this.pendingStart) return { status: 'starting' };
    const unknownPlayId = this.getUnknownPlayId();
    if (unknownPlayId === null) return { status: 'idle' };
    return { status: 'unknownPlay', isStopPending: unknownPlayId === this.unsavedStopPlayId };
  }

  private publish(): void {
    const play = this.getPlayState();
    const endedEntryId = play.status === 'starting' ? null : this.tracker.getEndedEntryId();
    this.onChange({
      play,
      endedEntryId,
      provisionalPlaySession: this.findProvisionalPlaySession(),
    });
  }
}
