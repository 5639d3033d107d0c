const FIXED_COLORS = {
  header: '#000000',
  headerControl: '#222222',
  headerTrack: '#333333',
  textOnHeader: '#FFFFFF',
  textSecondaryOnHeader: '#B3B3B3',
  warningOnHeader: '#FFC466',
  dangerOnHeader: '#FF7A70',
  headerField: '#FFFFFF',
  textOnHeaderField: '#111111',
  textSecondaryOnHeaderField: '#666666',
  accent: '#00DC5A',
  accentHalo: '#00DC5A1A',
  accentGradientEnd: '#00B09B',
  textOnAccent: '#000000',
  backdrop: '#00000099',
  transparent: '#00000000',
} as const;

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F5F5F5',
  surface: '#FFFFFF',
  surfaceInverse: '#1E1E1E',
  text: '#111111',
  textSecondary: '#666666',
  accentText: '#007A33',
  accentTint: '#E0FBEB',
  warningText: '#8A5200',
  warningTint: '#FFF3DC',
  infoText: '#5B3FC4',
  infoTint: '#EEE9FF',
  danger: '#C62828',
  dangerTint: '#FDECEA',
  textOnDanger: '#FFFFFF',
  divider: '#ECECEC',
  border: '#8E8E8E',
} as const;

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, `#${string}`>;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#121212',
  surface: '#1E1E1E',
  surfaceInverse: '#262626',
  text: '#F2F2F2',
  textSecondary: '#A6A6A6',
  accentText: '#00DC5A',
  accentTint: '#10301D',
  warningText: '#FFC466',
  warningTint: '#33260F',
  infoText: '#BCA9FF',
  infoTint: '#2A2347',
  danger: '#FF7A70',
  dangerTint: '#3A1D1B',
  textOnDanger: '#000000',
  divider: '#2C2C2C',
  border: '#777777',
};

/** Foreground and background pairs for tiles, avatars, badges and banners. */
export const TINTS = {
  green: { foreground: 'accentText', background: 'accentTint' },
  amber: { foreground: 'warningText', background: 'warningTint' },
  violet: { foreground: 'infoText', background: 'infoTint' },
  red: { foreground: 'danger', background: 'dangerTint' },
  grey: { foreground: 'text', background: 'divider' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type TintName = keyof typeof TINTS;

export const FONT_FAMILIES = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
  monospace: 'SpaceMono_400Regular',
} as const;

export const FONT_SIZES = {
  display: 32,
  title: 22,
  rowTitle: 17,
  body: 16,
  caption: 14,
  small: 12,
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { field: 12, card: 16, sheet: 24, pill: 999 } as const;
export const SHADOWS = { card: '0 1px 2px #0000001A', floating: '0 6px 16px #00000047' } as const;
export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 52;
export const ANIMATION_DURATION_MS = 200;
