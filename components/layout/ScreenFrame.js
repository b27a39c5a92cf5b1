import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import { palette } from '../../styles/theme';
import TopBar from './TopBar';

/** A screen: top bar, content, and a `footer` that stays above the keyboard. */
export default function ScreenFrame({ footer, children, ...topBarProps }) {
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <TopBar {...topBarProps} />
      <View style={layoutStyles.fill}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
});
