import type { PlayState } from './play';
import {
  isBatteryTooLowToPlay,
  type ConnectionState,
  type DisconnectReason,
  type Telemetry,
} from './robot';

interface RobotConditions {
  connection: ConnectionState;
  telemetry: Pick<Telemetry, 'state' | 'batteryPct'> | null;
}

/** The value of the connection chip. */
export type RobotStatus = ConnectionState['status'] | 'lowBattery';

/** A condition that needs the user's action. Being out of range is normal, so it is not one. */
export type RobotProblem = Exclude<DisconnectReason, 'notPaired' | 'outOfRange'> | 'fault';

export type PlayBlocker = 'connecting' | 'notConnected' | 'fault' | 'busy' | 'lowBattery';

export function getRobotStatus({ connection, telemetry }: RobotConditions): RobotStatus {
  return telemetry && isBatteryTooLowToPlay(telemetry.batteryPct)
    ? 'lowBattery'
    : connection.status;
}

export function getRobotProblem({ connection, telemetry }: RobotConditions): RobotProblem | null {
  if (telemetry?.state === 'error') return 'fault';
  if (connection.status !== 'disconnected') return null;
  const { reason } = connection;
  return reason === 'notPaired' || reason === 'outOfRange' ? null : reason;
}

/** Returns the reason that a play cannot start, or null if it can. */
export function getPlayBlocker(
  { connection, telemetry }: RobotConditions,
  playStatus: PlayState['status'],
): PlayBlocker | null {
  if (playStatus === 'starting') return null;
  if (!telemetry) return connection.status === 'scanning' ? 'connecting' : 'notConnected';
  if (telemetry.state === 'error') return 'fault';
  if (playStatus === 'unknownPlay') return 'busy';
  return isBatteryTooLowToPlay(telemetry.batteryPct) ? 'lowBattery' : null;
}
