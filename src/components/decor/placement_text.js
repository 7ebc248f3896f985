import {PHOTO_FRAME_ITEM_ID} from '../../domain/decor_items';
import {t} from '../../i18n';
import {getNoteName} from '../cells/note_labels';

export function getItemName(itemId) {
  return t(`art.items.${itemId}`);
}

function getTileName(session, tile) {
  const occupant = session.getOccupantAt(tile);
  if (occupant) {
    const {type, record} = occupant;
    return type === 'note' ? getNoteName(record) : getItemName(record.itemId);
  }
  const landmark = session.gardenStore.getLandmarkAt(session.getPosition(tile));
  return t(
    landmark ? `art.scenery.${landmark.id}` : 'decor.placement.emptyTile',
  );
}

/** Returns what a screen reader says for `tile`: "Bench, row 2, column 3". */
export function describeTile(session, tile) {
  return t('decor.placement.tile', {
    name: getTileName(session, tile),
    row: tile.tileY + 1,
    column: tile.tileX + 1,
  });
}

/** Returns why the last action was refused, or else what to do next. */
export function describeStatus(session) {
  const {error, isDragging, isDrawing, selectedItemId, selectedOccupant} =
    session;
  if (error) {
    return t(`decor.placement.errors.${error.code}`);
  }
  if (selectedItemId) {
    return t(`decor.placement.hints.${isDrawing ? 'draw' : 'place'}`, {
      name: getItemName(selectedItemId),
    });
  }
  if (isDragging) {
    return t('decor.placement.hints.drop');
  }
  if (!selectedOccupant) {
    return t('decor.placement.hints.start');
  }
  const {itemId, photoUri} = selectedOccupant.record;
  const isEmptyFrame = itemId === PHOTO_FRAME_ITEM_ID && !photoUri;
  return t(`decor.placement.hints.${isEmptyFrame ? 'emptyFrame' : 'move'}`);
}
