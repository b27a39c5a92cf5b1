import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { MAX_COLUMN_WIDTH, palette } from '../../styles/theme';

const GRADIENT = [palette.headerTop, palette.backdrop, palette.selectedCard];

/** Keeps the phone layout in a centred column on a wide window. */
export default function CenteredColumn({ children }) {
  return (
    <LinearGradient
      colors={GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.backdrop}
    >
      <View style={styles.column}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center' },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: palette.background,
    boxShadow: `0 0 0 1px ${palette.strongBorder}`,
  },
});
