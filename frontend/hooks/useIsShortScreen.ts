import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;

/** Returns true on a phone where pictures must shrink to keep the main action in view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
