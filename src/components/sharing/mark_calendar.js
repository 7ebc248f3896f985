import Check from 'lucide-react-native/icons/check';
import Triangle from 'lucide-react-native/icons/triangle';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {getMonth} from '../../domain/dates';
import {createStylesHook, RADIUS, SPACING, useTheme} from '../../theme';
import {listGridWeeks, MonthGrid} from '../calendar/month_grid';
import {Button} from '../controls/button';

const MARK_ICONS = {
  yes: {Icon: Check, color: 'success'},
  maybe: {Icon: Triangle, color: 'accentText'},
  no: {Icon: X, color: 'controlBorder'},
};

const HIDDEN_DAY_PROPS = {'aria-hidden': true, onPress: undefined};

export function MarkIcon({mark}) {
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

function SurveyMonth({month, marksByDay, describeMark, disabled, onPressDay}) {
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
      description: describeMark(mark),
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

/**
 * Shows one of `marks` on each of `days`, above a button that sets them all.
 * Every week that has a day is shown, so that none hides behind an arrow.
 */
export function MarkCalendar({days, marks, bulkLabel, onPressBulk, ...props}) {
  const styles = useStyles();
  const marksByDay = new Map(days.map((day, index) => [day, marks[index]]));
  return (
    <View style={styles.card}>
      {Array.from(new Set(days.map(getMonth)), month => (
        <SurveyMonth
          key={month}
          month={month}
          marksByDay={marksByDay}
          {...props}
        />
      ))}
      <Button
        label={bulkLabel}
        variant="plain"
        isCompact
        disabled={props.disabled}
        onPress={onPressBulk}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => {
  const day = {
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.card,
  };
  return {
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
