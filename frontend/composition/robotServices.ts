import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { UserScope } from './userScope';

import type { PlayRequest, StartPlayResult } from '@/lib/play';
import type { ConnectionState } from '@/lib/robot';
import { createPlaySessionRepository } from '@/services/database/playSessionRepository';
import { createRobotRepository } from '@/services/database/robotRepository';
import { subscribeToForeground } from '@/services/foreground';
import { runInBackground } from '@/services/logger';
import { PairedRobot } from '@/services/robot/pairedRobot';
import { type Pairing, PairingController } from '@/services/robot/pairingController';
import { PlayController } from '@/services/robot/playController';
import { type DriveTransport, RobotConnection } from '@/services/robot/robotConnection';
import type { RobotLink } from '@/services/robot/robotLink';
import { RobotScanner } from '@/services/robot/robotScanner';
import { createPairingStore, type PairingStore } from '@/stores/pairingStore';
import { createPlayStore, type PlayStore } from '@/stores/playStore';
import { createRobotStore, type RobotStore } from '@/stores/robotStore';

/** Each function that returns a promise rejects if a database write fails. */
export interface RobotServices {
  robotStore: RobotStore;
  playStore: PlayStore;
  pairingStore: PairingStore;
  pairing: Pairing;
  driveTransport: DriveTransport;
  /** Rejects a nickname that `robotNicknameSchema` refuses. */
  renameRobot(nickname: string): Promise<void>;
  /** Calls `stopPlayAndReconcile`, then disconnects. The history stays. */
  unpairRobot(): Promise<void>;
  /** Resolves when the robot acknowledges or refuses, or after 5 s. */
  startPlay(request: PlayRequest): Promise<StartPlayResult>;
  /**
   * Requests a stop of the running, unknown or provisional play, and resolves without waiting for
   * the robot. `isStopPending` is true until the robot confirms, which needs a link.
   */
  stopPlay(): Promise<void>;
  /**
   * Tries for at most 5 s to stop this user's play and record its summary. Call it before
   * sign-out and, with `petId` to leave another pet's play running, before deleting a pet.
   * Resolves at once when there is no such play.
   */
  stopPlayAndReconcile(petId?: string): Promise<void>;
  dispose(): void;
}

/** Resolves when the stores hold the paired robot and the active play. Never waits for Bluetooth. */
export async function createRobotServices(scope: UserScope): Promise<RobotServices> {
  const { userId, database, adapters } = scope;
  const { bluetooth } = adapters;
  const robotStore = createRobotStore();
  const playStore = createPlayStore();
  const pairingStore = createPairingStore();

  const robotRepository = createRobotRepository(database, userId);
  const scanner = new RobotScanner(bluetooth);
  const pairedRobot = new PairedRobot(robotRepository, (robot) => robotStore.setState({ robot }));
  const playController = new PlayController(
    createPlaySessionRepository(database, userId),
    (snapshot) => setChangedFields(playStore, snapshot),
  );
  const connection = new RobotConnection({
    bluetooth,
    scanner,
    onChange: createConnectionListener(robotStore, pairedRobot, playController),
  });

  let isDisposed = false;
  /** Applies a change of the paired robot. Resolves when its play sessions have loaded. */
  async function followPairedRobot(link?: RobotLink): Promise<void> {
    if (isDisposed) return link?.close();
    const loading = playController.setRobotId(pairedRobot.get()?.id ?? null);
    connection.setRobot(pairedRobot.get(), link);
    await loading;
  }

  const pairing = new PairingController({
    bluetooth,
    scanner,
    hasPairedRobot: () => pairedRobot.get() !== null,
    isPairedByOtherUser: robotRepository.isPairedByOtherUser,
    async pairRobot(link) {
      await pairedRobot.pair(link.getObservation());
      runInBackground('Load play sessions', followPairedRobot(link));
    },
    onChange: (state) => pairingStore.setState(state, true),
  });

  await pairedRobot.load();
  await playController.setRobotId(pairedRobot.get()?.id ?? null);
  const unsubscribeFromForeground = subscribeToForeground((isForeground) => {
    connection.setForeground(isForeground);
    playController.setForeground(isForeground);
    if (isForeground) pairing.handleForeground();
  });
  connection.setRobot(pairedRobot.get());

  return {
    robotStore,
    playStore,
    pairingStore,
    pairing,
    driveTransport: connection,
    renameRobot: (nickname) => pairedRobot.rename(nickname),
    async unpairRobot() {
      await playController.stopPlayAndReconcile();
      await pairedRobot.unpair();
      await followPairedRobot();
    },
    startPlay: (request) => playController.startPlay(request),
    stopPlay: () => playController.stopPlay(),
    stopPlayAndReconcile: (petId) => playController.stopPlayAndReconcile(petId),
    dispose() {
      isDisposed = true;
      unsubscribeFromForeground();
      pairing.stop();
      connection.dispose();
      playController.dispose();
    },
  };
}

/** Returns a listener that routes the connection's state and its link's telemetry. */
function createConnectionListener(
  robotStore: RobotStore,
  pairedRobot: PairedRobot,
  playController: PlayController,
): (connection: ConnectionState, link: RobotLink | null) => void {
  let previousLink: RobotLink | null = null;
  return (connection, link) => {
    const observedLink = link ?? previousLink;
    previousLink = link;
    if (observedLink) pairedRobot.recordObservation(observedLink.getObservation());
    setChangedFields(robotStore, { connection, telemetry: link?.telemetry ?? null });
    playController.setLink(link);

    link?.subscribeToTelemetry((telemetry) => {
      if (telemetry.batteryPct !== pairedRobot.get()?.lastBatteryPct) {
        pairedRobot.recordObservation(link.getObservation());
      }
      setChangedFields(robotStore, { telemetry });
      playController.handleTelemetry();
    });
  };
}

/** Sets only the fields whose content differs, so that an equal value causes no render. */
function setChangedFields<State extends object>(
  store: StoreApi<State>,
  fields: Partial<State>,
): void {
  const state = store.getState();
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => !shallow(state[name as keyof State], value),
  );
  if (changedEntries.length === 0) return;
  store.setState(Object.fromEntries(changedEntries) as Partial<State>);
}
