import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '../../styles/layoutStyles';
import { GUTTER, MAX_COLUMN_WIDTH, palette, radii } from '../../styles/theme';
import { captureFocus } from '../../utils/keyboardFocus';
import IconButton from './IconButton';
import Typography from './Typography';

/**
 * A centred dialog, open for as long as it is mounted. `children` scroll; `actions` stay in view
 * above the keyboard. A dialog that holds typed text sets `isBackdropDismissive` to false.
 * A virtualised list cannot be nested in a ScrollView, so it is passed as `list` instead.
 */
export default function Dialog({
  title,
  onClose,
  isBackdropDismissive = true,
  actions,
  list,
  children,
}) {
  const insets = useSafeAreaInsets();
  // Captured while rendering, before a field with `autoFocus` takes the focus.
  const [restoreFocus] = useState(captureFocus);
  useEffect(() => restoreFocus, [restoreFocus]);
  const animationMs = useReducedMotion() ? 1 : 160;

  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={animationMs}
      // The library's own backdrop keeps its size when a browser window is resized.
      hasBackdrop={false}
      onBackButtonPress={onClose}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={!isBackdropDismissive}
        onPress={onClose}
        style={styles.backdrop}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.dialog, { marginTop: insets.top + 12, marginBottom: insets.bottom + 12 }]}
        >
          <View style={styles.header}>
            <Typography variant="figure" headingLevel={2} style={layoutStyles.fill}>
              {title}
            </Typography>
            <IconButton icon="close" label="Close" color={palette.secondary} onPress={onClose} />
          </View>
          {list ?? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  keyboardArea: {
    flex: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH - 2 * GUTTER,
    flexShrink: 1,
    backgroundColor: palette.raised,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: palette.strongBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 8,
    paddingTop: 12,
  },
  content: { paddingHorizontal: 20, paddingTop: 6, paddingBottom: 18, gap: 14 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, padding: 20, paddingTop: 2 },
});
