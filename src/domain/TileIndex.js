import {iterateSpawnTiles} from './gardens.js';

const ROW_STRIDE = 2 ** 14;

function getNumericKey({tileX, tileY}) {
  return tileY * ROW_STRIDE + tileX;
}

/** Tracks which note or placement stands on each tile of one garden. */
export class TileIndex {
  idsByType = {note: new Map(), placement: new Map()};
  spawnTiles = null;
  spawnTile = null;

  /** Returns the id of the 'note' or 'placement' on `tile`, if there is one. */
  getOccupantId(type, tile) {
    return this.idsByType[type].get(getNumericKey(tile));
  }

  countOccupants(type) {
    return this.idsByType[type].size;
  }

  isOccupied(tile) {
    const key = getNumericKey(tile);
    return this.idsByType.note.has(key) || this.idsByType.placement.has(key);
  }

  addOccupant(type, record) {
    this.idsByType[type].set(getNumericKey(record), record.id);
  }

  removeOccupant(type, record) {
    if (this.getOccupantId(type, record) === record.id) {
      this.idsByType[type].delete(getNumericKey(record));
      this.spawnTiles = null;
    }
  }

  /** Resumes the previous search, so that a large import takes linear time. */
  findSpawnTile() {
    if (this.spawnTiles === null) {
      this.spawnTiles = iterateSpawnTiles();
      this.spawnTile = this.spawnTiles.next().value;
    }
    while (this.isOccupied(this.spawnTile)) {
      this.spawnTile = this.spawnTiles.next().value;
    }
    return this.spawnTile;
  }
}
