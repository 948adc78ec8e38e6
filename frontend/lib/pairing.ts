import type { Timestamp } from './models';

export interface NearbyRobot {
  deviceId: string;
  name: string;
  /** Signal strength in dBm. */
  rssi: number | null;
}

export type SignalStrength = 'strong' | 'fair' | 'weak';

export type PairingFailure = 'unreachable' | 'unknownProtocol' | 'saveFailed';

/** `robots` is in order of discovery, so that a row does not move under the user's finger. */
export type PairingState =
  /** The initial state. The system's permission prompt may be showing. */
  | { status: 'preparing' }
  /** The system has not asked yet. The screen explains the need first. */
  | { status: 'permissionNeeded'; permissionKind: 'bluetooth' | 'location' }
  /** `location` is for Android 11 and older. */
  | { status: 'permissionDenied'; permissionKind: 'bluetooth' | 'location' }
  | { status: 'locationServicesOff' }
  | { status: 'bluetoothOff' }
  | { status: 'unsupported' }
  | { status: 'scanning'; robots: NearbyRobot[]; deadline: Timestamp }
  /** `robots` is not empty. */
  | { status: 'scanFinished'; robots: NearbyRobot[] }
  | { status: 'nothingFound' }
  | { status: 'scanFailed' }
  | { status: 'connecting'; robot: NearbyRobot }
  | { status: 'connectionFailed'; robot: NearbyRobot; failure: PairingFailure }
  /** Another account on this phone has paired `robot`. */
  | { status: 'confirmingMove'; robot: NearbyRobot }
  /** The robot store has the robot. */
  | { status: 'paired' };

const STRONG_SIGNAL_DBM = -60;
const FAIR_SIGNAL_DBM = -78;

export function getSignalStrength(rssi: number | null): SignalStrength {
  if (rssi === null || rssi < FAIR_SIGNAL_DBM) return 'weak';
  return rssi < STRONG_SIGNAL_DBM ? 'fair' : 'strong';
}

/** Returns whether the list of nearby robots shows both values in the same way. */
export function hasSameListing(first: NearbyRobot, second: NearbyRobot): boolean {
  return (
    first.name === second.name && getSignalStrength(first.rssi) === getSignalStrength(second.rssi)
  );
}
