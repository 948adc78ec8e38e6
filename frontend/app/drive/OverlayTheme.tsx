import { useMemo, type ReactElement, type ReactNode } from 'react';

import { createColors, OVERLAY_COLORS } from '@/constants/colors';
import { ThemeContext, type Theme } from '@/contexts/ThemeContext';
import { useSetting } from '@/hooks/useSetting';

/** Gives the shared components light-on-dark colours over the camera, in either colour scheme. */
export function OverlayTheme({ children }: { children: ReactNode }): ReactElement {
  const [accent] = useSetting('accent');
  const theme = useMemo<Theme>(
    () => ({ scheme: 'dark', colors: { ...createColors('dark', accent), ...OVERLAY_COLORS } }),
    [accent],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
