import {observer} from 'mobx-react';
import {useLayoutEffect, useRef, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {NoteMonth} from '../../components/calendar/note_month';
import {NoteRow} from '../../components/cells/note_row';
import {
  describeCreature,
  getListProgress,
} from '../../components/cells/note_labels';
import {AppText} from '../../components/controls/app_text';
import {Button} from '../../components/controls/button';
import {EggPicture} from '../../components/garden/egg_picture';
import {
  NEW_NOTE_BUTTON_SIZE,
  NewNoteButton,
} from '../../components/garden/new_note_button';
import {ScheduleWarning} from '../../components/reminders/schedule_warning';
import {useToday} from '../../components/reminders/use_today';
import {listDayNotes} from '../../domain/calendar';
import {
  getFirstDay,
  getLocalDay,
  getLocalTime,
  getMonth,
} from '../../domain/dates';
import {
  getReminderInstant,
  listRequiredPermissions,
} from '../../domain/schedule';
import {t} from '../../i18n';
import {formatDay, formatDayRange, formatTime} from '../../i18n/dates';
import {useStore} from '../../stores/context';
import {SPACING} from '../../theme';
import {useOpenNote} from '../../utils/use_open_note';

const ROW_HEIGHT = 64;
const BUTTON_CLEARANCE = NEW_NOTE_BUTTON_SIZE + 2 * SPACING.md;

function describeDetails(note, day) {
  const instant = getReminderInstant(note);
  return [
    instant &&
      getLocalDay(instant) === day &&
      formatTime(getLocalTime(instant)),
    note.dateEnd && formatDayRange(note.dateStart, note.dateEnd),
    getListProgress(note),
  ].filter(Boolean);
}

const DayNoteRow = observer(function DayNoteRow({noteId, day}) {
  const note = useStore().noteStore.getSettledNote(noteId);
  const openNote = useOpenNote();
  if (!note) {
    return null;
  }
  const details = describeDetails(note, day);
  return (
    <NoteRow
      note={note}
      subtitle={details.join(' · ')}
      aria-label={[describeCreature(note), ...details].join(', ')}
      onPress={() => openNote(noteId)}
    />
  );
});

function EmptyDay() {
  return (
    <View style={styles.empty}>
      <EggPicture size={48} />
      <AppText variant="caption" color="textMuted" style={styles.fill}>
        {t('reminders.calendar.empty')}
      </AppText>
    </View>
  );
}

/** On a small screen the month fills the list and hides the day's notes. */
function useFirstRowScroll() {
  const listRef = useRef(null);
  const heightsRef = useRef({list: 0, header: 0});

  function createLayoutHandler(name) {
    return ({nativeEvent}) => {
      heightsRef.current[name] = nativeEvent.layout.height;
    };
  }

  function revealFirstRow() {
    const {list, header} = heightsRef.current;
    const offset = Math.max(0, header + ROW_HEIGHT - list);
    listRef.current.scrollToOffset({offset});
  }

  return {listRef, createLayoutHandler, revealFirstRow};
}

export const CalendarScreen = observer(function CalendarScreen({navigation}) {
  const {reminderStore} = useStore();
  const openNote = useOpenNote();
  const today = useToday();
  const {listRef, createLayoutHandler, revealFirstRow} = useFirstRowScroll();
  // Null follows today, also past midnight.
  const [pickedDay, setPickedDay] = useState(null);
  const day = pickedDay ?? today;
  const notes = listDayNotes(reminderStore.listDatedNotes(), day);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Button
          label={t('reminders.days.today')}
          variant="plain"
          isCompact
          onPress={() => setPickedDay(null)}
        />
      ),
    });
  }, [navigation]);

  function showMonth(month) {
    setPickedDay(month === getMonth(today) ? null : getFirstDay(month));
  }

  function showDay(pressedDay) {
    setPickedDay(pressedDay);
    revealFirstRow();
  }

  const header = (
    <View onLayout={createLayoutHandler('header')}>
      <NoteMonth
        month={getMonth(day)}
        selectedDay={day}
        onPressDay={showDay}
        onChangeMonth={showMonth}
      />
      <AppText variant="bodyStrong" role="heading" style={styles.dayHeading}>
        {formatDay(day)}
      </AppText>
      <ScheduleWarning
        requiredNames={notes.flatMap(note =>
          listRequiredPermissions(note, Date.now()),
        )}
        style={styles.warning}
      />
    </View>
  );

  return (
    <View testID="calendar" style={styles.fill}>
      <FlatList
        ref={listRef}
        data={notes}
        renderItem={({item}) => <DayNoteRow noteId={item.id} day={day} />}
        ListHeaderComponent={header}
        ListEmptyComponent={EmptyDay}
        initialNumToRender={6}
        windowSize={3}
        contentContainerStyle={styles.content}
        onLayout={createLayoutHandler('list')}
      />
      <NewNoteButton
        onSelectKind={kind =>
          openNote(reminderStore.createNoteOnDay(kind, day))
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {paddingBottom: BUTTON_CLEARANCE},
  dayHeading: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
  warning: {
    marginLeft: SPACING.lg,
    marginRight: BUTTON_CLEARANCE,
    marginTop: SPACING.sm,
  },
  empty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: BUTTON_CLEARANCE,
  },
});
