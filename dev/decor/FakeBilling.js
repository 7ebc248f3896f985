import {findProduct} from '../../src/domain/products';

const PRICES_BY_LANGUAGE = {
  en: {crown: '$1.99', pack: '$0.99'},
  ja: {crown: '¥300', pack: '¥160'},
};

/** A store account, with the interface of src/platform/billing.js. */
export class FakeBilling {
  /** How the next purchase ends: 'purchased', 'cancelled' or 'pending'. */
  purchaseResult = 'purchased';
  isAvailable = true;
  /** While false, receipts are hidden until `restore` signs the user in. */
  isSignedIn = true;
  listeners = new Set();

  /** `receipts` maps a product id to 'purchased' or 'pending'. */
  constructor({receipts = {}, onChangeReceipts, language = 'en'} = {}) {
    this.receipts = receipts;
    this.onChangeReceipts = onChangeReceipts;
    this.prices = PRICES_BY_LANGUAGE[language];
  }

  async listProducts(productIds) {
    this.assertAvailable();
    return productIds
      .map(findProduct)
      .filter(Boolean)
      .map(({productId, quantity}) => ({
        productId,
        localizedPrice: quantity === 1 ? this.prices.crown : this.prices.pack,
      }));
  }

  async purchase(productId) {
    this.assertAvailable();
    if (!findProduct(productId)) {
      throw new Error(`The store has no productId ${productId}`);
    }
    if (!this.receipts[productId] && this.purchaseResult !== 'cancelled') {
      this.setReceipt(productId, this.purchaseResult);
    }
    return this.receipts[productId] ?? 'cancelled';
  }

  async restore() {
    this.assertAvailable();
    if (this.purchaseResult === 'cancelled') {
      return null;
    }
    this.isSignedIn = true;
    return this.listProductIds('purchased');
  }

  async listOwnedProducts() {
    const isAuthoritative = this.isAvailable && this.isSignedIn;
    return {
      productIds: isAuthoritative ? this.listProductIds('purchased') : [],
      isAuthoritative,
    };
  }

  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  approvePendingPurchases() {
    for (const productId of this.listProductIds('pending')) {
      this.setReceipt(productId, 'purchased');
      this.listeners.forEach(listener => listener({productId, isOwned: true}));
    }
  }

  refundPurchases(productIds = this.listProductIds('purchased')) {
    for (const productId of productIds) {
      this.setReceipt(productId, undefined);
      this.listeners.forEach(listener => listener({productId, isOwned: false}));
    }
  }

  listProductIds(state) {
    return Object.keys(this.receipts).filter(
      productId => this.receipts[productId] === state,
    );
  }

  setReceipt(productId, state) {
    this.receipts = {...this.receipts, [productId]: state};
    this.onChangeReceipts?.(this.receipts);
  }

  assertAvailable() {
    if (!this.isAvailable) {
      throw new Error('The store is unavailable');
    }
  }
}
