import { ROBOT_SERVICE_UUID } from './protocol/gatt';

import { SCAN_START_LIMIT, SCAN_START_WINDOW_MS } from '@/constants/robot';
import type { Timestamp } from '@/lib/models';
import type { BluetoothAdapter, ScanListener } from '@/services/adapters/bluetoothTypes';
import type { Unsubscribe } from '@/services/adapters/types';

/** Scans for robots, and tracks Android's limit on scan starts. */
export class RobotScanner {
  private startTimes: Timestamp[] = [];

  constructor(private readonly bluetooth: BluetoothAdapter) {}

  /** Returns how long the caller must wait before `startScan`. */
  getStartDelayMs(): number {
    const now = Date.now();
    const oldestStart = this.startTimes[this.startTimes.length - SCAN_START_LIMIT];
    // A start time is in the future after the phone clock was set back.
    if (oldestStart === undefined || oldestStart > now) return 0;
    return Math.max(0, oldestStart + SCAN_START_WINDOW_MS - now);
  }

  startScan(listener: ScanListener): Unsubscribe {
    this.startTimes = [...this.startTimes, Date.now()].slice(-SCAN_START_LIMIT);
    return this.bluetooth.startScan(ROBOT_SERVICE_UUID, listener);
  }
}
