import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the space to keep clear for the home indicator. The tab bar covers it on tab screens. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return isAboveTabBar ? 0 : bottom;
}
