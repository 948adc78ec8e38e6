import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';

import { PlayReconciler } from './playReconciler';
import { PlaySessionTracker } from './playSessionTracker';
import { PlayTimeoutMonitor } from './playTimeoutMonitor';
import type { RobotLink } from './robotLink';
import { waitForValue } from './waiting';

import { COMMAND_TIMEOUT_MS, STOP_AND_RECONCILE_TIMEOUT_MS } from '@/constants/robot';
import { getRemainingSec } from '@/lib/countdown';
import type { PlaySession } from '@/lib/models';
import type { PlayRequest, PlaySnapshot, PlayState, StartPlayResult } from '@/lib/play';
import {
  acknowledgeStart,
  createPlaySession,
  dropUnacknowledgedStart,
} from '@/lib/playTransitions';
import { isBatteryTooLowToPlay } from '@/lib/robot';
import type { PlaySessionRepository } from '@/services/database/playSessionRepository';
import { runInBackground } from '@/services/logger';

/** Starts and stops plays, as "Play sessions" in docs/robot-protocol.md describes. */
export class PlayController {
  private readonly tracker: PlaySessionTracker;
  private readonly reconciler: PlayReconciler;
  private readonly timeoutMonitor: PlayTimeoutMonitor;
  /** Keeps one command in flight. */
  private readonly commandMutex = new Mutex();
  private readonly lifetime = new AbortController();
  private link: RobotLink | null = null;
  private isStarting = false;

  constructor(
    repository: PlaySessionRepository,
    private readonly onChange: (snapshot: PlaySnapshot) => void,
  ) {
    this.tracker = new PlaySessionTracker(repository);
    this.reconciler = new PlayReconciler(this.tracker);
    this.timeoutMonitor = new PlayTimeoutMonitor(this.tracker);
    this.tracker.subscribe(() => this.publish());
  }

  /** Loads the play sessions. Those that run on another robot get no more telemetry. */
  async setRobotId(robotId: string | null): Promise<void> {
    await this.tracker.setRobotId(robotId);
    await this.timeoutMonitor.interruptWhere(({ robotId: id }) => id !== this.tracker.getRobotId());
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
    if (!this.link) return;
    // A failed write must not hold back a pending stop.
    const recording = this.tracker.recordTelemetry(this.link.telemetry).finally(this.reconcile);
    runInBackground('Record telemetry', recording);
  }

  async startPlay(request: PlayRequest): Promise<StartPlayResult> {
    const robotId = this.tracker.getRobotId();
    if (!this.link || !robotId) return 'notConnected';
    if (this.getPlayState().status !== 'idle') return 'busy';
    if (isBatteryTooLowToPlay(this.link.telemetry.batteryPct)) return 'lowBattery';

    this.isStarting = true;
    this.publish();
    try {
      const id = randomUUID();
      const failure = await this.commandMutex.runExclusive(() =>
        this.requestStart({ ...request, id, robotId }),
      );
      return failure ?? (await this.finishStart(id));
    } finally {
      this.isStarting = false;
      this.publish();
    }
  }

  async stopPlay(): Promise<void> {
    const playId = this.getShownPlayId();
    if (playId !== null) await this.requestStop(playId);
  }

  async stopPlayAndReconcile(petId?: string): Promise<void> {
    await this.tracker.reload();
    const playSession = this.tracker.listForRobot().find(mayBePlaying);
    if (!playSession || (petId && playSession.petId !== petId)) return;

    await this.requestStop(playSession.playId);
    await this.waitUntil(() => !this.tracker.find(playSession.id), STOP_AND_RECONCILE_TIMEOUT_MS);
  }

  dispose(): void {
    this.link = null;
    this.lifetime.abort();
    this.timeoutMonitor.dispose();
  }

  /** Inserts the row, sends the command and waits for the robot. Resolves to a failure, if any. */
  private async requestStart(
    fields: PlayRequest & Pick<PlaySession, 'id' | 'robotId'>,
  ): Promise<StartPlayResult | null> {
    const { link } = this;
    if (!link) return 'notConnected';
    // The first 32 bits of a version 4 UUID are random.
    const playId = parseInt(fields.id.slice(0, 8), 16) || 1;
    const playSession = createPlaySession({ ...fields, playId }, Date.now());
    await this.tracker.insert(playSession);

    const [refusal] = await Promise.all([
      this.sendStartCommand(link, playSession),
      this.waitWhileStarting(playSession.id),
    ]);
    return refusal;
  }

