import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import {StyleSheet, View} from 'react-native';
import {
  addMonths,
  getMonth,
  getToday,
  isDayWithin,
  listMonthWeeks,
} from '../../domain/dates';
import {t} from '../../i18n';
import {formatMonth} from '../../i18n/dates';
import {SPACING} from '../../theme';
import {AppText} from '../controls/app_text';
import {IconButton} from '../controls/icon_button';
import {DayCell, GRID_FONT_SCALE_LIMIT} from './day_cell';

/** Returns the weeks that a MonthGrid shows for `month`. */
export function listGridWeeks(month) {
  return listMonthWeeks(month, moment.localeData().firstDayOfWeek());
}

function MonthHeader({month, minimumDay, maximumDay, onChangeMonth}) {
  return (
    <View style={styles.header}>
      <AppText
        variant="bodyStrong"
        role="heading"
        aria-live="polite"
        style={styles.title}>
        {formatMonth(month)}
      </AppText>
      {onChangeMonth && (
        <>
          <IconButton
            icon={ChevronLeft}
            label={t('reminders.calendar.previousMonth')}
            color="accentText"
            disabled={Boolean(minimumDay) && month <= getMonth(minimumDay)}
            onPress={() => onChangeMonth(addMonths(month, -1))}
          />
          <IconButton
            icon={ChevronRight}
            label={t('reminders.calendar.nextMonth')}
            color="accentText"
            disabled={Boolean(maximumDay) && month >= getMonth(maximumDay)}
            onPress={() => onChangeMonth(addMonths(month, 1))}
          />
        </>
      )}
    </View>
  );
}

function WeekdayRow() {
  return (
    <View aria-hidden style={styles.week}>
      {moment.weekdaysShort(true).map(name => (
        <AppText
          key={name}
          variant="tag"
          color="textMuted"
          maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
          style={styles.weekday}>
          {name}
        </AppText>
      ))}
    </View>
  );
}

/**
 * The `YYYY-MM` `month` in whole weeks. `getDayProps(day)` returns props for
 * that day's DayCell, such as `isSelected`, `description`, `children` and
 * `role: 'checkbox'`. Days outside the limits are disabled. Without
 * `onChangeMonth` it has no arrows, and without `onPressDay` it is read-only.
 * Its cells are 44 points wide from a width of 308.
 */
export function MonthGrid({
  month,
  minimumDay,
  maximumDay,
  getDayProps,
  style,
  onPressDay,
  onChangeMonth,
}) {
  const today = getToday();
  return (
    <View style={style}>
      <MonthHeader
        month={month}
        minimumDay={minimumDay}
        maximumDay={maximumDay}
        onChangeMonth={onChangeMonth}
      />
      <WeekdayRow />
      {/* Index keys let a new month reuse the mounted cells. */}
      {listGridWeeks(month).map((days, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {days.map((day, dayIndex) => (
            <DayCell
              key={dayIndex}
              day={day}
              isToday={day === today}
              isOutsideMonth={getMonth(day) !== month}
              {...(onPressDay && {
                disabled: !isDayWithin(day, minimumDay, maximumDay),
                onPress: () => onPressDay(day),
              })}
              {...getDayProps?.(day)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, paddingHorizontal: 10, paddingVertical: SPACING.sm},
  week: {flexDirection: 'row'},
  weekday: {flex: 1, paddingBottom: SPACING.xs, textAlign: 'center'},
});
