import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {isSameTile} from '../../domain/tiles';
import {RADIUS} from '../../theme';
import {ART_COLORS, LIGHT_COLORS} from '../../theme/colors';
import {Landmark} from '../garden/garden_tile';
import {NoteCreature} from '../garden/note_creature';
import {TileSlot} from '../garden/tile_slot';
import {Bounce} from './bounce';
import {PlacedItem} from './placed_item';
import {useTileValue} from './use_tile_value';

/** Returns the name of the style that marks `tile`. */
function getTileState(session, tile) {
  if (isSameTile(tile, session.dragSource?.tile)) {
    return 'dragSource';
  }
  if (isSameTile(tile, session.hoveredTile)) {
    return session.isDrawing || session.isTileFree(tile) ? 'valid' : 'invalid';
  }
  if (isSameTile(tile, session.error?.tile)) {
    return 'invalid';
  }
  return isSameTile(tile, session.selectedTile) ? 'selected' : 'idle';
}

function getTileContent(session, tile) {
  const occupant = session.getOccupantAt(tile);
  return {
    ...occupant,
    state: getTileState(session, tile),
    isUnderLandmark: !occupant && !session.isTileFree(tile),
  };
}

function OccupantSprite({type, record, state}) {
  const sprite =
    type === 'note' ? (
      <NoteCreature note={record} />
    ) : (
      <PlacedItem placement={record} />
    );
  return (
    <View aria-hidden style={state === 'dragSource' && styles.faded}>
      {state === 'selected' ? (
        <Bounce trigger={record}>{sprite}</Bounce>
      ) : (
        sprite
      )}
    </View>
  );
}

/** Draws one tile in placement mode. Its TileButton takes the touches. */
export const PlacementTile = observer(function PlacementTile({session, tile}) {
  const {type, record, state, isUnderLandmark} = useTileValue(
    getTileContent,
    session,
    tile,
  );
  return (
    <>
      {isUnderLandmark && <Landmark position={session.getPosition(tile)} />}
      <TileSlot {...tile}>
        {(state !== 'idle' || !isUnderLandmark) && (
          <View style={[styles.marker, styles[state]]} />
        )}
        {record && <OccupantSprite type={type} record={record} state={state} />}
      </TileSlot>
    </>
  );
});

// The markers lie on grass, so they are the same in both colour schemes.
const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    inset: 2,
    borderRadius: RADIUS.sm,
    borderWidth: 3,
  },
  idle: {borderWidth: 1, borderColor: `${ART_COLORS.label}66`},
  dragSource: {borderStyle: 'dashed', borderColor: ART_COLORS.label},
  selected: {
    borderColor: LIGHT_COLORS.accent,
    backgroundColor: `${ART_COLORS.label}99`,
  },
  valid: {
    borderColor: LIGHT_COLORS.success,
    backgroundColor: `${LIGHT_COLORS.successSoft}CC`,
  },
  invalid: {
    borderStyle: 'dashed',
    borderColor: LIGHT_COLORS.danger,
    backgroundColor: `${LIGHT_COLORS.danger}44`,
  },
  faded: {opacity: 0.3},
});
