import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import AlarmClockPlus from 'lucide-react-native/icons/alarm-clock-plus';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {useMemo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {getLocalDay, getLocalTime} from '../../domain/dates';
import {
  hasSameSchedule,
  hasUpcomingReminder,
  listRequiredPermissions,
  PLACE_PERMISSIONS,
  TIME_PERMISSIONS,
} from '../../domain/schedule';
import {truncateText} from '../../domain/text';
import {t} from '../../i18n';
import {formatDateTime, formatDayRange, formatTime} from '../../i18n/dates';
import {useStore} from '../../stores/context';
import {SPACING} from '../../theme';
import {Chip} from '../controls/chip';
import {showSheet} from '../sheets/show_sheet';
import {ScheduleWarning} from './schedule_warning';
import {useToday} from './use_today';

const MAX_PLACE_CHIP_LENGTH = 18;

const FIELDS = [
  {
    name: 'date',
    sheetId: 'note-date',
    addIcon: CalendarPlus,
    permissionNames: [],
  },
  {
    name: 'time',
    sheetId: 'note-time',
    addIcon: AlarmClockPlus,
    permissionNames: TIME_PERMISSIONS,
  },
  {
    name: 'place',
    sheetId: 'note-place',
    addIcon: MapPinPlus,
    permissionNames: PLACE_PERMISSIONS,
  },
];

function describeDate(note) {
  const value = formatDayRange(note.dateStart, note.dateEnd);
  return !note.remindAt && hasUpcomingReminder(note, Date.now())
    ? {
        icon: Bell,
        value,
        spokenValue: t('reminders.chips.withReminder', {value}),
      }
    : {icon: CalendarDays, value};
}

function describeTime({dateStart, remindAt}) {
  const dateTime = formatDateTime(remindAt);
  const hasPassed = remindAt <= Date.now();
  // The date chip beside it may already name the day.
  const isOnStartDay = getLocalDay(remindAt) === dateStart;
  return {
    icon: hasPassed ? AlarmClockCheck : AlarmClock,
    value: isOnStartDay ? formatTime(getLocalTime(remindAt)) : dateTime,
    spokenValue: hasPassed
      ? t('reminders.chips.passed', {value: dateTime})
      : dateTime,
    hasPassed,
  };
}

function describePlace({label}) {
  const value = truncateText(label, MAX_PLACE_CHIP_LENGTH);
  return {icon: MapPin, value, spokenValue: label};
}

function buildChipProps({name, addIcon}, description) {
  if (!description) {
    return {
      icon: addIcon,
      label: t(`reminders.chips.${name}`),
      'aria-label': t(`reminders.chips.add.${name}`),
    };
  }
  const {icon, value, spokenValue = value, hasPassed} = description;
  return {
    icon,
    label: value,
    isSelected: !hasPassed,
    'aria-label': t(`reminders.chips.describe.${name}`, {value: spokenValue}),
  };
}

/** Returns the note as of its last schedule change, so typing renders nothing. */
function useNoteSchedule(noteId) {
  const {noteStore} = useStore();
  return useMemo(
    () => computed(() => noteStore.getNote(noteId), {equals: hasSameSchedule}),
    [noteStore, noteId],
  ).get();
}

/** The editor's one-line row for a note's date, time and place. */
export const ScheduleChips = observer(function ScheduleChips({noteId}) {
  const {placeStore} = useStore();
  const note = useNoteSchedule(noteId);
  const [attemptedNames, setAttemptedNames] = useState([]);
  // "Tomorrow" becomes "Today" at midnight.
  useToday();
  if (!note) {
    return null;
  }
  const place = note.placeId && placeStore.places.get(note.placeId);
  const descriptions = {
    date: note.dateStart && describeDate(note),
    time: note.remindAt && describeTime(note),
    place: place && describePlace(place),
  };

  async function openSheet({sheetId, permissionNames}) {
    await showSheet(sheetId, {noteId});
    setAttemptedNames(permissionNames);
  }

  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.chips}>
        {FIELDS.map(field => (
          <Chip
            key={field.name}
            {...buildChipProps(field, descriptions[field.name])}
            onPress={() => openSheet(field)}
          />
        ))}
      </ScrollView>
      <ScheduleWarning
        requiredNames={listRequiredPermissions(note, Date.now())}
        attemptedNames={attemptedNames}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
  // The row scrolls through the editor's side padding, to the screen's edges.
  scrollView: {marginHorizontal: -SPACING.xl},
  chips: {gap: SPACING.sm, paddingHorizontal: SPACING.xl},
});
