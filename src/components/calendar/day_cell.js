import {View} from 'react-native';
import {getDayOfMonth} from '../../domain/dates';
import {t} from '../../i18n';
import {formatFullDay} from '../../i18n/dates';
import {createStylesHook, RADIUS} from '../../theme';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';

// Seven columns of two digits must fit a 320-point screen.
export const GRID_FONT_SCALE_LIMIT = 1.5;

const NUMBER_SIZE = 30;

function getNumberColor({isSelected, isToday, isOutsideMonth}) {
  if (isSelected) {
    return 'onAccent';
  }
  if (isToday) {
    return 'accentText';
  }
  return isOutsideMonth ? 'textMuted' : 'text';
}

/**
 * One day of a MonthGrid. `children` go below its number, and
 * `description` is read after its date.
 */
export function DayCell({
  day,
  isToday,
  isOutsideMonth,
  isSelected = false,
  description,
  role = 'button',
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const label = [
    formatFullDay(day),
    isToday && t('reminders.days.today'),
    description,
    isSelected && role === 'button' && t('reminders.calendar.selected'),
  ]
    .filter(Boolean)
    .join(', ');
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={props.onPress ? role : 'img'}
      aria-label={label}
      aria-checked={role === 'checkbox' ? isSelected : undefined}
      style={[styles.cell, style]}
      {...props}>
      <View
        style={[
          styles.number,
          isSelected && styles.selected,
          isToday && styles.today,
        ]}>
        <AppText
          variant="label"
          color={getNumberColor({isSelected, isToday, isOutsideMonth})}
          maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
          style={isOutsideMonth && styles.outsideMonth}>
          {getDayOfMonth(day)}
        </AppText>
      </View>
      {children}
    </Container>
  );
}

const useStyles = createStylesHook(colors => ({
  cell: {flex: 1, minWidth: 0, paddingVertical: 2},
  number: {
    alignSelf: 'center',
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: {backgroundColor: colors.accent},
  today: {borderColor: colors.accentText},
  outsideMonth: {fontSize: 13, fontWeight: '400'},
}));
