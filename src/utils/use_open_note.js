import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns a function that shows a note, going back to it if it is open. */
export function useOpenNote() {
  const navigation = useNavigation();
  return useCallback(
    noteId => navigation.navigate('NoteEditor', {noteId}, {pop: true}),
    [navigation],
  );
}
