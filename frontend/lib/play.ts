import type { PlaySession } from './models';

export type PlayRequest = Pick<PlaySession, 'petId' | 'intensity' | 'plannedMin'>;

export type StartPlayResult =
  'started' | 'noResponse' | 'lowBattery' | 'busy' | 'fault' | 'notConnected';

export type PlayState =
  | { status: 'idle' }
  | { status: 'starting' }
  /**
   * `playSession` has the live counters. The status lasts through the first 60 s of a lost link,
   * and returns when the phone reconnects during the play.
   */
  | { status: 'running'; playSession: PlaySession }
  /**
   * The robot runs a play that has no record here, such as one from another phone. With no link,
   * the status lasts only while the play's stop is pending.
   */
  | { status: 'unknownPlay' };

export interface PlaySnapshot {
  play: PlayState;
  /** The running, unknown or provisional play has a stop that the robot has not confirmed. */
  isStopPending: boolean;
  /**
   * The diary entry of the play that has ended or been interrupted. It is set in the update in
   * which `play` leaves `running`, and cleared when a play starts or resumes. It stays null if
   * the user has deleted the play's pet or entry.
   */
  endedEntryId: string | null;
  /**
   * The paired robot's newest provisionally interrupted play session. The robot may still be
   * playing it.
   */
  provisionalPlaySession: PlaySession | null;
}
