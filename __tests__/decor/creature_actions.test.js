import {act, render, screen} from '@testing-library/react-native';
import {observer} from 'mobx-react';
import {useCreatureActions} from '../../src/components/decor/use_creature_actions';
import {t} from '../../src/i18n';
import {StoreContext} from '../../src/stores/context';
import {
  createOwnerServices,
  GOLD_CROWN_PRODUCT_ID,
} from '../../test/decor/helpers';
import {openCreature, renderApp, selectMenuItem} from '../../test/render_app';
import {createTestStore} from '../../test/store';

const NOTES = [{title: 'Piano'}];

test('the note’s menu moves its creature to another garden', async () => {
  const {store, user} = await renderApp({notes: NOTES});
  await openCreature(user, 'Piano');
  act(() => {
    store.decorStore.addGarden('Work');
  });
  const {gardenStore} = store;

  await selectMenuItem(user, t('editor.noteOptions'), 'Move to another garden');
  await user.press(screen.getByRole('radio', {name: 'Work, 0 notes'}));

  expect(
    gardenStore.sortedGardens.map(({id}) => gardenStore.countNotes(id)),
  ).toEqual([0, 1]);
});

test('the note’s menu puts an owned crown on its creature', async () => {
  const {store, user, noteIds} = await renderApp({
    notes: NOTES,
    services: createOwnerServices(GOLD_CROWN_PRODUCT_ID),
  });
  await openCreature(user, 'Piano');

  await selectMenuItem(user, t('editor.noteOptions'), 'Choose a crown');
  await user.press(screen.getByRole('radio', {name: 'Gold crown'}));

  expect(store.noteStore.getNote(noteIds[0]).outfitId).toBe('gold_crown');
});

test('typing does not re-render the caller of useCreatureActions', async () => {
  const {store, noteIds} = await createTestStore({notes: NOTES});
  store.noteStore.openNote(noteIds[0]);
  const onRender = jest.fn();
  const Caller = observer(function Caller() {
    onRender(useCreatureActions(noteIds[0]));
    return null;
  });
  render(
    <StoreContext value={store}>
      <Caller />
    </StoreContext>,
  );

  await act(async () => store.noteStore.editNote(noteIds[0], {body: 'Scales'}));

  expect(onRender).toHaveBeenCalledTimes(1);
});
