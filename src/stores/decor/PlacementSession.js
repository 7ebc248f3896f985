import {makeAutoObservable} from 'mobx';
import {FENCE_ITEM_ID} from '../../domain/decor_items';
import {
  findFreeTileInDirection,
  isSameTile,
  listPathTiles,
} from '../../domain/tiles';

// These are laid in lines, so they stay selected and follow the finger.
const DRAWABLE_ITEM_IDS = [FENCE_ITEM_ID, 'stepping_stones'];

/**
 * What a drag carries: a new item from the tray, the occupant of a tile, or a
 * line of the tray's selected item.
 *
 * @typedef {{type: 'item', itemId: string}
 *   | {type: 'occupant', tile: object}
 *   | {type: 'line'}} DragSource
 */

/** The selection, the drag and the undo stack of placement mode in one garden. */
export class PlacementSession {
  /** The item selected in the tray, which a tap on a tile places. */
  selectedItemId = null;
  selectedTile = null;
  /** @type {?DragSource} */
  dragSource = null;
  hoveredTile = null;
  drawnPlacementIds = [];
  /** `{code, tile}` if the last action was refused; `tile` may be null. */
  error = null;
  undoStack = [];

  constructor({store, haptics, gardenId}) {
    this.decorStore = store.decorStore;
    this.gardenStore = store.gardenStore;
    this.haptics = haptics;
    this.gardenId = gardenId;
    makeAutoObservable(
      this,
      {decorStore: false, gardenStore: false, haptics: false},
      {autoBind: true, deep: false},
    );
    if (this.decorStore.initialItemId) {
      this.toggleItem(this.decorStore.initialItemId);
    }
  }

  get selectedOccupant() {
    return this.selectedTile && this.getOccupantAt(this.selectedTile);
  }

  get isDrawing() {
    return DRAWABLE_ITEM_IDS.includes(this.selectedItemId);
  }

  get isDragging() {
    return this.dragSource !== null;
  }

  getPosition({tileX, tileY}) {
    return {gardenId: this.gardenId, tileX, tileY};
  }

  getOccupantAt(tile) {
    return this.decorStore.getOccupantAt(this.getPosition(tile));
  }

  isTileFree(tile) {
    return this.gardenStore.isTileFree(this.getPosition(tile));
  }

  setSelection({itemId = null, tile = null}) {
    this.selectedItemId = itemId;
    this.selectedTile = tile;
    this.error = null;
  }

  setError(code, tile = null) {
    this.error = {code, tile};
  }

  pushUndo(revertChange) {
    this.undoStack = [...this.undoStack, revertChange];
    this.error = null;
    this.haptics.playTick();
  }

  /** Records how to bring `occupant` back as it was before a change. */
  pushOccupantUndo(occupant) {
    this.pushUndo(() => this.decorStore.restoreOccupant(occupant));
  }

  undoChange() {
    const revertChange = this.undoStack.at(-1);
    this.undoStack = this.undoStack.slice(0, -1);
    revertChange?.();
    this.setSelection({itemId: this.selectedItemId});
  }

  toggleItem(itemId) {
    if (itemId === this.selectedItemId) {
      this.setSelection({});
    } else if (this.decorStore.countStock(itemId) === 0) {
      this.setError('outOfStock');
    } else {
      this.setSelection({itemId});
    }
  }

  pressTile(tile) {
    if (this.selectedItemId) {
      this.placeItem(this.selectedItemId, tile);
    } else if (this.getOccupantAt(tile)) {
      this.setSelection(isSameTile(tile, this.selectedTile) ? {} : {tile});
    } else if (this.selectedOccupant) {
      this.moveSelection(tile);
    }
  }

  placeItem(itemId, tile) {
    const placement = this.decorStore.placeItem(itemId, this.getPosition(tile));
    if (!placement) {
      this.setError(this.isTileFree(tile) ? 'outOfStock' : 'occupied', tile);
      return;
    }
    this.pushUndo(() => this.decorStore.removePlacement(placement.id));
    this.setSelection({itemId: this.isDrawing ? itemId : null, tile});
  }

  moveSelection(tile) {
    const occupant = this.selectedOccupant;
    if (this.decorStore.moveOccupant(occupant.record, this.getPosition(tile))) {
      this.pushOccupantUndo(occupant);
      this.selectedTile = tile;
    } else {
      this.setError('occupied', tile);
    }
  }

  /** Moves the selection to the next free tile, past anything in the way. */
  stepSelection(direction) {
    const tile = findFreeTileInDirection(
      this.gardenStore.gardens.get(this.gardenId),
      this.selectedTile,
      direction,
      this.isTileFree,
    );
    if (tile) {
      this.moveSelection(tile);
    } else {
      this.setError('noRoom');
    }
  }

  rotateSelection() {
    const occupant = this.selectedOccupant;
    this.decorStore.rotatePlacement(occupant.record.id);
    this.pushOccupantUndo(occupant);
  }

  removeSelection() {
    const occupant = this.selectedOccupant;
    this.decorStore.removePlacement(occupant.record.id);
    this.pushOccupantUndo(occupant);
    this.selectedTile = null;
  }

  async choosePhoto() {
    const {id, photoUri} = this.selectedOccupant.record;
    const result = await this.decorStore.choosePhoto(id);
    if (result === 'chosen') {
      this.pushUndo(() => this.decorStore.setPhoto(id, photoUri));
    } else if (result === 'failed') {
      this.setError('photo');
    }
  }

  /** `tile` is where the finger went down, or null if outside the garden. */
  startDrag(source, tile) {
    this.setSelection(
      source.type === 'line'
        ? {itemId: this.selectedItemId}
        : {tile: source.tile},
    );
    this.dragSource = source;
    this.hoverTile(tile);
  }

  hoverTile(tile) {
    if (!this.isDragging) {
      return;
    }
    if (tile && this.dragSource.type === 'line') {
      // A quick stroke skips tiles between two touch events.
      this.drawTiles(
        this.hoveredTile ? listPathTiles(this.hoveredTile, tile) : [tile],
      );
    }
    this.hoveredTile = tile;
  }

  drawTiles(tiles) {
    const placementIds = tiles
      .map(tile =>
        this.decorStore.placeItem(this.selectedItemId, this.getPosition(tile)),
      )
      .filter(Boolean)
      .map(placement => placement.id);
    if (placementIds.length > 0) {
      this.drawnPlacementIds = [...this.drawnPlacementIds, ...placementIds];
      this.haptics.playTick();
    }
  }

  /** Drops on `tile`. With a null `tile`, nothing is placed or moved. */
  endDrag(tile) {
    this.hoverTile(tile);
    const {dragSource: source, drawnPlacementIds} = this;
    this.dragSource = null;
    this.hoveredTile = null;
    this.drawnPlacementIds = [];

    if (drawnPlacementIds.length > 0) {
      this.pushUndo(() =>
        drawnPlacementIds.forEach(id => this.decorStore.removePlacement(id)),
      );
    } else if (tile && source?.type === 'item') {
      this.placeItem(source.itemId, tile);
    } else if (
      tile &&
      source?.type === 'occupant' &&
      !isSameTile(tile, source.tile)
    ) {
      this.moveSelection(tile);
    }
  }
}
