import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { palette, radii } from '../../styles/theme';
import ErrorText from './ErrorText';
import Icon from './Icon';
import Typography from './Typography';

/** A text input with its label above and its `error`, or else its `hint`, below. */
export default function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  contentStyle,
  ...inputProps
}) {
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Typography aria-hidden variant="label" tone="secondary">
          {label}
        </Typography>
      )}
      <View style={styles.inputContainer}>
        <TextInput
          mode="outlined"
          accessibilityLabel={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.tertiary}
          outlineStyle={styles.outline}
          style={styles.input}
          contentStyle={[icon && styles.contentBesideIcon, contentStyle]}
          dense
          {...inputProps}
        />
        {icon && <Icon name={icon} color={palette.tertiary} style={styles.icon} />}
      </View>
      {error ? <ErrorText>{error}</ErrorText> : null}
      {hint && !error ? (
        <Typography variant="caption" tone="tertiary">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inputContainer: { justifyContent: 'center' },
  // Below 16 points, Safari on iOS zooms the page when the field takes focus.
  input: { backgroundColor: palette.card, fontSize: 16, height: 50 },
  outline: { borderRadius: radii.button },
  contentBesideIcon: { marginLeft: 26 },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
});
