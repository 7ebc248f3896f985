import {View} from 'react-native';
import {createStylesHook, SPACING} from '../../theme';

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 6;
const BAR_HEIGHT = 4;

/** The dots and range bars under a day's number. See buildDayMarks. */
export function DayMarks({dotCount, bars}) {
  const styles = useStyles();
  return (
    <View style={styles.marks}>
      <View style={styles.dots}>
        {Array.from({length: Math.min(dotCount, MAX_DOT_COUNT)}, (_, index) => (
          <View key={index} testID="day-dot" style={styles.dot} />
        ))}
      </View>
      {bars.map((bar, laneIndex) => (
        <View
          key={laneIndex}
          testID={bar ? 'range-bar' : undefined}
          style={[
            styles.lane,
            bar && (laneIndex === 0 ? styles.firstBar : styles.otherBar),
            bar?.isStart && styles.barStart,
            bar?.isEnd && styles.barEnd,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  marks: {gap: 2, paddingTop: 1},
  dots: {
    height: DOT_SIZE,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 2,
  },
  dot: {
    width: DOT_SIZE,
    borderRadius: DOT_SIZE,
    backgroundColor: colors.accentText,
  },
  lane: {height: BAR_HEIGHT},
  firstBar: {backgroundColor: colors.success},
  otherBar: {backgroundColor: colors.controlBorder},
  barStart: {
    marginLeft: SPACING.sm,
    borderTopLeftRadius: BAR_HEIGHT,
    borderBottomLeftRadius: BAR_HEIGHT,
  },
  barEnd: {
    marginRight: SPACING.sm,
    borderTopRightRadius: BAR_HEIGHT,
    borderBottomRightRadius: BAR_HEIGHT,
  },
}));
