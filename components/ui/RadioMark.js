import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '../../styles/theme';

function RadioMark({ isSelected }) {
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      {isSelected && <View style={styles.dot} />}
    </View>
  );
}

export default memo(RadioMark);

const styles = StyleSheet.create({
  ring: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: palette.tertiary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedRing: { borderColor: palette.link },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: palette.link },
});
