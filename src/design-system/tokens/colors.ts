const INK = '#14171A';
const PAPER = '#F3F0E7';
const WHITE = '#FFFFFF';
const YELLOW = '#FFD21F';

export const lightColors = {
  background: PAPER,
  surface: '#FCFAF3',
  surfaceMuted: '#E8E4D6',
  divider: '#D5CFBD',
  outline: INK,
  shadow: INK,
  scrim: 'rgba(10, 12, 13, 0.6)',
  text: INK,
  textSubdued: '#54524A',
  primary: '#0A7A3B',
  onPrimary: WHITE,
  highlight: YELLOW,
  highlightMuted: '#FCEDB5',
  onHighlight: INK,
  destructive: '#C22F27',
  onDestructive: WHITE,
  scorePanel: INK,
  scorePanelMuted: '#33383A',
  onScorePanel: PAPER,
  onScorePanelSubdued: '#B9B7AC',
  /** Green and red with enough contrast on scorePanel. */
  positiveOnScorePanel: '#35C56F',
  negativeOnScorePanel: '#FF7468',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  background: '#121415',
  surface: '#1D2021',
  surfaceMuted: '#282C2D',
  divider: '#34393A',
  outline: '#70756F',
  shadow: '#000000',
  scrim: 'rgba(0, 0, 0, 0.72)',
  text: PAPER,
  textSubdued: '#B9B7AC',
  primary: '#35C56F',
  onPrimary: '#0D1410',
  highlightMuted: '#3F3812',
  destructive: '#FF7468',
  onDestructive: INK,
  scorePanel: '#070808',
  scorePanelMuted: '#282C2D',
};

/** Everything that is drawn on the pitch. These colours are the same in both themes. */
export const pitchColors = {
  stripeLight: '#2F9350',
  stripeDark: '#2A8748',
  surround: '#22713C',
  line: 'rgba(255, 255, 255, 0.85)',
  net: 'rgba(255, 255, 255, 0.25)',
  white: WHITE,
  ink: INK,
  shadow: 'rgba(20, 23, 26, 0.45)',
  cone: '#FF8A1F',
  zone: 'rgba(255, 210, 31, 0.28)',
  zoneOutline: YELLOW,
};

export const teamColors = { home: '#1F55D6', away: '#D42B2B' };
/** Lighter team colours for bars and dots on dark surfaces. */
export const teamAccentColors = { home: '#4C82FF', away: '#F5483F' };
export const strokeColors = { white: WHITE, yellow: YELLOW, red: '#FF4438', black: INK };
export const cardColors = { yellow: YELLOW, red: teamColors.away };
