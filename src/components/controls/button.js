import {ActivityIndicator, StyleSheet} from 'react-native';
import {RADIUS, SPACING, useTheme} from '../../theme';
import {AppText} from './app_text';
import {Touchable} from './touchable';

const VARIANTS = {
  primary: {background: 'accent', foreground: 'onAccent'},
  secondary: {background: 'accentSoft', foreground: 'text'},
  plain: {background: null, foreground: 'accentText'},
  danger: {background: 'dangerSoft', foreground: 'danger'},
};

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const {background, foreground} = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        {backgroundColor: colors[background]},
        style,
      ]}
      {...props}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {Icon && !isBusy && <Icon size={20} color={colors[foreground]} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={foreground}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  regular: {minHeight: 50, borderRadius: RADIUS.md},
  compact: {borderRadius: RADIUS.lg},
  label: {flexShrink: 1, textAlign: 'center'},
});
