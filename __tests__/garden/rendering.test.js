import {screen} from '@testing-library/react-native';
import {addSampleNotes} from '../../dev/sample_notes';
import {MapCreature} from '../../src/components/garden/map_creature';
import {selectQuickNotes} from '../../src/domain/quick_notes';
import {
  changeText,
  openCreature,
  queryCreatures,
  renderApp,
} from '../../test/render_app';

jest.mock('../../src/components/garden/map_creature', () => ({
  MapCreature: jest.fn(
    jest.requireActual('../../src/components/garden/map_creature').MapCreature,
  ),
}));
jest.mock('../../src/domain/quick_notes', () => ({
  selectQuickNotes: jest.fn(
    jest.requireActual('../../src/domain/quick_notes').selectQuickNotes,
  ),
}));

async function countMountedCreatures(noteCount) {
  await renderApp({prepareStore: store => addSampleNotes(store, noteCount)});
  const creatureCount = queryCreatures(/./).length;
  screen.unmount();
  return creatureCount;
}

test('2,000 notes mount as many creatures as 200', async () => {
  const smallCount = await countMountedCreatures(200);
  const largeCount = await countMountedCreatures(2000);

  expect(smallCount).toBeGreaterThan(0);
  expect(largeCount).toBe(smallCount);
});

test('typing renders neither the map nor the bar', async () => {
  const {user} = await renderApp({notes: [{title: 'Trip'}]});
  await openCreature(user, 'Trip');
  MapCreature.mockClear();
  selectQuickNotes.mockClear();

  changeText('Title', 'Trip to Kyoto in the first week of April');

  expect(MapCreature).not.toHaveBeenCalled();
  expect(selectQuickNotes).not.toHaveBeenCalled();
});
