import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';

import { fontFamilies, palette } from './theme';

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: palette.link,
    background: palette.background,
    surface: palette.card,
    onSurface: palette.text,
    onSurfaceVariant: palette.tertiary,
    onSurfaceDisabled: palette.tertiary,
    secondaryContainer: palette.chip,
    onSecondaryContainer: palette.text,
    outline: palette.strongBorder,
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
