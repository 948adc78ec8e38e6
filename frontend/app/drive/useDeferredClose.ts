import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/**
 * Delays closing the screen until `isBusy` is false. A second attempt closes it at once, so that
 * a task that never settles cannot trap the user.
 */
export function useDeferredClose(isBusy: boolean): void {
  const navigation = useNavigation();
  const deferredAction = useRef<NavigationAction | null>(null);

  usePreventRemove(isBusy, ({ data }) => {
    if (deferredAction.current) navigation.dispatch(data.action);
    else deferredAction.current = data.action;
  });

  useEffect(() => {
    if (!isBusy && deferredAction.current) navigation.dispatch(deferredAction.current);
  }, [isBusy, navigation]);
}
