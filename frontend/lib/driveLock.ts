import {
  isBatteryTooLowToDrive,
  type ConnectionState,
  type DisconnectReason,
  type Telemetry,
} from './robot';

export type DriveLock = DisconnectReason | 'fault' | 'lowBattery' | 'playing';

/** Returns why the robot cannot be driven, or null if it can. */
export function getDriveLock(
  connection: ConnectionState,
  telemetry: Pick<Telemetry, 'state' | 'batteryPct'> | null,
): DriveLock | null {
  if (connection.status === 'disconnected') return connection.reason;
  if (!telemetry) return 'outOfRange';
  if (telemetry.state === 'error') return 'fault';
  if (isBatteryTooLowToDrive(telemetry.batteryPct)) return 'lowBattery';
  return telemetry.state === 'playing' ? 'playing' : null;
}
