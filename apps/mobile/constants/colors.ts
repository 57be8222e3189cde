export type Gradient = readonly [string, string];

const light = {
  background: '#eef3f8',
  surface: 'rgba(255, 255, 255, 0.86)',
  /** For surfaces that cover other content: sheets, the tab bar, and rows that can be swiped. */
  surfaceOpaque: '#fdfdfe',
  surfaceOutline: 'rgba(255, 255, 255, 0.9)',
  inputBackground: '#f1f5f9',
  outline: '#dfe6ee',
  controlTrack: '#b9c5d3',
  onSurface: '#182433',
  onSurfaceVariant: '#47586d',
  onSurfaceMuted: '#5b6b7e',
  inverseSurface: '#2c3947',
  primary: '#2f5d85',
  onPrimary: '#ffffff',
  primaryContainer: '#e1ecf6',
  primaryOutline: '#cbdced',
  error: '#ad3535',
  errorContainer: '#fbe9e8',
  errorOutline: '#f2d3d1',
  warning: '#805a12',
  warningContainer: '#faf0da',
  success: '#2c6e4f',
  successContainer: '#e2f2e9',
  violet: '#5c4ba0',
  violetContainer: '#edeaf9',
  teal: '#1c6873',
  tealContainer: '#def1f3',
  accent: '#f2c57c',
  onAccent: '#2a1e08',
  onHeader: '#ffffff',
  onHeaderVariant: '#e6eef7',
  headerControl: 'rgba(255, 255, 255, 0.1)',
  headerOutline: 'rgba(255, 255, 255, 0.26)',
  headerGlow: 'rgba(255, 255, 255, 0.07)',
  /** Red on the white Emergency button, which is the same in both schemes. */
  emergency: '#ad3535',
  scrim: 'rgba(8, 14, 22, 0.55)',
  glowBlue: '#dfecf9',
  glowTeal: '#dcf0f4',
  glowWarm: '#f3ece0',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  background: '#0e1620',
  surface: '#1b2736',
  surfaceOpaque: '#1b2736',
  surfaceOutline: '#243345',
  inputBackground: '#141f2c',
  outline: '#2a3a4d',
  controlTrack: '#46596f',
  onSurface: '#eef3f8',
  onSurfaceVariant: '#b7c4d3',
  onSurfaceMuted: '#97a7ba',
  inverseSurface: '#34465b',
  primary: '#8dbce6',
  onPrimary: '#0e1620',
  primaryContainer: '#1f3852',
  primaryOutline: '#294766',
  error: '#f4a09b',
  errorContainer: '#43252a',
  errorOutline: '#553036',
  warning: '#eec377',
  warningContainer: '#3c321d',
  success: '#88d1ab',
  successContainer: '#1b3a2f',
  violet: '#bfb3f2',
  violetContainer: '#2f2a50',
  teal: '#82d0da',
  tealContainer: '#173a41',
  glowBlue: '#14263a',
  glowTeal: '#0f2029',
  glowWarm: '#161a20',
};

export const COLORS = { light, dark };

/** A color that has a matching `<tone>Container`. */
export type Tone = 'primary' | 'error' | 'warning' | 'success' | 'violet' | 'teal';

export const GRADIENTS = {
  light: { header: ['#24486a', '#33638d'], emergency: ['#8c2727', '#b03a3a'] },
  dark: { header: ['#1a344e', '#2a5277'], emergency: ['#6f1f1f', '#983131'] },
} as const satisfies Record<string, Record<string, Gradient>>;
