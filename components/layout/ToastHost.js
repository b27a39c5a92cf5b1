import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { GUTTER, palette, radii } from '../../styles/theme';
import Notice from '../ui/Notice';

function renderToast({ type, text1, isVisible }) {
  if (!isVisible) return null;
  return (
    <View style={styles.toast}>
      <Notice tone={type} message={text1} />
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 60} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: GUTTER,
    borderRadius: radii.button,
    backgroundColor: palette.raised,
    boxShadow: `0 8px 24px ${palette.scrim}`,
  },
});
