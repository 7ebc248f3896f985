import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {hashString} from '../../domain/hash';
import {hasScenery, LANDMARK_SIZE_TILES} from '../../domain/scenery';
import {getTileKey, isSameTile} from '../../domain/tiles';
import {useStore} from '../../stores/context';
import {PlacedItem} from '../decor/placed_item';
import {LandmarkSprite} from '../sprites/landmark_sprite';
import {AmbientInsect} from './ambient_insect';
import {TILE_SIZE} from './map_camera';
import {NoteCreature} from './note_creature';
import {TileSlot} from './tile_slot';

// One empty tile in this many has an insect.
const INSECT_TILE_INTERVALS = {butterflies: 11, fireflies: 4};

/** Draws the landmark whose top left tile is `position`, if there is one. */
export const Landmark = observer(function Landmark({position}) {
  const landmark = useStore().gardenStore.getLandmarkAt(position);
  if (!isSameTile(landmark, position)) {
    return null;
  }
  return (
    <TileSlot {...position}>
      <View testID={`landmark-${landmark.id}`} style={styles.landmark}>
        <LandmarkSprite
          landmarkId={landmark.id}
          size={LANDMARK_SIZE_TILES * TILE_SIZE}
        />
      </View>
    </TileSlot>
  );
});

/** Whatever stands on `position` in the user's own garden. */
export const GardenTile = observer(function GardenTile({
  position,
  isNight,
  growth,
  onPressNote,
}) {
  const {gardenStore, noteStore} = useStore();

  const noteId = gardenStore.getNoteIdAt(position);
  if (noteId) {
    return (
      <TileSlot {...position}>
        <NoteCreature
          note={noteStore.getSettledNote(noteId)}
          previousStage={growth?.noteId === noteId && growth.previousStage}
          onPress={() => onPressNote(noteId)}
        />
      </TileSlot>
    );
  }

  const placement = gardenStore.getPlacementAt(position);
  if (placement) {
    return (
      <TileSlot {...position}>
        <PlacedItem placement={placement} />
      </TileSlot>
    );
  }

  if (gardenStore.getLandmarkAt(position)) {
    return <Landmark position={position} />;
  }

  const insectId = isNight ? 'fireflies' : 'butterflies';
  const variant = hashString(getTileKey(position));
  const hasInsect =
    variant % INSECT_TILE_INTERVALS[insectId] === 0 &&
    hasScenery(insectId, gardenStore.countNotes(position.gardenId));
  return hasInsect ? (
    <TileSlot {...position}>
      <AmbientInsect isFirefly={isNight} variant={variant} />
    </TileSlot>
  ) : null;
});

const styles = StyleSheet.create({
  landmark: {
    position: 'absolute',
    width: LANDMARK_SIZE_TILES * TILE_SIZE,
    pointerEvents: 'none',
  },
});
