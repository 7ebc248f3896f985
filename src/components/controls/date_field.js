import {useState} from 'react';
import {View} from 'react-native';
import {isValidDay} from '../../domain/dates';
import {t} from '../../i18n';
import {formatDay, formatTime} from '../../i18n/dates';
import {useServices} from '../../stores/context';
import {createStylesHook, RADIUS, SPACING} from '../../theme';
import {AppText} from './app_text';
import {FieldError} from './text_field';

function PickerField({label, valueText, error, style, ...props}) {
  const styles = useStyles();
  const {DateTimePicker} = useServices().views;
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <DateTimePicker
        label={label}
        valueText={valueText}
        style={[styles.picker, error && styles.invalid]}
        {...props}>
        <AppText>{valueText}</AppText>
      </DateTimePicker>
      <FieldError message={error} />
    </View>
  );
}

function findLimitError(day, minimumDay, maximumDay) {
  if (minimumDay && day < minimumDay) {
    return t('reminders.field.tooEarly', {day: formatDay(minimumDay)});
  }
  if (maximumDay && day > maximumDay) {
    return t('reminders.field.tooLate', {day: formatDay(maximumDay)});
  }
  return null;
}

/**
 * A form field for a `YYYY-MM-DD` day. A day outside the limits is refused
 * with a message and does not reach `onChange`.
 */
export function DateField({error, onChange, ...props}) {
  const [refusal, setRefusal] = useState(null);
  const limitError = refusal?.value === props.value ? refusal.message : null;

  function selectDay(day) {
    const message = findLimitError(day, props.minimumDay, props.maximumDay);
    setRefusal({message, value: props.value});
    if (!message && isValidDay(day)) {
      onChange(day);
    }
  }

  return (
    <PickerField
      mode="date"
      valueText={formatDay(props.value)}
      error={limitError ?? error}
      onChange={selectDay}
      {...props}
    />
  );
}

/** A form field for an `HH:mm` time of day. */
export function TimeField(props) {
  return (
    <PickerField mode="time" valueText={formatTime(props.value)} {...props} />
  );
}

const useStyles = createStylesHook(colors => ({
  field: {gap: 6},
  picker: {
    minHeight: 48,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  invalid: {borderColor: colors.danger},
}));
