import { useEffect } from 'react';

import { useUserServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';

const FAILURE_MESSAGE =
  'Couldn’t save that choice, so it lasts only until Pouncer closes. Check your phone’s free space.';

/** Shows a snackbar when a setting that any screen changed cannot be stored. */
export function useSettingsSaveNotice(): void {
  const { subscribeToSettingsSaveFailures } = useUserServices();
  const showSnackbar = useShowSnackbar();
  useEffect(
    () => subscribeToSettingsSaveFailures(() => showSnackbar(FAILURE_MESSAGE)),
    [subscribeToSettingsSaveFailures, showSnackbar],
  );
}
