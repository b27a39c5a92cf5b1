import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import { MAX_BAR_FONT_SCALE, palette, radii } from '../../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

const GRADIENT = [palette.buttonStart, palette.buttonEnd];

/** `variant` is 'primary', 'secondary' or 'danger'. */
function Button({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const tone = isDisabled ? 'tertiary' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, isDisabled ? styles.secondary : styles[variant], style]}
      {...touchableProps}
    >
      {variant === 'primary' && !isDisabled && (
        <LinearGradient
          colors={GRADIENT}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
      )}
      {isBusy && <ActivityIndicator aria-hidden size={18} color={palette.text} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={palette[tone]} />}
      <Typography
        variant="row"
        tone={tone}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[layoutStyles.shrink, layoutStyles.centeredText]}
      >
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={palette[tone]} />}
    </Touchable>
  );
}

export default memo(Button);

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.button },
  primary: { backgroundColor: palette.buttonEnd },
  secondary: { backgroundColor: palette.raised, borderWidth: 1, borderColor: palette.strongBorder },
  danger: { backgroundColor: palette.dangerButton },
});
