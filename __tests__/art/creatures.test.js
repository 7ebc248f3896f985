import {render} from '@testing-library/react-native';
import {
  CreatureSprite,
  EggShell,
  EyelidOverlay,
} from '../../src/components/sprites/creature_sprite';
import {
  drawCreature,
  drawEyelids,
  drawSilhouette,
} from '../../src/components/sprites/creatures/creature';
import {flattenLayers} from '../../src/components/sprites/drawing/layers';
import {ACCESSORY_IDS} from '../../src/domain/accessories';
import {STAGES} from '../../src/domain/growth';
import {CROWN_IDS} from '../../src/domain/decor_items';
import {
  ALL_SPECIES,
  PALETTE_COUNT,
  WALKING_SPECIES,
} from '../../src/domain/species';
import {countDistinct, listDefects} from './support';

const MAX_LAYER_COUNT = 22;

function buildAppearance(fields) {
  return {
    species: 'fox',
    stage: 'grown',
    palette: 0,
    outfitId: null,
    ...fields,
  };
}

function drawVariant(fields) {
  return flattenLayers(drawCreature(buildAppearance(fields)));
}

describe.each(ALL_SPECIES)('%s', species => {
  test('has different path data at each stage', () => {
    const paths = STAGES.map(stage =>
      drawVariant({species, stage}).map(layer => layer.d),
    );

    expect(countDistinct(paths)).toBe(STAGES.length);
  });

  test('differs in each palette', () => {
    const drawings = Array.from({length: PALETTE_COUNT}, (_, palette) =>
      drawVariant({species, palette}),
    );

    expect(countDistinct(drawings)).toBe(PALETTE_COUNT);
  });

  test.each(STAGES)(
    'fits the canvas as %s with each crown and accessory',
    stage => {
      const drawings = ACCESSORY_IDS.map((accessory, index) =>
        drawVariant({
          species,
          stage,
          accessory,
          outfitId: CROWN_IDS[index % CROWN_IDS.length],
        }),
      );
      const distinctLayers = new Map(
        drawings.flat().map(layer => [JSON.stringify(layer), layer]),
      );

      expect(listDefects([...distinctLayers.values()])).toEqual([]);
    },
  );

  test('stays within the layer budget as an elder', () => {
    expect(drawVariant({species, stage: 'elder'}).length).toBeLessThanOrEqual(
      MAX_LAYER_COUNT,
    );
  });

  test('has eyelids in a colour of its body', () => {
    const [eyelids] = drawEyelids(buildAppearance({species}));

    expect(drawVariant({species}).map(layer => layer.fill)).toContain(
      eyelids.fill,
    );
  });
});

test.each([
  ['species', ALL_SPECIES],
  ['outfitId', [null, ...CROWN_IDS]],
  ['accessory', [null, ...ACCESSORY_IDS]],
])('CreatureSprite renders each %s differently', (field, values) => {
  const trees = values.map(value =>
    render(
      <CreatureSprite
        size={64}
        appearance={buildAppearance({[field]: value})}
      />,
    ).toJSON(),
  );

  expect(countDistinct(trees)).toBe(values.length);
});

test('eggs of all walking species look the same', () => {
  const drawings = WALKING_SPECIES.map(species =>
    drawVariant({species, stage: 'egg'}),
  );

  expect(countDistinct(drawings)).toBe(1);
});

test('the egg of a winged species adds one layer behind the shell', () => {
  expect(drawVariant({species: 'owl', stage: 'egg'}).slice(1)).toEqual(
    drawVariant({species: 'fox', stage: 'egg'}),
  );
});

test('a silhouette has one colour', () => {
  const colors = drawSilhouette(buildAppearance({}))
    .flatMap(layer => [layer.fill, layer.stroke])
    .filter(color => color && color !== 'none');

  expect(countDistinct(colors)).toBe(1);
});

test('EyelidOverlay renders nothing for an egg', () => {
  const {toJSON} = render(
    <EyelidOverlay size={64} appearance={buildAppearance({stage: 'egg'})} />,
  );

  expect(toJSON()).toBeNull();
});

test('EggShell renders two different halves', () => {
  const trees = ['top', 'bottom'].map(half =>
    render(<EggShell size={64} half={half} palette={0} />).toJSON(),
  );

  expect(countDistinct(trees)).toBe(2);
});
