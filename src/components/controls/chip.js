import {createStylesHook, RADIUS, SPACING, useTheme} from '../../theme';
import {AppText} from './app_text';
import {Touchable} from './touchable';

/** With the role 'radio' or 'checkbox', `isSelected` is its checked state. */
export function Chip({
  label,
  icon: Icon,
  isSelected = false,
  role = 'button',
  style,
  ...props
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isCheckable = role !== 'button';
  return (
    <Touchable
      role={role}
      aria-checked={isCheckable ? isSelected : undefined}
      style={[
        styles.chip,
        isSelected && styles.selected,
        isSelected && isCheckable && styles.checked,
        style,
      ]}
      {...props}>
      {Icon && <Icon size={16} color={colors.text} />}
      <AppText variant="label" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.accentSoft,
    backgroundColor: colors.accentSoft,
  },
  checked: {borderColor: colors.accentText},
  label: {flexShrink: 1},
}));
