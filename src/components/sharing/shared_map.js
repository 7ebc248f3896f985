import {observer} from 'mobx-react';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {getFenceConnections} from '../../domain/placements';
import {LANDMARK_SIZE_TILES} from '../../domain/scenery';
import {SharedScene} from '../../domain/SharedScene';
import {getTileKey} from '../../domain/tiles';
import {useStore} from '../../stores/context';
import {getNoteName} from '../cells/note_labels';
import {DateSign} from '../garden/date_sign';
import {scrollToTile, TILE_SIZE, useMapCamera} from '../garden/map_camera';
import {MapCreature} from '../garden/map_creature';
import {TileMap} from '../garden/tile_map';
import {TileSlot} from '../garden/tile_slot';
import {showSheet} from '../sheets/show_sheet';
import {ItemSprite} from '../sprites/item_sprite';
import {LandmarkSprite} from '../sprites/landmark_sprite';
import {describeAppearance} from './garden_text';

const LANDMARK_SIZE = LANDMARK_SIZE_TILES * TILE_SIZE;

function NamedCreature({name, appearance, ...props}) {
  const form = describeAppearance(appearance);
  return (
    <MapCreature
      appearance={appearance}
      name={name}
      label={name ? `${name}, ${form}` : form}
      {...props}
    />
  );
}

function ResidentCreature({scene, creature}) {
  const {note, dateStart, dateEnd, tileX, tileY} = creature;
  const showNote = () => showSheet('sharedNote', {note, appearance: creature});
  return (
    <>
      <NamedCreature
        appearance={creature}
        name={note && getNoteName(note)}
        seed={getTileKey(creature)}
        onPress={note && showNote}
      />
      {dateStart && (
        <DateSign
          dateStart={dateStart}
          dateEnd={dateEnd}
          hasRoomBeside={scene.isTileFree({tileX: tileX + 1, tileY})}
        />
      )}
    </>
  );
}

function GuestCreature({gardenId, response}) {
  const payload = {gardenId, response};
  return (
    <NamedCreature
      appearance={response.answer.appearance}
      name={response.answer.name}
      seed={response.id}
      onPress={() => showSheet('response', payload)}
    />
  );
}

function Decoration({scene, placement}) {
  const {itemId, rotation} = placement;
  const connections = getFenceConnections(
    placement,
    (tileX, tileY) => scene.getOccupant({tileX, tileY}).placement?.itemId,
  );
  return (
    <ItemSprite
      itemId={itemId}
      size={TILE_SIZE}
      rotation={rotation}
      connections={connections}
    />
  );
}

function SceneTile({gardenId, scene, tile}) {
  const {creature, guest, placement} = scene.getOccupant(tile);
  if (creature || guest || placement) {
    return (
      <TileSlot {...tile}>
        {creature && <ResidentCreature scene={scene} creature={creature} />}
        {guest && <GuestCreature gardenId={gardenId} response={guest} />}
        {placement && <Decoration scene={scene} placement={placement} />}
      </TileSlot>
    );
  }
  const landmarkId = scene.findLandmarkId(tile);
  return (
    landmarkId && (
      <TileSlot {...tile} style={styles.landmark}>
        <LandmarkSprite landmarkId={landmarkId} size={LANDMARK_SIZE} />
      </TileSlot>
    )
  );
}

// An invitee's phone holds no answer but its own.
function listGuests(responses, ownAnswer) {
  return ownAnswer?.sentAnswer
    ? [{id: ownAnswer.responseId, answer: ownAnswer.sentAnswer}]
    : responses.filter(response => response.answer !== null);
}

/** The creator's layout, with the creatures of those who have answered. */
export const SharedMap = observer(function SharedMap({garden}) {
  const {sharingStore} = useStore();
  const camera = useMapCamera();
  const {id, role} = garden;
  const layout = sharingStore.getLayout(id);
  const responses = sharingStore.getResponses(id);
  const ownAnswer = role === 'invitee' ? sharingStore.getOwnAnswer(id) : null;
  const scene = useMemo(
    () => new SharedScene(layout, listGuests(responses, ownAnswer)),
    [layout, ownAnswer, responses],
  );
  const [initialScene] = useState(scene);

  // In a crowded layout the first free tile is far from the corner.
  useEffect(() => {
    const [tile] = initialScene.guestTiles;
    if (tile && role === 'creator') {
      scrollToTile(camera, initialScene.size, tile);
    }
  }, [camera, initialScene, role]);

  const renderTile = useCallback(
    tile => <SceneTile gardenId={id} scene={scene} tile={tile} />,
    [id, scene],
  );
  return (
    <TileMap camera={camera} garden={scene.size} renderTile={renderTile} />
  );
});

const styles = StyleSheet.create({
  landmark: {width: LANDMARK_SIZE, height: LANDMARK_SIZE},
});
