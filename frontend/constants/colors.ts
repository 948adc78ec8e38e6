export type ColorScheme = 'light' | 'dark';

export const ACCENT_NAMES = ['blue', 'green', 'coral', 'purple'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

const LIGHT_BASE = {
  background: '#F5F9FC',
  surface: '#FFFFFF',
  surfaceMuted: '#E4ECF1',
  /** The selected segment, on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  text: '#0E2633',
  textMuted: '#55697A',
  border: '#DFE8EE',
  inputBorder: '#7A8E9E',
  onAccent: '#08202D',
  onHeader: '#08202D',
  ringTrack: '#FFFFFF59',
  backdrop: '#08202D99',
  success: '#1B7A48',
  successSurface: '#DFF5E8',
  warning: '#8A5300',
  warningSurface: '#FFF0D1',
  danger: '#BD3430',
  dangerSurface: '#FDE7E5',
  calm: '#5B4BB7',
  calmSurface: '#ECE9FC',
};

const DARK_BASE: typeof LIGHT_BASE = {
  background: '#12181C',
  surface: '#1D262C',
  surfaceMuted: '#27333B',
  surfaceRaised: '#43545F',
  text: '#F1F6F9',
  textMuted: '#A3B4C0',
  border: '#2E3B44',
  inputBorder: '#7A8E9E',
  onAccent: '#08202D',
  onHeader: '#F1F6F9',
  ringTrack: '#FFFFFF26',
  backdrop: '#000000B3',
  success: '#6FD9A0',
  successSurface: '#16382A',
  warning: '#FFC969',
  warningSurface: '#3D2F12',
  danger: '#FF8F88',
  dangerSurface: '#43201F',
  calm: '#B9AEFF',
  calmSurface: '#2A2650',
};

interface AccentShades {
  accentText: string;
  accentSurface: string;
  /** The disc behind a pet on the header colour. */
  headerDisc: string;
}

interface AccentPalette {
  accent: string;
  light: AccentShades;
  dark: AccentShades & { header: string };
}

const ACCENTS: Record<AccentName, AccentPalette> = {
  blue: {
    accent: '#52AFDD',
    light: { accentText: '#0E6794', accentSurface: '#E1F1FA', headerDisc: '#C9E8F8' },
    dark: {
      accentText: '#7CC8EE',
      accentSurface: '#183544',
      headerDisc: '#235F7F',
      header: '#17455D',
    },
  },
  green: {
    accent: '#5DC294',
    light: { accentText: '#146B47', accentSurface: '#E0F5EA', headerDisc: '#CDEFDD' },
    dark: {
      accentText: '#7FDBB0',
      accentSurface: '#17392B',
      headerDisc: '#24684C',
      header: '#184B37',
    },
  },
  coral: {
    accent: '#FA9582',
    light: { accentText: '#A63C27', accentSurface: '#FEEBE6', headerDisc: '#FFE0D8' },
    dark: {
      accentText: '#FFAD9D',
      accentSurface: '#43271F',
      headerDisc: '#864437',
      header: '#632F25',
    },
  },
  purple: {
    accent: '#B09CF0',
    light: { accentText: '#5C41B8', accentSurface: '#EFEAFD', headerDisc: '#E4DCFC' },
    dark: {
      accentText: '#C5B5FA',
      accentSurface: '#2E2750',
      headerDisc: '#54448F',
      header: '#3C2F70',
    },
  },
};

export type Colors = typeof LIGHT_BASE &
  AccentShades & { accent: string; header: string; ringProgress: string; tabIndicator: string };

export type ColorName = keyof Colors;

export function createColors(scheme: ColorScheme, accentName: AccentName): Colors {
  const { accent, light, dark } = ACCENTS[accentName];
  if (scheme === 'dark') {
    return { ...DARK_BASE, ...dark, accent, ringProgress: accent, tabIndicator: accent };
  }
  return {
    ...LIGHT_BASE,
    ...light,
    accent,
    header: accent,
    ringProgress: '#FFFFFF',
    tabIndicator: light.headerDisc,
  };
}

/** Colours for controls over a photo or the camera preview, the same in every theme. */
export const OVERLAY_COLORS = {
  background: '#0B1216',
  surface: '#12181CBF',
  border: '#FFFFFF33',
  text: '#FFFFFF',
  textMuted: '#D5E0E7',
  success: DARK_BASE.success,
  warning: DARK_BASE.warning,
};

/** The text and background colours of a chip or a notice. */
export const TONES = {
  accent: { text: 'accentText', surface: 'accentSurface' },
  neutral: { text: 'textMuted', surface: 'surfaceMuted' },
  success: { text: 'success', surface: 'successSurface' },
  warning: { text: 'warning', surface: 'warningSurface' },
  danger: { text: 'danger', surface: 'dangerSurface' },
  calm: { text: 'calm', surface: 'calmSurface' },
} as const satisfies Record<string, { text: ColorName; surface: ColorName }>;

export type Tone = keyof typeof TONES;
