import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../theme';
import {GatheringCreature} from './gathering_creature';

// More than the tallest phone shows without scrolling.
const INITIAL_NOTE_COUNT = 24;

/**
 * The search matches. It is no FlatList, whose columns would remount the
 * creatures that stay when others leave.
 */
export function Gathering({notes, onPressNote}) {
  const insets = useSafeAreaInsets();
  const [hasScrolled, setHasScrolled] = useState(false);
  const mountedNotes = hasScrolled ? notes : notes.slice(0, INITIAL_NOTE_COUNT);
  return (
    <ScrollView
      testID="search-matches"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.grid,
        {paddingBottom: insets.bottom + SPACING.lg},
      ]}
      onScroll={() => setHasScrolled(true)}>
      {mountedNotes.map(note => (
        <GatheringCreature key={note.id} note={note} onPress={onPressNote} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.sm},
});