  /** Resolves to the robot's refusal, if any. */
  private async sendStartCommand(
    link: RobotLink,
    { id, playId, intensity, plannedMin }: PlaySession,
  ): Promise<StartPlayResult | null> {
    const durationSec = plannedMin * 60;
    const response = await link.sendCommand({ name: 'startPlay', playId, intensity, durationSec });
    if (!response) return null;
    const { status } = response;
    if (status === 'ok') {
      await this.tracker.update(id, acknowledgeStart);
      return null;
    }
    await this.tracker.update(id, () => null);
    return status === 'lowBattery' || status === 'busy' ? status : 'fault';
  }

  /** Drops a play session that is still starting, but not for time that passed in the background. */
  private async finishStart(playSessionId: string): Promise<StartPlayResult> {
    while (this.hasStartingState(playSessionId) && !this.timeoutMonitor.isEnforcingTimeouts()) {
      // The row stays `starting`, and the robot's next report decides it.
      if (this.lifetime.signal.aborted) return 'notConnected';
      await this.waitWhileStarting(playSessionId);
    }
    const playSession = await this.tracker.update(playSessionId, dropUnacknowledgedStart);
    return playSession && playSession.state !== 'dropped' ? 'started' : 'noResponse';
  }

  private hasStartingState(playSessionId: string): boolean {
    return this.tracker.find(playSessionId)?.state === 'starting';
  }

  private waitWhileStarting(playSessionId: string): Promise<void> {
    return this.waitUntil(() => !this.hasStartingState(playSessionId), COMMAND_TIMEOUT_MS);
  }

  private requestStop(playId: number): Promise<void> {
    return this.tracker.setPendingStop(playId).finally(this.reconcile);
  }

  /** Does nothing while a command is in flight, since the next telemetry frame calls it again. */
  private readonly reconcile = (): void => {
    const { link, commandMutex } = this;
    if (!link || commandMutex.isLocked()) return;
    runInBackground(
      'Reconcile play sessions',
      commandMutex.runExclusive(() => this.reconciler.reconcile(link)),
    );
  };

  private async waitUntil(condition: () => boolean, timeoutMs: number): Promise<void> {
    if (condition()) return;
    await waitForValue(
      (report) => this.tracker.subscribe(() => condition() && report(true)),
      timeoutMs,
      this.lifetime.signal,
    );
  }

  private findPlaySession(state: PlaySession['state']): PlaySession | null {
    return this.tracker.listForRobot().find((playSession) => playSession.state === state) ?? null;
  }

  /** With no link, only a pending stop shows that a play without a record may be running. */
  private getUnknownPlayId(): number | null {
    const playId = this.link
      ? this.reconciler.getRunningPlayId(this.link)
      : this.tracker.getPendingStop();
    return this.tracker.listForRobot().some((known) => known.playId === playId) ? null : playId;
  }

  /** Returns the play that the screens show, which is the one that Stop applies to. */
  private getShownPlayId(): number | null {
    return (
      this.findPlaySession('running')?.playId ??
      this.getUnknownPlayId() ??
      this.findPlaySession('interrupted')?.playId ??
      null
    );
  }

  private getPlayState(): PlayState {
    const playSession = this.tracker.list().find(({ state }) => state === 'running');
    if (playSession) return { status: 'running', playSession };
    if (this.isStarting) return { status: 'starting' };
    return { status: this.getUnknownPlayId() === null ? 'idle' : 'unknownPlay' };
  }

  private publish(): void {
    const pendingStopPlayId = this.tracker.getPendingStop();
    this.onChange({
      play: this.getPlayState(),
      isStopPending: pendingStopPlayId !== null && pendingStopPlayId === this.getShownPlayId(),
      endedEntryId: this.tracker.getEndedEntryId(),
      provisionalPlaySession: this.findPlaySession('interrupted'),
    });
  }
}

function mayBePlaying(playSession: PlaySession): boolean {
  if (playSession.state === 'interrupted') return getRemainingSec(playSession, Date.now()) > 0;
  return playSession.state !== 'dropped';
}
