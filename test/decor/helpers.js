import {FakeBilling} from '../../dev/decor/FakeBilling';
import {HOME_GARDEN_ID} from '../../src/domain/gardens';

export const GOLD_CROWN_PRODUCT_ID = 'memoniwa.gold_crown';
export const LANTERN_PACK_PRODUCT_ID = 'memoniwa.paper_lantern.pack_1';

export function buildPosition(tileX, tileY, gardenId = HOME_GARDEN_ID) {
  return {gardenId, tileX, tileY};
}

/** Returns the `services` option for a store account that owns `productIds`. */
export function createOwnerServices(...productIds) {
  const receipts = Object.fromEntries(
    productIds.map(productId => [productId, 'purchased']),
  );
  return {billing: new FakeBilling({receipts})};
}

/** Places a frame on the first tile, picks its photo and returns the frame. */
export async function addFramedPhoto({decorStore, gardenStore}) {
  const position = buildPosition(0, 0, gardenStore.currentGarden.id);
  const {id} = decorStore.placeItem('photo_frame', position);
  await decorStore.choosePhoto(id);
  return gardenStore.placements.get(id);
}
