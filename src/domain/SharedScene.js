import {
  buildGarden,
  containsTile,
  growGarden,
  iterateSpawnTiles,
} from './gardens.js';
import {findLandmarkSite, isLandmarkVisible} from './scenery.js';
import {getTileKey, isSameTile} from './tiles.js';

const EMPTY_LAYOUT = {...buildGarden({}), creatures: [], placements: []};

/**
 * What stands on each tile of a shared garden: the creator's `layout`, which
 * may be null, and the creature of each of `guests` on a free tile.
 */
export class SharedScene {
  occupants = new Map();
  guestTiles = [];

  constructor(layout, guests) {
    const {widthTiles, heightTiles, creatures, placements} =
      layout ?? EMPTY_LAYOUT;
    this.size = {widthTiles, heightTiles};
    this.creatureCount = creatures.length + guests.length;
    placements.forEach(placement =>
      this.occupants.set(getTileKey(placement), {placement}),
    );
    creatures.forEach(creature =>
      this.occupants.set(getTileKey(creature), {creature}),
    );
    this.placeGuests(guests);
  }

  placeGuests(guests) {
    const spawnTiles = iterateSpawnTiles();
    for (const guest of guests) {
      let tile = spawnTiles.next().value;
      while (this.occupants.has(getTileKey(tile))) {
        tile = spawnTiles.next().value;
      }
      this.occupants.set(getTileKey(tile), {guest});
      this.guestTiles.push(tile);
      this.size = growGarden(this.size, tile);
    }
  }

  /** Returns an object with a `creature`, a `placement`, a `guest` or nothing. */
  getOccupant(tile) {
    return this.occupants.get(getTileKey(tile)) ?? {};
  }

  isTileFree(tile) {
    return (
      containsTile(this.size, tile) && !this.occupants.has(getTileKey(tile))
    );
  }

  /** Returns the id of the landmark whose top left tile is given, or null. */
  findLandmarkId({tileX, tileY}) {
    const site = findLandmarkSite(tileX, tileY);
    const isShown =
      isSameTile(site, {tileX, tileY}) &&
      isLandmarkVisible(site, this.creatureCount, tile =>
        this.isTileFree(tile),
      );
    return isShown ? site.id : null;
  }
}
