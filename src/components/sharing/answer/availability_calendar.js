import Check from 'lucide-react-native/icons/check';
import Triangle from 'lucide-react-native/icons/triangle';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {View} from 'react-native';
import {DAY_MARKS, getNextMark} from '../../../domain/answers';
import {getMonth} from '../../../domain/dates';
import {t} from '../../../i18n';
import {createStylesHook, RADIUS, SPACING, useTheme} from '../../../theme';
import {listGridWeeks, MonthGrid} from '../../calendar/month_grid';
import {AppText} from '../../controls/app_text';
import {Button} from '../../controls/button';

const MARK_ICONS = {
  yes: {Icon: Check, color: 'success'},
  maybe: {Icon: Triangle, color: 'accentText'},
  no: {Icon: X, color: 'controlBorder'},
};

const HIDDEN_DAY_PROPS = {'aria-hidden': true, onPress: undefined};

function MarkIcon({mark}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {Icon, color} = MARK_ICONS[mark];
  return (
    <View style={styles.icon}>
      <Icon
        size={16}
        color={colors[color]}
        strokeWidth={mark === 'no' ? 2 : 3}
      />
    </View>
  );
}

function SurveyMonth({month, marksByDay, disabled, onPressDay}) {
  const styles = useStyles();
  const isOffered = day => marksByDay.has(day) && getMonth(day) === month;
  const shownDays = listGridWeeks(month)
    .filter(week => week.some(isOffered))
    .flat();

  function getDayProps(day) {
    if (!shownDays.includes(day)) {
      return {...HIDDEN_DAY_PROPS, style: styles.collapsed};
    }
    if (getMonth(day) !== month) {
      return {...HIDDEN_DAY_PROPS, style: styles.blank};
    }
    const mark = marksByDay.get(day);
    if (!mark) {
      return {disabled: true, style: styles.day};
    }
    return {
      disabled,
      description: t(`sharing.marks.${mark}`),
      style: [styles.day, styles[mark]],
      children: <MarkIcon mark={mark} />,
    };
  }

  return (
    <MonthGrid
      month={month}
      getDayProps={getDayProps}
      onPressDay={onPressDay}
    />
  );
}

/** Shows every week that has one of `days`, so that none hides behind an arrow. */
export const AvailabilityCalendar = memo(function AvailabilityCalendar({
  days,
  marks,
  disabled,
  onEdit,
}) {
  const styles = useStyles();
  const marksByDay = new Map(days.map((day, index) => [day, marks[index]]));
  const bulkMark = marks.every(mark => mark === 'yes') ? 'no' : 'yes';

  function cycleMark(pressedDay) {
    onEdit({
      marks: marks.map((mark, index) =>
        days[index] === pressedDay ? getNextMark(mark) : mark,
      ),
    });
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted">
        {t('sharing.answer.days')}
      </AppText>
      <View style={styles.legend}>
        {DAY_MARKS.map(mark => (
          <View key={mark} style={styles.legendEntry}>
            <MarkIcon mark={mark} />
            <AppText variant="caption">{t(`sharing.marks.${mark}`)}</AppText>
          </View>
        ))}
      </View>
      <View style={styles.card}>
        {Array.from(new Set(days.map(getMonth)), month => (
          <SurveyMonth
            key={month}
            month={month}
            marksByDay={marksByDay}
            disabled={disabled}
            onPressDay={cycleMark}
          />
        ))}
        <Button
          label={t(`sharing.answer.markAll.${bulkMark}`)}
          variant="plain"
          isCompact
          disabled={disabled}
          onPress={() => onEdit({marks: days.map(() => bulkMark)})}
        />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(colors => {
  const day = {
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.card,
  };
  return {
    field: {gap: 6},
    legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg},
    legendEntry: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
    icon: {alignItems: 'center'},
    // Wider than the other fields, for 44-point cells on a 320-point screen.
    card: {
      marginHorizontal: -10,
      paddingTop: SPACING.xs,
      borderRadius: RADIUS.md,
      backgroundColor: colors.card,
    },
    day,
    blank: {...day, opacity: 0},
    collapsed: {display: 'none'},
    yes: {backgroundColor: colors.successSoft},
    maybe: {backgroundColor: colors.accentSoft},
  };
});
