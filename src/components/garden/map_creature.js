import {StyleSheet, View} from 'react-native';
import {Touchable} from '../controls/touchable';
import {GrowingCreature} from './growing_creature';
import {IdleCreature} from './idle_creature';
import {TILE_SIZE} from './map_camera';
import {NameTag} from './name_tag';

const SPRITE_SIZE = 76;
const TAG_OVERHANG = 12;

/**
 * A living creature that fills one TileSlot. `name` is its optional name tag,
 * `label` what a screen reader says, and `seed` any string of its own.
 */
export function MapCreature({
  appearance,
  name,
  label,
  seed,
  previousStage,
  onPress,
}) {
  const content = (
    <>
      <View style={styles.sprite}>
        {previousStage ? (
          <GrowingCreature
            appearance={appearance}
            previousStage={previousStage}
            size={SPRITE_SIZE}
          />
        ) : (
          <IdleCreature
            appearance={appearance}
            size={SPRITE_SIZE}
            seed={seed}
          />
        )}
      </View>
      {name ? (
        <View style={styles.tag}>
          <NameTag text={name} />
        </View>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} style={styles.creature} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.creature}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  creature: {width: TILE_SIZE, height: TILE_SIZE, alignItems: 'center'},
  sprite: {marginTop: -10},
  tag: {
    position: 'absolute',
    top: TILE_SIZE - 14,
    left: -TAG_OVERHANG,
    right: -TAG_OVERHANG,
    alignItems: 'center',
  },
});
