import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { layoutStyles } from '../../styles/layoutStyles';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import Typography from './Typography';

const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: 240 };

/** A titled group that fades in. `action` sits at the end of the title's line. */
export default function Section({ title, action, children }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={!isMotionReduced && FADE_IN}>
      <View style={[layoutStyles.spreadRow, styles.header]}>
        <Typography variant="section" headingLevel={2}>
          {title}
        </Typography>
        {action}
      </View>
      <View style={layoutStyles.stack}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
});
