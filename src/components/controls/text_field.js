import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {
  createStylesHook,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from '../../theme';
import {AppText} from './app_text';

/**
 * An uncontrolled input. On iOS a `value`, `selection`, `maxLength` or changing
 * `defaultValue` ends Japanese composition (react/react-native#56463), so
 * `initialText` is read once. Change the `key` to replace the text.
 */
export function AppTextInput({initialText = '', label, style, ...props}) {
  const [defaultValue] = useState(initialText);
  const {colors} = useTheme();
  return (
    <TextInput
      aria-label={label}
      defaultValue={defaultValue}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      style={[TYPOGRAPHY.body, {color: colors.text}, style]}
      {...props}
    />
  );
}

/** A form field: AppTextInput with its label above and its error below. */
export function TextField({label, error, style, ...props}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <AppTextInput
        label={label}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          error && styles.invalid,
        ]}
        {...props}
      />
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({message}) {
  return message ? (
    <AppText variant="caption" color="danger" role="alert">
      {message}
    </AppText>
  ) : null;
}

const useStyles = createStylesHook(colors => ({
  field: {gap: 6},
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
  invalid: {borderColor: colors.danger},
}));
