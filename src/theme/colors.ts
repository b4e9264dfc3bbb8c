export const lightColors = {
  primary: '#007B8E',
  onPrimary: '#FFFFFF',
  primaryText: '#006B7C',
  primaryContainer: '#E8F6F8',
  header: '#007B8E',
  onHeader: '#FFFFFF',
  /** Translucent, so that `onHeader` text above it keeps a contrast of 4.5. */
  headerAccent: 'rgba(17, 159, 179, 0.2)',
  /** Decoration only: text on it has too little contrast. */
  accent: '#119FB3',
  background: '#F5F7FA',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  selectedSegment: '#FFFFFF',
  /** The track of a switch that is off: 3:1 on `surface`. */
  inactiveTrack: '#87969C',
  text: '#12262B',
  textSecondary: '#566970',
  success: '#14733F',
  successContainer: '#E3F5EA',
  warning: '#925400',
  warningContainer: '#FFF2DB',
  error: '#B42318',
  onError: '#FFFFFF',
  errorContainer: '#FDECEA',
  referenceRange: '#8FD3A8',
  mapWater: '#BFE3EA',
  scrim: 'rgba(6, 20, 24, 0.55)',
  /** For QR codes, documents and medical images, which ignore the scheme. */
  white: '#FFFFFF',
  black: '#000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  primary: '#66D9E8',
  onPrimary: '#06262B',
  primaryText: '#66D9E8',
  primaryContainer: '#233436',
  header: '#0B4650',
  headerAccent: 'rgba(17, 159, 179, 0.3)',
  background: '#121212',
  surface: '#1D2229',
  border: '#2F3740',
  selectedSegment: '#525E69',
  inactiveTrack: '#67737C',
  text: '#F2F6F7',
  textSecondary: '#A3B1B7',
  success: '#6FD79A',
  successContainer: '#16301F',
  warning: '#F5BE63',
  warningContainer: '#382A10',
  error: '#FF8F87',
  onError: '#3B1C1A',
  errorContainer: '#3B1C1A',
  referenceRange: '#2F7A4D',
  mapWater: '#0B2A31',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** The foreground and background pairs of badges, notices and icon tiles. */
export const tones = {
  primary: {foreground: 'primaryText', background: 'primaryContainer'},
  solid: {foreground: 'onPrimary', background: 'primary'},
  success: {foreground: 'success', background: 'successContainer'},
  warning: {foreground: 'warning', background: 'warningContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
  neutral: {foreground: 'textSecondary', background: 'border'},
} as const satisfies Record<
  string,
  {foreground: ColorName; background: ColorName}
>;

export type Tone = keyof typeof tones;
