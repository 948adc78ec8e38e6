import { createStore, type StoreApi } from 'zustand';

import type { Robot } from '@/lib/models';
import type { ConnectionState, Telemetry } from '@/lib/robot';

/** Each field keeps its identity until its content changes. */
export interface RobotStoreState {
  /** The paired robot. Its `lastBatteryPct` follows the telemetry. */
  robot: Robot | null;
  connection: ConnectionState;
  /** Non-null exactly while the connection's status is `connected`. */
  telemetry: Telemetry | null;
}

export type RobotStore = StoreApi<RobotStoreState>;

export function createRobotStore(): RobotStore {
  return createStore<RobotStoreState>(() => ({
    robot: null,
    connection: { status: 'disconnected', reason: 'notPaired' },
    telemetry: null,
  }));
}
