import {CROWN_IDS, PACK_DECORATION_IDS} from './decor_items.js';

export const PACK_SIZE = 5;

// The stores restore only non-consumable products, and sell each of those
// once. Every further pack of a decoration is therefore its own product.
export const MAX_PACK_COUNT = 5;

/**
 * A product on sale. Once bought, it is stored as an OwnedItem with the same
 * fields, and `productId` as its `id`.
 *
 * @typedef {object} Product
 * @property {string} productId Its id in App Store Connect and Play Console.
 * @property {string} itemId
 * @property {number} quantity
 */

function buildCrownProduct(itemId) {
  return {productId: `memoniwa.${itemId}`, itemId, quantity: 1};
}

function buildPackProducts(itemId) {
  return Array.from({length: MAX_PACK_COUNT}, (_, index) => ({
    productId: `memoniwa.${itemId}.pack_${index + 1}`,
    itemId,
    quantity: PACK_SIZE,
  }));
}

/** @type {Product[]} */
export const PRODUCTS = [
  ...CROWN_IDS.map(buildCrownProduct),
  ...PACK_DECORATION_IDS.flatMap(buildPackProducts),
];

export const PRODUCT_IDS = PRODUCTS.map(product => product.productId);

export function findProduct(productId) {
  return PRODUCTS.find(product => product.productId === productId);
}

export function isOwnedItemRecord(record) {
  return (
    record.productId === record.id &&
    typeof record.itemId === 'string' &&
    Number.isInteger(record.quantity)
  );
}
