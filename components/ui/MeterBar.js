import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { layoutStyles } from '../../styles/layoutStyles';
import { palette } from '../../styles/theme';

const GROW = {
  animationName: { from: { transform: [{ scaleX: 0 }] }, to: { transform: [{ scaleX: 1 }] } },
  animationDuration: 500,
  animationTimingFunction: 'ease-out',
};

/** A decorative bar filled to `fraction` (0 to 1) with a gradient of two `colors`. */
export default function MeterBar({ fraction, colors }) {
  const isMotionReduced = useReducedMotion();
  const width = `${Math.min(fraction, 1) * 100}%`;
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, { width }, !isMotionReduced && GROW]}>
        <LinearGradient
          colors={colors}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={layoutStyles.fill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, backgroundColor: palette.track },
  fill: { height: 8, borderRadius: 4, overflow: 'hidden', transformOrigin: 'left' },
});
