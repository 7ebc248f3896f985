import {getDeviceLocale} from '../../src/platform/locale';
import {FakeBilling} from './FakeBilling';
import {createBrowserPhotos} from './photos';

// The app's own storage is IndexedDB, so deleting that acts as a reinstall.
const RECEIPTS_KEY = 'preview-receipts';

/** The values of `/preview?billing=`. */
const BILLING_SWITCHES = {
  cancelled: billing => (billing.purchaseResult = 'cancelled'),
  pending: billing => (billing.purchaseResult = 'pending'),
  approved: billing => billing.approvePendingPurchases(),
  refunded: billing => billing.refundPurchases(),
  unavailable: billing => (billing.isAvailable = false),
  signedOut: billing => (billing.isSignedIn = false),
};

export function createDecorServices(parameters) {
  const billing = new FakeBilling({
    receipts: JSON.parse(localStorage.getItem(RECEIPTS_KEY) ?? '{}'),
    onChangeReceipts: receipts =>
      localStorage.setItem(RECEIPTS_KEY, JSON.stringify(receipts)),
    language: getDeviceLocale().language,
  });
  BILLING_SWITCHES[parameters.get('billing')]?.(billing);
  return {billing, photos: createBrowserPhotos()};
}
