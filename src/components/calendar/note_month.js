import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {buildDayMarks} from '../../domain/calendar';
import {addMonths} from '../../domain/dates';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {createStylesHook, RADIUS, SPACING} from '../../theme';
import {DayMarks} from './day_marks';
import {listGridWeeks, MonthGrid} from './month_grid';

const SWIPE_SLOP = 20;
const MIN_SWIPE_DISTANCE = 40;

/** A MonthGrid with the marks of dated notes, which a swipe also turns. */
export const NoteMonth = observer(function NoteMonth({
  month,
  selectedDay,
  onPressDay,
  onChangeMonth,
}) {
  const styles = useStyles();
  const {reminderStore} = useStore();
  const marksByDay = useMemo(
    () =>
      computed(() =>
        buildDayMarks(
          reminderStore.listDatedNotes(),
          listGridWeeks(month).flat(),
        ),
      ),
    [month, reminderStore],
  ).get();

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onEnd(({translationX}) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onChangeMonth(addMonths(month, -Math.sign(translationX)));
      }
    });

  function getDayProps(day) {
    const {noteCount: count, dotCount, bars} = marksByDay.get(day);
    return {
      isSelected: day === selectedDay,
      description: count > 0 && t('reminders.noteCount', {count}),
      style: styles.day,
      children: <DayMarks dotCount={dotCount} bars={bars} />,
    };
  }

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.month}>
        <MonthGrid
          month={month}
          getDayProps={getDayProps}
          onPressDay={onPressDay}
          onChangeMonth={onChangeMonth}
        />
      </View>
    </GestureDetector>
  );
});

const useStyles = createStylesHook(colors => ({
  day: {borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border},
  month: {
    paddingHorizontal: 6,
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
    backgroundColor: colors.background,
  },
}));
