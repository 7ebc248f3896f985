import {autorun} from 'mobx';
import {createTestStore} from '../../test/store';

test('a new note does not rerun an observer of another tile', async () => {
  const {store} = await createTestStore({notes: [{title: 'Piano'}]});
  const [note] = store.noteStore.activeNotes;
  const readTile = jest.fn(() => store.gardenStore.getNoteIdAt(note));
  const disposeObserver = autorun(readTile);

  store.noteStore.createNote({kind: 'text'});
  disposeObserver();

  expect(readTile).toHaveBeenCalledTimes(1);
});
