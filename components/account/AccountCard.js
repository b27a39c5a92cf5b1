import { StyleSheet, View } from 'react-native';

import { applyOpacity, palette, radii } from '../../styles/theme';

/** The raised card at the top of Account. */
export default function AccountCard({ children }) {
  return <View style={styles.card}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: 14,
    padding: 18,
    backgroundColor: palette.raised,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: applyOpacity(palette.selection, 0.25),
  },
});
