import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useUserServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import type { PlayRequest, StartPlayResult } from '@/lib/play';

interface StartFailure {
  title: string;
  text: string;
}

const FAILURES: Record<StartPlayResult, StartFailure | undefined> = {
  started: undefined,
  noResponse: { title: 'Robot didn’t respond', text: 'Move closer and try again.' },
  notConnected: { title: 'The connection dropped', text: 'Move closer and try again.' },
  lowBattery: { title: 'Battery too low to play', text: 'Charge the robot and try again.' },
  busy: { title: 'Robot was busy', text: 'Wait a moment and try again.' },
  fault: { title: 'Robot couldn’t start', text: 'Switch it off and on, then try again.' },
};

const SAVE_FAILURE: StartFailure = {
  title: 'Couldn’t start',
  text: 'Check your phone’s free space and try again.',
};

interface StartPlayState {
  startPlay(request: PlayRequest): void;
  isStarting: boolean;
  /** Why the last attempt failed. */
  failure: StartFailure | undefined;
}

export function useStartPlay(): StartPlayState {
  const { robot } = useUserServices();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const start = useMutation({
    mutationFn: (request: PlayRequest) => robot.startPlay(request),
    // A user who has left the screen would otherwise believe that the play is running.
    onSettled: (result) => {
      const failure = result ? FAILURES[result] : SAVE_FAILURE;
      if (failure && !navigation.isFocused()) showSnackbar(`${failure.title}. ${failure.text}`);
    },
  });

  return {
    startPlay: start.mutate,
    isStarting: start.isPending,
    failure: start.isError ? SAVE_FAILURE : start.data && FAILURES[start.data],
  };
}
