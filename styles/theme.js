export const palette = {
  backdrop: '#050510',
  background: '#0B0E1E',
  card: '#121B33',
  raised: '#151D36',
  selectedCard: '#1D1E47',
  chip: '#2D2A63',
  tabBar: '#0B1224',
  headerTop: '#1A2744',
  border: 'rgba(255, 255, 255, 0.06)',
  strongBorder: 'rgba(255, 255, 255, 0.14)',
  track: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(3, 4, 12, 0.78)',

  text: '#FFFFFF',
  secondary: '#B8C5D9',
  tertiary: '#8B9BB5',
  link: '#A594FF',

  selection: '#7B61FF',
  buttonStart: '#7250F0',
  buttonEnd: '#5B4FCF',
  orange: '#FF8A00',
  teal: '#4FD1C5',
  blue: '#5BA3E8',
  success: '#4ADE80',
  warning: '#FBBF24',
  error: '#FF8A8A',
  dangerButton: '#B4323F',
};

export const fontFamilies = {
  regular: 'Saira_400Regular',
  semiBold: 'Saira_600SemiBold',
  bold: 'Saira_700Bold',
};

export const textStyles = {
  total: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  figure: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 23 },
  row: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12.5, lineHeight: 17 },
  overline: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
};

export const radii = { chip: 10, button: 14, card: 18, hero: 22 };

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const MAX_COLUMN_WIDTH = 480;
/** Font scale limit for bars that stay on screen, so that they leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Returns a `#RRGGBB` colour with an opacity between 0 and 1. */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor + alpha.padStart(2, '0');
}
