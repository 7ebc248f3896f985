import {reaction} from 'mobx';
import {addDisposer, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {CROWN_IDS} from '../domain/decor_items';
import {
  findProduct,
  isOwnedItemRecord,
  PRODUCT_IDS,
  PRODUCTS,
} from '../domain/products';
import {RecordMap} from './models/RecordMap';

export const SHOP_COLLECTIONS = {ownedItems: isOwnedItemRecord};

/** What the user has bought: a copy of the store's receipts that works offline. */
export const ShopStore = types
  .model('ShopStore', {ownedItems: RecordMap})
  .volatile(() => ({
    // 'loading', 'loaded' or 'unavailable'.
    priceStatus: 'loading',
    pricesByProductId: {},
    // Not stored, because no event reports that a pending purchase was declined.
    pendingProductIds: [],
    purchasingItemId: null,
    isRestoring: false,
  }))
  .views(self => ({
    get isBusy() {
      return self.purchasingItemId !== null || self.isRestoring;
    },
    countOwned(itemId) {
      return Array.from(self.ownedItems.values())
        .filter(ownedItem => ownedItem.itemId === itemId)
        .reduce((count, ownedItem) => count + ownedItem.quantity, 0);
    },
    isOwned(itemId) {
      return self.countOwned(itemId) > 0;
    },
    /**
     * Returns the next product of `itemId` to buy, or null if all are owned.
     * Its `localizedPrice` is null while the store does not offer it.
     */
    findOffer(itemId) {
      const product = PRODUCTS.find(
        candidate =>
          candidate.itemId === itemId &&
          !self.ownedItems.has(candidate.productId),
      );
      if (!product) {
        return null;
      }
      return {
        ...product,
        localizedPrice: self.pricesByProductId[product.productId] ?? null,
        isPending: self.pendingProductIds.includes(product.productId),
      };
    },
  }))
  .actions(self => ({
    setVolatileState(fields) {
      Object.assign(self, fields);
    },

    setPending(productId, isPending) {
      const otherIds = self.pendingProductIds.filter(id => id !== productId);
      self.pendingProductIds = isPending ? [...otherIds, productId] : otherIds;
    },

    grantProduct(productId) {
      const product = findProduct(productId);
      if (product && !self.ownedItems.has(productId)) {
        self.ownedItems.set(productId, {id: productId, ...product});
        self.setPending(productId, false);
      }
    },

    /** A refunded crown comes off. Decorations stay where they were placed. */
    revokeProduct(productId) {
      const itemId = self.ownedItems.get(productId)?.itemId;
      self.ownedItems.delete(productId);
      if (CROWN_IDS.includes(itemId)) {
        getRoot(self).decorStore.unequipCrown(itemId);
      }
    },
  }))
  .actions(self => {
    const {billing} = getEnv(self);

    function handleOwnershipChange({productId, isOwned}) {
      if (isOwned) {
        self.grantProduct(productId);
      } else {
        self.revokeProduct(productId);
      }
    }

    // Comparing with what was owned when the query began keeps a slow answer
    // from reverting a purchase or a refund that happened in the meantime.
    async function syncOwnedProducts() {
      const previousIds = Array.from(self.ownedItems.keys());
      const {productIds, isAuthoritative} = await billing.listOwnedProducts();
      if (!isAlive(self)) {
        return;
      }
      productIds
        .filter(productId => !previousIds.includes(productId))
        .forEach(productId => self.grantProduct(productId));
      if (isAuthoritative) {
        previousIds
          .filter(productId => !productIds.includes(productId))
          .forEach(productId => self.revokeProduct(productId));
      }
    }

    return {
      start() {
        addDisposer(self, billing.subscribe(handleOwnershipChange));
        addDisposer(
          self,
          reaction(
            () => getRoot(self).isForeground,
            isForeground => isForeground && syncOwnedProducts(),
            {fireImmediately: true},
          ),
        );
      },

      /** Prices that are already loaded stay in view while they refresh. */
      async loadPrices() {
        if (self.priceStatus === 'unavailable') {
          self.priceStatus = 'loading';
        }
        const products = await billing
          .listProducts(PRODUCT_IDS)
          .catch(() => []);
        if (isAlive(self)) {
          self.setVolatileState({
            priceStatus: products.length > 0 ? 'loaded' : 'unavailable',
            pricesByProductId: Object.fromEntries(
              products.map(product => [
                product.productId,
                product.localizedPrice,
              ]),
            ),
          });
        }
      },

      /** Resolves to 'purchased', 'pending', 'cancelled' or 'failed'. */
      async purchaseItem(itemId) {
        const productId = self.findOffer(itemId)?.productId;
        if (!productId || self.isBusy) {
          return 'cancelled';
        }
        self.purchasingItemId = itemId;
        const result = await billing.purchase(productId).catch(() => 'failed');
        if (!isAlive(self)) {
          return 'cancelled';
        }
        if (result === 'purchased') {
          self.grantProduct(productId);
        } else if (result === 'pending') {
          self.setPending(productId, true);
        }
        self.setVolatileState({purchasingItemId: null});
        return result;
      },

      /**
       * Resolves to the number of products on the store account, or to null if
       * the user cancels signing in. Rejects if the store cannot be reached.
       */
      async restorePurchases() {
        self.isRestoring = true;
        try {
          const productIds = await billing.restore();
          if (productIds === null || !isAlive(self)) {
            return null;
          }
          productIds.forEach(productId => self.grantProduct(productId));
          return productIds.filter(findProduct).length;
        } finally {
          if (isAlive(self)) {
            self.setVolatileState({isRestoring: false});
          }
        }
      },
    };
  });
