import {useState} from 'react';
import {
  getLocalDay,
  getLocalInstant,
  getLocalTime,
  getToday,
} from '../../domain/dates';
import {
  hasUpcomingReminder,
  listTimePresets,
  START_DAY_REMINDER_TIME,
  suggestReminderInstant,
} from '../../domain/schedule';
import {t} from '../../i18n';
import {formatTime, formatWeekdayTime} from '../../i18n/dates';
import {useStore} from '../../stores/context';
import {AppText} from '../controls/app_text';
import {Chip} from '../controls/chip';
import {DateField, TimeField} from '../controls/date_field';
import {FieldError} from '../controls/text_field';
import {ChipGroup, FieldRow, FormActions} from './form_parts';
import {NotificationStatus} from './permission_banner';

export function TimeForm({noteId, onDone}) {
  const {noteStore, reminderStore} = useStore();
  const [initialNote] = useState(() => noteStore.getNote(noteId));
  const [presets] = useState(() =>
    listTimePresets(Date.now(), initialNote.remindAt),
  );
  const [remindAt, setRemindAt] = useState(() =>
    suggestReminderInstant(initialNote, Date.now()),
  );
  const [failure, setFailure] = useState(null);
  const day = getLocalDay(remindAt);
  const time = getLocalTime(remindAt);
  const replacesStartDayReminder = hasUpcomingReminder(
    {...initialNote, remindAt: null},
    Date.now(),
  );

  function selectInstant(instant) {
    setRemindAt(instant);
    setFailure(null);
  }

  async function saveReminder() {
    const result = await reminderStore.setReminder(noteId, {remindAt});
    setFailure(result);
    if (!result) {
      onDone();
    }
  }

  function removeReminder() {
    reminderStore.updateSchedule(noteId, {remindAt: null});
    onDone();
  }

  return (
    <>
      <ChipGroup>
        {presets.map(({name, instant}) => (
          <Chip
            key={name}
            role="radio"
            label={t(`reminders.time.presets.${name}`, {
              time: formatWeekdayTime(instant),
            })}
            isSelected={instant === remindAt}
            onPress={() => selectInstant(instant)}
          />
        ))}
      </ChipGroup>
      <FieldRow>
        <DateField
          label={t('reminders.date.day')}
          value={day}
          minimumDay={getToday()}
          onChange={newDay => selectInstant(getLocalInstant(newDay, time))}
        />
        <TimeField
          label={t('reminders.time.time')}
          value={time}
          onChange={newTime => selectInstant(getLocalInstant(day, newTime))}
        />
      </FieldRow>
      {replacesStartDayReminder && (
        <AppText variant="caption" color="textMuted">
          {t('reminders.time.replacesMorning', {
            time: formatTime(START_DAY_REMINDER_TIME),
          })}
        </AppText>
      )}
      <NotificationStatus />
      <FieldError message={failure && t(`reminders.time.errors.${failure}`)} />
      <FormActions
        removeLabel={t('reminders.time.remove')}
        onRemove={initialNote.remindAt ? removeReminder : null}
        onSave={saveReminder}
      />
    </>
  );
}
