import type { SkyPhase } from '@/domain/prayer/skyPhase';

type Gradient = readonly [string, string, ...string[]];

export interface Palette {
  dark: boolean;
  ground: string;
  card: string;
  /** A card that nothing may show through. */
  sheet: string;
  border: string;
  text: string;
  secondary: string;
  primary: string;
  onPrimary: string;
  tint: string;
  switchTrack: string;
  switchThumb: string;
  danger: string;
  warning: string;
  warningTint: string;
  board: string;
  scrim: string;
  shadow: string;
  sky: Record<SkyPhase, { colors: Gradient; mosque: string }>;
}

export const LIGHT: Palette = {
  dark: false,
  ground: '#F4F1E6',
  card: '#FFFFFFF0',
  sheet: '#FEFEFD',
  border: '#22744A33',
  text: '#1A1A1A',
  secondary: '#555B57',
  primary: '#22744A',
  onPrimary: '#FFFFFF',
  tint: '#E4F0E9',
  switchTrack: '#8A918C',
  switchThumb: '#FFFFFF',
  danger: '#B3261E',
  warning: '#7A4E00',
  warningTint: '#FFF1CF',
  board: '#0A2A1E',
  scrim: '#0B152099',
  shadow: '#0A2A1E2E',
  sky: {
    dawn: { colors: ['#A9B4EA', '#F9CDBB'], mosque: '#9AA5A6' },
    day: { colors: ['#62B5EA', '#B4DDF4'], mosque: '#6DB29F' },
    dusk: { colors: ['#C9A0D8', '#FBC08C'], mosque: '#B98B86' },
    night: { colors: ['#8496D2', '#BFC8EA'], mosque: '#7484B8' },
  },
};

export const DARK: Palette = {
  dark: true,
  ground: '#0B1520',
  card: '#152238E6',
  sheet: '#152238',
  border: '#2A3F5F',
  text: '#F5F7FA',
  secondary: '#AEB9C9',
  primary: '#66BB6A',
  onPrimary: '#07130C',
  tint: '#1D3840',
  switchTrack: '#64748B',
  switchThumb: '#FFFFFF',
  danger: '#FF9A90',
  warning: '#FFCF70',
  warningTint: '#352C18',
  board: '#080E17',
  scrim: '#000000B3',
  shadow: '#00000066',
  sky: {
    dawn: { colors: ['#141A40', '#5B3D5E'], mosque: '#0D1024' },
    day: { colors: ['#0D2B4A', '#1E5679'], mosque: '#0A1C2A' },
    dusk: { colors: ['#22123C', '#75324A'], mosque: '#160D1E' },
    night: { colors: ['#060C1A', '#172F5A'], mosque: '#060C16' },
  },
};

/** The clock board is dark in both themes. */
export const BOARD = {
  gold: '#DAA520',
  rule: '#DAA5202E',
  inlay: '#DAA52066',
  hijri: '#F4D03F',
  text: '#FFFFFF',
  secondary: '#B4BECE',
  clock: '#FF5A4E',
  prayer: '#FFB74D',
  next: '#5CF2A0',
  currentGround: '#DAA5201F',
  nextGround: '#5CF2A01A',
  nextBorder: '#5CF2A080',
  track: '#FFFFFF24',
} as const;

/** The Athan screen is the same in both themes, and deep enough for white text. */
export const ATHAN = {
  ground: '#1A0F1E',
  text: '#FFFFFF',
  led: '#FFF3D6',
  button: '#FFB74D',
  sky: {
    dawn: ['#121A45', '#3C3A7A', '#8A5480', '#F2A477'],
    day: ['#0B3566', '#145291', '#1F6FAE', '#9AD3F0'],
    dusk: ['#2B1745', '#6E2F55', '#B2455A', '#F9A05C'],
    night: ['#050A18', '#0C1A3C', '#182F62', '#3E5C9E'],
  },
} as const;
