import {act, render, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {Canvas} from '../../src/components/sprites/drawing/canvas';
import {ItemSprite} from '../../src/components/sprites/item_sprite';
import {LandmarkSprite} from '../../src/components/sprites/landmark_sprite';
import {PhotoFrameSprite} from '../../src/components/sprites/photo_frame_sprite';
import {
  ButterflySprite,
  GROUND_VARIANT_COUNT,
  GroundDetail,
  SparkleSprite,
} from '../../src/components/sprites/scenery_sprites';
import {
  WhistleIcon,
  WhistleSprite,
} from '../../src/components/sprites/whistle_icon';
import {SCENERY_NOTE_COUNTS} from '../../src/domain/scenery';
import {countDistinct, ITEM_IDS, listDefects, ROTATIONS} from './support';

const AMBIENT_SCENERY_IDS = ['flowers', 'butterflies', 'fireflies'];
const LANDMARK_IDS = Object.keys(SCENERY_NOTE_COUNTS).filter(
  id => !AMBIENT_SCENERY_IDS.includes(id),
);

function listSpriteDefects(element) {
  const {drawing, unitCount} = render(element).UNSAFE_getByType(Canvas).props;
  return listDefects(drawing, unitCount);
}

describe.each(ITEM_IDS)('%s', itemId => {
  const elements = ROTATIONS.map(rotation => (
    <ItemSprite itemId={itemId} size={80} rotation={rotation} />
  ));

  test('differs in each rotation', () => {
    expect(
      countDistinct(elements.map(element => render(element).toJSON())),
    ).toBe(ROTATIONS.length);
  });

  test('fits its tile in each rotation', () => {
    expect(elements.flatMap(listSpriteDefects)).toEqual([]);
  });
});

test('a fence differs for each non-empty set of connections', () => {
  const [, ...connectionSets] = ['north', 'east', 'south', 'west'].reduce(
    (sets, direction) => [
      ...sets,
      ...sets.map(set => ({...set, [direction]: true})),
    ],
    [{}],
  );

  const trees = connectionSets.map(connections =>
    render(
      <ItemSprite itemId="fence" size={80} connections={connections} />,
    ).toJSON(),
  );

  expect(countDistinct(trees)).toBe(15);
});

test.each(LANDMARK_IDS)('the %s landmark fits its canvas', landmarkId => {
  expect(
    listSpriteDefects(<LandmarkSprite landmarkId={landmarkId} size={160} />),
  ).toEqual([]);
});

test.each(
  Object.entries({ButterflySprite, SparkleSprite, WhistleIcon, WhistleSprite}),
)('%s fits its canvas', (_name, Sprite) => {
  expect(listSpriteDefects(<Sprite size={24} color="#000000" />)).toEqual([]);
});

test('every ground variant fits its tile', () => {
  const elements = Array.from({length: GROUND_VARIANT_COUNT}, (_, variant) => (
    <GroundDetail size={80} variant={variant} hasFlowers grassColor="#8FC266" />
  ));

  expect(elements.flatMap(listSpriteDefects)).toEqual([]);
});

describe('PhotoFrameSprite', () => {
  function renderMissingPhoto() {
    render(<PhotoFrameSprite size={80} photoUri="file:///missing.jpg" />);
    act(() => screen.UNSAFE_getByType(Image).props.onError());
  }

  test('shows the placeholder when the photo fails to load', () => {
    const expected = JSON.stringify(
      render(<ItemSprite itemId="photo_frame" size={80} />).toJSON(),
    );

    renderMissingPhoto();

    expect(JSON.stringify(screen.toJSON())).toBe(expected);
  });

  test('shows a new photo after one failed to load', () => {
    renderMissingPhoto();

    screen.rerender(<PhotoFrameSprite size={80} photoUri="file:///new.jpg" />);

    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
      uri: 'file:///new.jpg',
    });
  });
});
