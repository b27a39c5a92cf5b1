import { StyleSheet, View } from 'react-native';

import BrandMark from '../artwork/BrandMark';

/** Continues the launch image while the fonts and device storage load. */
export default function Splash() {
  return (
    <View role="main" style={styles.splash}>
      <View role="heading" aria-level={1}>
        <View accessible role="progressbar" aria-label="Starting Kitted">
          <BrandMark size={96} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
