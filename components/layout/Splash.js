import { StyleSheet, View } from 'react-native';

import BrandMark from '../artwork/BrandMark';

/** Continues the launch image while the fonts and device storage load. */
export default function Splash() {
  return (
    <View accessible role="progressbar" aria-label="Starting Kitted" style={styles.splash}>
      <BrandMark size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
