import { DarkTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme } from 'react-native-paper';

import { fontFamilies, palette } from './theme';

// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it bundles all of Paper.
export const paperTheme = {
  ...DefaultTheme,
  dark: true,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: palette.link,
    background: palette.background,
    surface: palette.card,
    onSurface: palette.text,
    onSurfaceVariant: palette.tertiary,
    onSurfaceDisabled: palette.tertiary,
    secondaryContainer: palette.chip,
    onSecondaryContainer: palette.text,
    outline: palette.strongBorder,
    surfaceDisabled: palette.border,
    error: palette.error,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: palette.selection,
    background: palette.background,
    card: palette.card,
    text: palette.text,
    border: palette.border,
  },
};
