import type { AccentName } from '@/constants/colors';

export const CONTROL_LAYOUTS = ['joystick', 'throttle', 'button'] as const;
export type ControlLayout = (typeof CONTROL_LAYOUTS)[number];

export const CONTROL_LAYOUT_LABELS: Record<ControlLayout, string> = {
  joystick: 'Joystick',
  throttle: 'Throttle',
  button: 'Button',
};

export const SPEED_LIMITS_PCT = [50, 75, 100] as const;
export type SpeedLimitPct = (typeof SPEED_LIMITS_PCT)[number];

export const COLOR_SCHEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ColorSchemePreference = (typeof COLOR_SCHEME_PREFERENCES)[number];

export interface Settings {
  isVibrationEnabled: boolean;
  controlLayout: ControlLayout;
  speedLimitPct: SpeedLimitPct;
  colorScheme: ColorSchemePreference;
  accent: AccentName;
  selectedPetId: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  isVibrationEnabled: true,
  controlLayout: 'joystick',
  speedLimitPct: 100,
  colorScheme: 'system',
  accent: 'blue',
  selectedPetId: null,
};
