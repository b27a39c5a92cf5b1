import { StyleSheet } from 'react-native';

import Button from './Button';

/** A Button for a Dialog's `actions`: shares the row, or takes its own when the label is long. */
export default function DialogButton(buttonProps) {
  return <Button style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
