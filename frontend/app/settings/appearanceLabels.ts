import type { AccentName } from '@/constants/colors';
import type { ColorSchemePreference } from '@/lib/settings';

export const COLOR_SCHEME_LABELS: Record<ColorSchemePreference, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export const ACCENT_LABELS: Record<AccentName, string> = {
  blue: 'Sky',
  green: 'Mint',
  coral: 'Coral',
  purple: 'Lilac',
};
