import { createRequiredContext } from './requiredContext';

import type { Colors, ColorScheme } from '@/constants/colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
