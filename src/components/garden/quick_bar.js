import Pin from 'lucide-react-native/icons/pin';
import {observer} from 'mobx-react';
import {ScrollView, View} from 'react-native';
import {getAppearance} from '../../domain/appearance';
import {selectQuickNotes} from '../../domain/quick_notes';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {
  createStylesHook,
  FLOATING_SHADOW,
  SPACING,
  useTheme,
} from '../../theme';
import {getListProgress, getNoteName} from '../cells/note_labels';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';
import {CreatureSprite} from '../sprites/creature_sprite';

function QuickNote({note, onPress}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const name = getNoteName(note);
  const progress = getListProgress(note);
  const label = t(note.isPinned ? 'garden.pinned' : 'garden.recent', {name});
  return (
    <Touchable
      aria-label={progress ? `${label}, ${progress}` : label}
      style={styles.note}
      onPress={() => onPress(note.id)}>
      <CreatureSprite appearance={getAppearance(note)} size={44} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={1}>
          {name}
        </AppText>
        {progress && (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {progress}
          </AppText>
        )}
      </View>
      {note.isPinned && <Pin size={14} color={colors.accentText} />}
    </Touchable>
  );
}

/** The pinned and the recent notes, each one tap away. */
export const QuickBar = observer(function QuickBar({onPressNote}) {
  const styles = useStyles();
  const notes = selectQuickNotes(useStore().noteStore.activeNotes);
  if (notes.length === 0) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}>
        {notes.map(note => (
          <QuickNote key={note.id} note={note} onPress={onPressNote} />
        ))}
      </ScrollView>
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  bar: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: 29,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  content: {gap: SPACING.md, paddingLeft: SPACING.sm, paddingRight: SPACING.xl},
  note: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  texts: {maxWidth: 132},
}));
