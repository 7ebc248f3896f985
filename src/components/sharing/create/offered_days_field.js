import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  listWindowDays,
  WEEKDAYS_BY_FILTER,
} from '../../../domain/shared_gardens';
import {t} from '../../../i18n';
import {FieldError} from '../../controls/text_field';
import {ChoiceChips} from '../choice_chips';
import {MarkCalendar} from '../mark_calendar';

/** Narrows a date window by weekday, and then day by day. */
export const OfferedDaysField = memo(function OfferedDaysField({
  startDay,
  endDay,
  dayFilter,
  excludedDays,
  error,
  onEdit,
}) {
  const days = listWindowDays({startDay, endDay, dayFilter});
  const marks = days.map(day => (excludedDays.includes(day) ? 'no' : 'yes'));
  const bulkMark = marks.includes('no') ? 'yes' : 'no';

  function toggleDay(pressedDay) {
    onEdit({
      excludedDays: excludedDays.includes(pressedDay)
        ? excludedDays.filter(day => day !== pressedDay)
        : [...excludedDays, pressedDay],
    });
  }

  return (
    <View style={styles.field}>
      <ChoiceChips
        label={t('sharing.create.dayFilter')}
        hint={t('sharing.create.daysHint')}
        choices={Object.keys(WEEKDAYS_BY_FILTER).map(value => ({
          value,
          label: t(`sharing.create.dayFilters.${value}`),
        }))}
        value={dayFilter}
        onChange={value => onEdit({dayFilter: value})}
      />
      {days.length > 0 && (
        <MarkCalendar
          days={days}
          marks={marks}
          describeMark={mark => t(`sharing.create.marks.${mark}`)}
          bulkLabel={t(`sharing.create.markAll.${bulkMark}`)}
          onPressDay={toggleDay}
          onPressBulk={() =>
            onEdit({excludedDays: bulkMark === 'no' ? days : []})
          }
        />
      )}
      <FieldError message={error} />
    </View>
  );
});

const styles = StyleSheet.create({field: {gap: 6}});
