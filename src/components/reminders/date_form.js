import {useState} from 'react';
import {addDays, getToday} from '../../domain/dates';
import {
  findRangeError,
  hasUpcomingReminder,
  listDatePresets,
  MAX_RANGE_DAY_COUNT,
  moveRange,
  START_DAY_REMINDER_TIME,
} from '../../domain/schedule';
import {t} from '../../i18n';
import {formatDateTime, formatTime} from '../../i18n/dates';
import {useStore} from '../../stores/context';
import {Section} from '../cells/section';
import {Chip} from '../controls/chip';
import {DateField} from '../controls/date_field';
import {FieldError} from '../controls/text_field';
import {CheckboxRow, ChipGroup, FieldRow, FormActions} from './form_parts';
import {NotificationStatus} from './permission_banner';

function describeReminder({remindAt}, isRange) {
  if (remindAt > Date.now()) {
    return t('reminders.date.replacedByTime', {time: formatDateTime(remindAt)});
  }
  return isRange ? t('reminders.date.onFirstDay') : null;
}

export function DateForm({noteId, onDone, onTimePassed}) {
  const {noteStore, reminderStore} = useStore();
  const [initialNote] = useState(() => noteStore.getNote(noteId));
  const [range, setRange] = useState({
    dateStart: initialNote.dateStart ?? getToday(),
    dateEnd: initialNote.dateEnd,
  });
  const [remindsOnStartDay, setRemindsOnStartDay] = useState(
    initialNote.remindsOnStartDay &&
      hasUpcomingReminder(initialNote, Date.now()),
  );
  const [isRefused, setIsRefused] = useState(false);
  const {dateStart, dateEnd} = range;
  const isRange = dateEnd !== null;
  const rangeError = findRangeError(dateStart, dateEnd);

  async function saveDates() {
    const failure = await reminderStore.setDates(noteId, {
      dateStart,
      dateEnd,
      remindsOnStartDay,
    });
    setIsRefused(failure === 'permissionRefused');
    if (failure === 'timePassed') {
      onTimePassed();
    } else if (!failure) {
      onDone();
    }
  }

  function removeDates() {
    reminderStore.updateSchedule(noteId, {
      dateStart: null,
      dateEnd: null,
      remindsOnStartDay: false,
    });
    onDone();
  }

  return (
    <>
      <ChipGroup>
        {listDatePresets(getToday()).map(preset => (
          <Chip
            key={preset.name}
            role="radio"
            label={t(`reminders.date.presets.${preset.name}`)}
            isSelected={
              preset.dateStart === dateStart && preset.dateEnd === dateEnd
            }
            onPress={() => setRange(preset)}
          />
        ))}
      </ChipGroup>
      <FieldRow>
        <DateField
          label={t(isRange ? 'reminders.date.start' : 'reminders.date.day')}
          value={dateStart}
          onChange={day => setRange(moveRange(range, day))}
        />
        {isRange && (
          <DateField
            label={t('reminders.date.end')}
            value={dateEnd}
            minimumDay={dateStart}
            error={
              rangeError &&
              t(`reminders.date.errors.${rangeError}`, {
                limit: MAX_RANGE_DAY_COUNT,
              })
            }
            onChange={day => setRange({dateStart, dateEnd: day})}
          />
        )}
      </FieldRow>
      <Section>
        <CheckboxRow
          title={t('reminders.date.isRange')}
          isChecked={isRange}
          onChange={isOn =>
            setRange({dateStart, dateEnd: isOn ? addDays(dateStart, 1) : null})
          }
        />
        <CheckboxRow
          title={t('reminders.date.remind', {
            time: formatTime(START_DAY_REMINDER_TIME),
          })}
          subtitle={describeReminder(initialNote, isRange)}
          isChecked={remindsOnStartDay}
          onChange={setRemindsOnStartDay}
        />
      </Section>
      {remindsOnStartDay && <NotificationStatus />}
      <FieldError
        message={isRefused && t('reminders.date.errors.permissionRefused')}
      />
      <FormActions
        removeLabel={t('reminders.date.remove')}
        canSave={!rangeError}
        onRemove={initialNote.dateStart ? removeDates : null}
        onSave={saveDates}
      />
    </>
  );
}
