import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {DAY_MARKS, getNextMark} from '../../../domain/answers';
import {t} from '../../../i18n';
import {SPACING} from '../../../theme';
import {AppText} from '../../controls/app_text';
import {describeMark} from '../garden_text';
import {MarkCalendar, MarkIcon} from '../mark_calendar';

export const AvailabilityCalendar = memo(function AvailabilityCalendar({
  days,
  marks,
  disabled,
  onEdit,
}) {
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
            <AppText variant="caption">{describeMark(mark)}</AppText>
          </View>
        ))}
      </View>
      <MarkCalendar
        days={days}
        marks={marks}
        describeMark={describeMark}
        bulkLabel={t(`sharing.answer.markAll.${bulkMark}`)}
        disabled={disabled}
        onPressDay={cycleMark}
        onPressBulk={() => onEdit({marks: days.map(() => bulkMark)})}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  field: {gap: 6},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg},
  legendEntry: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
