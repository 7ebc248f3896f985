import {FlashList} from '@shopify/flash-list';
import {runInAction} from 'mobx';
import {observer} from 'mobx-react';
import moment from 'moment';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {NoteRow} from '../../components/cells/note_row';
import {getNoteName} from '../../components/cells/note_labels';
import {AppText} from '../../components/controls/app_text';
import {Button} from '../../components/controls/button';
import {EmptyState} from '../../components/controls/empty_state';
import {formatItemMessage} from '../../components/editor/messages';
import {useRestoreNote} from '../../components/editor/use_restore_note';
import {EggPicture} from '../../components/garden/egg_picture';
import {getTrashExpiry, TRASH_RETENTION_DAYS} from '../../domain/notes';
import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';
import {createStylesHook, RADIUS, SPACING} from '../../theme';

function countRemainingDays(note) {
  const duration = moment.duration(getTrashExpiry(note) - Date.now());
  return Math.max(1, Math.ceil(duration.asDays()));
}

function TrashRow({note, onRemove}) {
  const styles = useStyles();
  const restoreNote = useRestoreNote();
  const text = getNoteName(note);
  return (
    <View style={styles.row}>
      <NoteRow
        note={note}
        subtitle={t('editor.trash.daysLeft', {count: countRemainingDays(note)})}
      />
      <View style={styles.actions}>
        <Button
          label={t('editor.trash.remove')}
          aria-label={t('editor.trash.removeNote', {text})}
          variant="plain"
          isCompact
          onPress={onRemove}
        />
        <Button
          label={t('editor.trash.restore')}
          aria-label={t('editor.trash.restoreNote', {text})}
          variant="secondary"
          isCompact
          onPress={() => restoreNote(note.id)}
        />
      </View>
    </View>
  );
}

export const TrashScreen = observer(function TrashScreen() {
  const styles = useStyles();
  const {noteStore} = useStore();
  const {dialogs} = useServices();
  const insets = useSafeAreaInsets();
  const {trashedNotes} = noteStore;
  const hint = t('editor.trash.hint', {days: TRASH_RETENTION_DAYS});

  async function removeNotes(notes, title) {
    const isConfirmed = await dialogs.askConfirmation({
      title,
      message: t('editor.trash.removeMessage'),
      confirmLabel: t('editor.trash.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      runInAction(() => notes.forEach(note => noteStore.removeNote(note.id)));
    }
  }

  function emptyTrash() {
    const count = trashedNotes.length;
    removeNotes(trashedNotes, t('editor.trash.removeAllTitle', {count}));
  }

  function renderNote({item: note}) {
    const title = formatItemMessage(
      'editor.trash.removeTitle',
      getNoteName(note),
    );
    return <TrashRow note={note} onRemove={() => removeNotes([note], title)} />;
  }

  if (trashedNotes.length === 0) {
    return (
      <EmptyState
        picture={<EggPicture />}
        title={t('editor.trash.emptyTitle')}
        message={hint}
      />
    );
  }
  return (
    <FlashList
      data={trashedNotes}
      keyExtractor={note => note.id}
      renderItem={renderNote}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText variant="caption" color="textMuted" style={styles.hint}>
            {hint}
          </AppText>
          <Button
            label={t('editor.trash.removeAll')}
            variant="danger"
            isCompact
            onPress={emptyTrash}
          />
        </View>
      }
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{paddingBottom: insets.bottom}}
    />
  );
});

const useStyles = createStylesHook(colors => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  row: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  hint: {flexGrow: 1, flexShrink: 1, flexBasis: 140},
}));
