import {requireNativeModule} from 'expo';

/**
 * A purchase record, as modules/billing reports it on both platforms.
 *
 * @typedef {object} Transaction
 * @property {string} id StoreKit's transaction id, or Play's purchase token.
 * @property {string} productId
 * @property {'purchased' | 'pending' | 'revoked' | 'unverified'} state
 * @property {boolean} isFinished Finished on iOS, acknowledged on Android.
 */

const getNativeModule = () => requireNativeModule('MemoniwaBilling');

function getProductIds(transactions, state) {
  const matches = transactions.filter(
    transaction => transaction.state === state,
  );
  return [...new Set(matches.map(transaction => transaction.productId))];
}

function needsFinishing({state, isFinished}) {
  return !isFinished && (state === 'purchased' || state === 'revoked');
}

// Google Play refunds a purchase that is not acknowledged within three days.
// A failure leaves the transaction unfinished, so the next load retries it.
function finishTransactions(transactions) {
  return Promise.allSettled(
    transactions
      .filter(needsFinishing)
      .map(({id}) => getNativeModule().finishTransaction(id)),
  );
}

/** Billing on the App Store and Google Play, for non-consumable products. */
export function createBilling() {
  const listeners = new Set();
  let nativeSubscription = null;

  function notifyListeners(productId, isOwned) {
    listeners.forEach(listener => listener({productId, isOwned}));
  }

  async function loadTransactions() {
    const {transactions, isAuthoritative} =
      await getNativeModule().getTransactions();
    const ownedProductIds = getProductIds(transactions, 'purchased');

    // A refunded product can have been bought again.
    getProductIds(transactions, 'revoked')
      .filter(productId => !ownedProductIds.includes(productId))
      .forEach(productId => notifyListeners(productId, false));
    finishTransactions(transactions);

    return {transactions, ownedProductIds, isAuthoritative};
  }

  /**
   * Never prompts and never rejects. A product that is missing from
   * `productIds` was refunded only if `isAuthoritative` is true.
   */
  async function listOwnedProducts() {
    try {
      const {transactions, ownedProductIds, isAuthoritative} =
        await loadTransactions();
      // Verification also fails on a wrong device clock, which is no refund.
      const isVerified = transactions.every(
        ({state}) => state !== 'unverified',
      );
      return {
        productIds: ownedProductIds,
        isAuthoritative: isAuthoritative && isVerified,
      };
    } catch {
      return {productIds: [], isAuthoritative: false};
    }
  }

  /** Resolves with `[{productId, localizedPrice}]`, without unknown ids. */
  async function listProducts(productIds) {
    // Play Billing throws on an empty product list.
    return productIds.length === 0
      ? []
      : getNativeModule().getProducts(productIds);
  }

  /** Resolves with 'purchased', 'cancelled' or 'pending'. */
  async function purchase(productId) {
    const result = await getNativeModule().purchase(productId);
    if (result.status === 'cancelled' || result.status === 'pending') {
      return result.status;
    }

    // Google Play also answers "already owned" while a payment is pending.
    const {transactions} =
      result.status === 'alreadyOwned'
        ? await getNativeModule().getTransactions()
        : result;
    finishTransactions(transactions);

    const state = ['purchased', 'pending'].find(candidate =>
      getProductIds(transactions, candidate).includes(productId),
    );
    if (!state) {
      throw new Error(`No verified transaction for productId ${productId}`);
    }
    return state;
  }

  /** Resolves with the owned product ids, or null if sign-in is cancelled. */
  async function restore() {
    const isSynced = await getNativeModule().syncTransactions();
    return isSynced ? (await loadTransactions()).ownedProductIds : null;
  }

  function handleTransaction(transaction) {
    if (transaction.state === 'purchased') {
      notifyListeners(transaction.productId, true);
      finishTransactions([transaction]);
    } else if (transaction.state === 'revoked') {
      // Reports the revocation unless another transaction grants the product.
      listOwnedProducts();
    }
  }

  /**
   * Calls `listener({productId, isOwned})` for deferred purchases and for
   * revocations. The same change can be reported more than once.
   */
  function subscribe(listener) {
    listeners.add(listener);
    nativeSubscription ??= getNativeModule().addListener(
      'onTransaction',
      handleTransaction,
    );

    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        nativeSubscription?.remove();
        nativeSubscription = null;
      }
    };
  }

  return {listProducts, purchase, restore, subscribe, listOwnedProducts};
}
