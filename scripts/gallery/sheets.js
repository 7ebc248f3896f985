import {StyleSheet, Text, View} from 'react-native';
import {CreatureSprite} from '../../src/components/sprites/creature_sprite';
import {ItemSprite} from '../../src/components/sprites/item_sprite';
import {ITEM_ART} from '../../src/components/sprites/items/item_art';
import {
  LANDMARK_IDS,
  LandmarkSprite,
} from '../../src/components/sprites/landmark_sprite';
import {ACCESSORY_IDS} from '../../src/domain/accessories';
import {STAGES} from '../../src/domain/growth';
import {CROWN_IDS} from '../../src/domain/decor_items';
import {SCENERY_NOTE_COUNTS} from '../../src/domain/scenery';
import {ALL_SPECIES, PALETTE_COUNT} from '../../src/domain/species';
import NAMES from '../../src/i18n/en/art.json';
import {ART_COLORS} from '../../src/theme/colors';

const PALETTES = Array.from({length: PALETTE_COUNT}, (_, index) => index);

function Sheet({name, children}) {
  return (
    <View dataSet={{sheet: name}} style={styles.sheet}>
      {children}
    </View>
  );
}

function Figure({caption, children}) {
  return (
    <View style={styles.figure}>
      <View style={styles.sprites}>{children}</View>
      <Text style={styles.caption}>{caption}</Text>
    </View>
  );
}

function Creature({size = 72, ...appearance}) {
  return (
    <CreatureSprite
      size={size}
      appearance={{stage: 'grown', palette: 0, outfitId: null, ...appearance}}
    />
  );
}

/** Shows every species once for each partial appearance in `variants`. */
function SpeciesSheet({name, variants}) {
  return (
    <Sheet name={name}>
      {ALL_SPECIES.map(species => (
        <Figure key={species} caption={NAMES.species[species]}>
          {variants.map((variant, index) => (
            <Creature key={index} species={species} {...variant} />
          ))}
        </Figure>
      ))}
    </Sheet>
  );
}

export function Sheets() {
  return (
    <>
      <SpeciesSheet name="stages" variants={STAGES.map(stage => ({stage}))} />
      <SpeciesSheet
        name="palettes"
        variants={PALETTES.map(palette => ({
          palette,
          outfitId: [null, ...CROWN_IDS][palette],
        }))}
      />
      <Sheet name="accessories">
        {ACCESSORY_IDS.map((accessory, index) => (
          <Figure key={accessory} caption={accessory}>
            <Creature
              size={96}
              species={ALL_SPECIES[index % ALL_SPECIES.length]}
              palette={index % PALETTE_COUNT}
              accessory={accessory}
            />
          </Figure>
        ))}
      </Sheet>
      <Sheet name="items">
        {Object.keys(ITEM_ART).map(itemId => (
          <Figure key={itemId} caption={NAMES.items[itemId]}>
            <ItemSprite itemId={itemId} size={88} />
          </Figure>
        ))}
      </Sheet>
      <Sheet name="landmarks">
        {LANDMARK_IDS.map(landmarkId => (
          <Figure
            key={landmarkId}
            caption={`${NAMES.scenery[landmarkId]}: ${SCENERY_NOTE_COUNTS[landmarkId]} notes`}>
            <LandmarkSprite landmarkId={landmarkId} size={200} />
          </Figure>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: 960,
    padding: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    backgroundColor: '#B9DE8F',
  },
  figure: {alignItems: 'center', padding: 7, gap: 2},
  sprites: {flexDirection: 'row', gap: 2},
  caption: {color: ART_COLORS.labelText, fontSize: 12, fontWeight: '600'},
});
