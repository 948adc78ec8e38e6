import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useNow } from './useNow';

import { useUserServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { getRemainingSec } from '@/lib/countdown';
import type { PlaySession } from '@/lib/models';
import type { PlaySnapshot, PlayState } from '@/lib/play';
import type { RobotStoreState } from '@/stores/robotStore';

// Both stores change with each telemetry frame. Select the narrowest value that a component shows.

export function useRobotStore<Value>(selector: (state: RobotStoreState) => Value): Value {
  return useStore(useUserServices().robot.robotStore, selector);
}

export function usePlayStore<Value>(selector: (snapshot: PlaySnapshot) => Value): Value {
  return useStore(useUserServices().robot.playStore, selector);
}

export function useIsRobotPaired(): boolean {
  return useRobotStore(({ robot }) => robot !== null);
}

export function useIsRobotConnected(): boolean {
  return useRobotStore(({ connection }) => connection.status === 'connected');
}

/** Returns a generic name while no robot is paired. */
export function useRobotNickname(): string {
  return useRobotStore(({ robot }) => robot?.nickname ?? 'Your robot');
}

/** Returns the last reported level, which is current while the robot is connected. */
export function useBatteryPct(): number | undefined {
  return useRobotStore(({ robot }) => robot?.lastBatteryPct);
}

export function usePlayStatus(): PlayState['status'] {
  return usePlayStore(({ play }) => play.status);
}

/** Returns one field of the running play session, or undefined if none is running. */
export function useRunningPlayField<Field extends keyof PlaySession>(
  field: Field,
): PlaySession[Field] | undefined {
  return usePlayStore(({ play }) =>
    play.status === 'running' ? play.playSession[field] : undefined,
  );
}

/** Returns the running play's remaining seconds, or 0. It keeps counting with no link. */
export function useRemainingSec(): number {
  const now = useNow(1000);
  return usePlayStore(({ play }) =>
    play.status === 'running' ? getRemainingSec(play.playSession, now) : 0,
  );
}

export function useIsStopPending(): boolean {
  return usePlayStore(({ isStopPending }) => isStopPending);
}

/** Returns a function that requests a stop, and reports a failure to save the request. */
export function useStopPlay(): () => void {
  const { robot } = useUserServices();
  const showSnackbar = useShowSnackbar();
  const stop = useMutation({
    mutationFn: () => robot.stopPlay(),
    onError: () =>
      showSnackbar(
        'Couldn’t save. Keep Pouncer open until the robot stops, and check your phone’s free space.',
      ),
  });
  return () => stop.mutate();
}

/**
 * Returns the sentence for a confirmation whose action ends a play, or undefined if none can be
 * running. With `petId`, only that pet's play counts.
 */
export function useActivePlayWarning(petId?: string): string | undefined {
  const now = useNow(1000);
  const playingPetId = usePlayStore(({ play, provisionalPlaySession: provisional }) => {
    if (play.status === 'running') return play.playSession.petId;
    return provisional && getRemainingSec(provisional, now) > 0 ? provisional.petId : undefined;
  });
  const isConnected = useIsRobotConnected();
  const nickname = useRobotNickname();
  if (!playingPetId || (petId && petId !== playingPetId)) return undefined;
  return isConnected
    ? `${nickname} is playing right now and will be stopped first.`
    : `${nickname} can’t be reached, so it may keep playing until its time is up.`;
}
