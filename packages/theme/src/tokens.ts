/** Plain values with no React Native import, so that the server and the build can use them too. */

export const brand = {
  green: '#9AC26B',
  deepGreen: '#546D36',
  ink: '#22281B',
  cream: '#FFFCF5',
  white: '#FFFFFF',
  orange: '#EE8429',
  rust: '#B5441F',
  sage: '#8FAE6B',
} as const;

const light = {
  page: '#FFFCF5',

  surface: '#FFFFFF',
  chip: '#FAF3E9',
  /** A green wash: the search field, a chosen row. */
  tint: '#E9F0E0',
  text: '#22281B',
  muted: '#666666',
  /** The main fill. Too pale for text: use `green`. */
  primary: '#9AC26B',
  onPrimary: '#22281B',
  green: '#546D36',
  accent: '#EE8429',
  onAccent: '#22281B',
  error: '#B91C1C',
  onError: '#FFFFFF',
  hairline: '#E6E2D6',
  /** The edge of a control, 3:1 against the page. */
  outline: '#8B8F82',
  skeleton: '#F0EADD',
  inverse: '#22281B',
  onInverse: '#FFFCF5',
  inverseAction: '#B9DC8F',
  pressed: 'rgba(34, 40, 27, 0.1)',
  backdrop: 'rgba(11, 15, 22, 0.55)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  page: '#0B0F16',

  surface: '#111827',
  chip: '#1F2937',
  tint: '#1B2820',
  text: '#F3F4F6',
  muted: '#9CA3AF',
  primary: '#9AC26B',
  onPrimary: '#22281B',
  green: '#9AC26B',
  accent: '#EE8429',
  onAccent: '#22281B',
  error: '#F87171',
  onError: '#0B0F16',
  hairline: '#273142',
  outline: '#6B7280',
  skeleton: '#1F2937',
  inverse: '#F3F4F6',
  onInverse: '#111827',
  inverseAction: '#45602A',
  pressed: 'rgba(243, 244, 246, 0.12)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** Staff and drivers work on pale green, so their chips and edges are green where a customer's are cream. */
export const workplaceColors: Record<Scheme, Partial<Palette>> = {
  light: { page: '#EFF4EB', chip: '#E4ECDB', tint: '#E1EAD6', hairline: '#D6DFCB', skeleton: '#E1EAD6' },
  dark: {},
};

export type Tone = 'fresh' | 'info' | 'ready' | 'success' | 'danger' | 'warning' | 'neutral';
export type Tones = Record<Tone, { text: string; fill: string }>;

/** Text on fill, for pills and banners. */
export const tones: Record<Scheme, Tones> = {
  light: {
    fresh: { text: '#305535', fill: '#E9F5E6' },
    info: { text: '#114A9F', fill: '#E4F0FF' },
    ready: { text: '#5A2E7A', fill: '#F2E8FB' },
    success: { text: '#1E5F1E', fill: '#E5F6E5' },
    danger: { text: '#8A1C1C', fill: '#FBE9E9' },
    warning: { text: '#7A3E06', fill: '#FDEBD3' },
    neutral: { text: '#4B4F45', fill: '#F0EDE4' },
  },
  dark: {
    fresh: { text: '#C4E3B5', fill: '#1D3020' },
    info: { text: '#B3D1FF', fill: '#14294A' },
    ready: { text: '#DFC4F5', fill: '#33204A' },
    success: { text: '#A9E2A9', fill: '#15321A' },
    danger: { text: '#FBB8B8', fill: '#421A1A' },
    warning: { text: '#FBCF9B', fill: '#3D2710' },
    neutral: { text: '#D1D5DB', fill: '#1F2937' },
  },
};

export const statusTones = {
  placed: 'fresh',
  accepted: 'info',
  preparing: 'info',
  ready: 'ready',
  out_for_delivery: 'ready',
  completed: 'success',
  rejected: 'danger',
  cancelled: 'danger',
} as const satisfies Record<string, Tone>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, page: 16 } as const;

export const radius = { small: 8, photo: 12, card: 16, dialog: 24, button: 32, pill: 999 } as const;

export const size = {
  hairline: 1,
  /** The smallest thing a thumb is asked to hit. */
  target: 44,
  control: 52,
  smallControl: 36,
  header: 56,
  tabBar: 60,
  iconSmall: 18,
  icon: 24,
  iconLarge: 40,
  emblem: 88,
  thumbnail: 64,
  photo: 100,
  map: 220,
  tallMap: 300,
  sidebar: 200,
  rail: 64,
  /** The narrowest column of kitchen tickets. */
  ticket: 270,
  form: 420,
  dialog: 560,
  content: 800,
  wideContent: 1280,
  /** From this width the staff sidebar shows its labels. */
  tablet: 768,
} as const;

export const opacity = { disabled: 0.45 } as const;

/** How far the user's text size enlarges the type. Bars that never scroll must leave room for the page. */
export const largestText = { page: 2, title: 1.5, bar: 1.3 } as const;

export const fontSize = { caption: 12, label: 14, body: 16, heading: 18, title: 24, display: 28 } as const;

export type Script = 'latin' | 'arabic';
export type Weight = 'regular' | 'bold';

export const fontFamilies = {
  latin: { regular: 'Outfit_400Regular', bold: 'Outfit_600SemiBold' },
  arabic: { regular: 'ReadexPro_400Regular', bold: 'ReadexPro_600SemiBold' },
} as const satisfies Record<Script, Record<Weight, string>>;

/** Arabic needs more room for its dots and descenders. */
export const leading: Record<Script, number> = { latin: 1.35, arabic: 1.55 };
