import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {Platform, Pressable, View} from 'react-native';
import {getLocalDay, getLocalInstant, getLocalTime} from '../domain/dates';
import {useTheme} from '../theme';

// No time zone changed its offset on this day, so it has every time of day.
const TIME_REFERENCE_DAY = '2024-01-10';

function buildDate(day, time) {
  return day ? new Date(getLocalInstant(day, time)) : undefined;
}

function buildNativeProps({mode, value, minimumDay, maximumDay, onChange}) {
  if (mode === 'time') {
    return {
      mode,
      value: buildDate(TIME_REFERENCE_DAY, value),
      onValueChange: (_, date) => onChange(getLocalTime(date)),
    };
  }
  return {
    mode,
    value: buildDate(value, '12:00'),
    minimumDate: buildDate(minimumDay, '00:00'),
    maximumDate: buildDate(maximumDay, '23:59'),
    onValueChange: (_, date) => onChange(getLocalDay(date)),
  };
}

/**
 * Picks a `YYYY-MM-DD` day in `mode` 'date', or an `HH:mm` time in `mode`
 * 'time'. iOS draws its own button; on Android `children` open a dialog.
 */
export function DateTimePicker({label, valueText, style, children, ...props}) {
  const {colors, isDark} = useTheme();
  const nativeProps = buildNativeProps(props);

  function openDialog() {
    DateTimePickerAndroid.open({
      ...nativeProps,
      firstDayOfWeek: moment.localeData().firstDayOfWeek(),
    });
  }

  return Platform.OS === 'android' ? (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={valueText}
      android_ripple={{color: colors.border}}
      style={style}
      onPress={openDialog}>
      {children}
    </Pressable>
  ) : (
    <View style={style}>
      <NativePicker
        {...nativeProps}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.accentText}
        themeVariant={isDark ? 'dark' : 'light'}
      />
    </View>
  );
}
