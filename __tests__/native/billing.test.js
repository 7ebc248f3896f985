import {requireNativeModule} from 'expo';
import {createBilling} from '../../src/platform/billing';

jest.mock('expo', () => ({requireNativeModule: jest.fn()}));

const STORE_ERROR = new Error('The store is unavailable');

function buildTransaction(state, overrides) {
  return {id: '1', productId: 'crown', state, isFinished: false, ...overrides};
}

function setUpBilling({transactions = [], isAuthoritative = true} = {}) {
  const handlers = new Set();
  const nativeModule = {
    getProducts: jest.fn(),
    purchase: jest.fn(async () => ({status: 'completed', transactions})),
    getTransactions: jest.fn(async () => ({transactions, isAuthoritative})),
    finishTransaction: jest.fn(async () => {}),
    syncTransactions: jest.fn(async () => true),
    addListener(_eventName, handler) {
      handlers.add(handler);
      return {remove: () => handlers.delete(handler)};
    },
  };
  requireNativeModule.mockReturnValue(nativeModule);

  const billing = createBilling();
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);
  async function emitTransaction(transaction) {
    handlers.forEach(handler => handler(transaction));
    await new Promise(resolve => setTimeout(resolve));
  }
  return {billing, nativeModule, listener, unsubscribe, emitTransaction};
}

test('createBilling does not load the native module', () => {
  requireNativeModule.mockClear();

  createBilling();

  expect(requireNativeModule).not.toHaveBeenCalled();
});

describe('listProducts', () => {
  test('returns the products that the store knows', async () => {
    const {billing, nativeModule} = setUpBilling();
    const products = [{productId: 'crown', localizedPrice: '¥160'}];
    nativeModule.getProducts.mockResolvedValue(products);

    expect(await billing.listProducts(['crown', 'other'])).toEqual(products);
    expect(nativeModule.getProducts).toHaveBeenCalledWith(['crown', 'other']);
  });

  test('does not send an empty list to the store', async () => {
    const {billing, nativeModule} = setUpBilling();

    expect(await billing.listProducts([])).toEqual([]);
    expect(nativeModule.getProducts).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  test('finishes a completed purchase', async () => {
    const transactions = [buildTransaction('purchased')];
    const {billing, nativeModule} = setUpBilling({transactions});

    expect(await billing.purchase('crown')).toBe('purchased');
    expect(nativeModule.finishTransaction.mock.calls).toEqual([['1']]);
  });

  test.each(['cancelled', 'pending'])('passes on status %s', async status => {
    const {billing, nativeModule} = setUpBilling();
    nativeModule.purchase.mockResolvedValue({status});

    expect(await billing.purchase('crown')).toBe(status);
  });

  test('does not finish a transaction that awaits payment', async () => {
    const transactions = [buildTransaction('pending')];
    const {billing, nativeModule} = setUpBilling({transactions});

    expect(await billing.purchase('crown')).toBe('pending');
    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  test.each(['purchased', 'pending'])(
    'resolves "already owned" to the existing %s transaction',
    async state => {
      const transactions = [buildTransaction(state)];
      const {billing, nativeModule} = setUpBilling({transactions});
      nativeModule.purchase.mockResolvedValue({status: 'alreadyOwned'});

      expect(await billing.purchase('crown')).toBe(state);
    },
  );

  test('rejects an unverified transaction and leaves it open', async () => {
    const transactions = [buildTransaction('unverified')];
    const {billing, nativeModule} = setUpBilling({transactions});

    await expect(billing.purchase('crown')).rejects.toThrow('productId crown');
    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  test('grants a paid product when finishing fails', async () => {
    const transactions = [buildTransaction('purchased')];
    const {billing, nativeModule} = setUpBilling({transactions});
    nativeModule.finishTransaction.mockRejectedValue(STORE_ERROR);

    expect(await billing.purchase('crown')).toBe('purchased');
  });
});

describe('restore', () => {
  test('returns the owned product ids', async () => {
    const transactions = [buildTransaction('purchased')];
    const {billing} = setUpBilling({transactions});

    expect(await billing.restore()).toEqual(['crown']);
  });

  test('returns null when sign-in is cancelled', async () => {
    const {billing, nativeModule} = setUpBilling();
    nativeModule.syncTransactions.mockResolvedValue(false);

    expect(await billing.restore()).toBeNull();
  });
});

test.each([
  ['listProducts', 'getProducts', ['crown']],
  ['purchase', 'purchase', 'crown'],
  ['restore', 'syncTransactions', undefined],
  ['restore', 'getTransactions', undefined],
])('%s rejects when native %s fails', async (name, nativeName, argument) => {
  const {billing, nativeModule} = setUpBilling();
  nativeModule[nativeName].mockRejectedValue(STORE_ERROR);

  await expect(billing[name](argument)).rejects.toBe(STORE_ERROR);
});

describe('listOwnedProducts', () => {
  test.each(['pending', 'revoked', 'unverified'])(
    'omits a product whose transaction is %s',
    async state => {
      const {billing} = setUpBilling({transactions: [buildTransaction(state)]});

      expect((await billing.listOwnedProducts()).productIds).toEqual([]);
    },
  );

  test('finishes what completed while the app was closed', async () => {
    const {billing, nativeModule} = setUpBilling({
      transactions: [
        buildTransaction('purchased', {isFinished: true}),
        buildTransaction('purchased', {id: '2', productId: 'pack'}),
      ],
    });

    expect(await billing.listOwnedProducts()).toEqual({
      productIds: ['crown', 'pack'],
      isAuthoritative: true,
    });
    expect(nativeModule.finishTransaction.mock.calls).toEqual([['2']]);
  });

  test('is not authoritative when the store answers from a cache', async () => {
    const {billing} = setUpBilling({isAuthoritative: false});

    expect((await billing.listOwnedProducts()).isAuthoritative).toBe(false);
  });

  test('is not authoritative when a transaction is unverified', async () => {
    const transactions = [buildTransaction('unverified')];
    const {billing} = setUpBilling({transactions});

    expect((await billing.listOwnedProducts()).isAuthoritative).toBe(false);
  });

  test('is not authoritative when the store is unavailable', async () => {
    const {billing, nativeModule} = setUpBilling();
    nativeModule.getTransactions.mockRejectedValue(STORE_ERROR);

    expect(await billing.listOwnedProducts()).toEqual({
      productIds: [],
      isAuthoritative: false,
    });
  });

  test('reports a refund made while the app was closed', async () => {
    const transactions = [buildTransaction('revoked')];
    const {billing, listener} = setUpBilling({transactions});

    await billing.listOwnedProducts();

    expect(listener).toHaveBeenCalledWith({productId: 'crown', isOwned: false});
  });
});

describe('subscribe', () => {
  test('reports and finishes a purchase that completes later', async () => {
    const {nativeModule, listener, emitTransaction} = setUpBilling();

    await emitTransaction(buildTransaction('purchased'));

    expect(listener).toHaveBeenCalledWith({productId: 'crown', isOwned: true});
    expect(nativeModule.finishTransaction).toHaveBeenCalledWith('1');
  });

  test.each(['pending', 'unverified'])('ignores state %s', async state => {
    const {listener, emitTransaction} = setUpBilling();

    await emitTransaction(buildTransaction(state));

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a revocation', async () => {
    const refund = buildTransaction('revoked');
    const {listener, emitTransaction} = setUpBilling({transactions: [refund]});

    await emitTransaction(refund);

    expect(listener).toHaveBeenCalledWith({productId: 'crown', isOwned: false});
  });

  test('ignores the revocation of a product that was bought again', async () => {
    const refund = buildTransaction('revoked');
    const {listener, emitTransaction} = setUpBilling({
      transactions: [refund, buildTransaction('purchased', {id: '2'})],
    });

    await emitTransaction(refund);

    expect(listener).not.toHaveBeenCalled();
  });

  test('unsubscribing one listener leaves the other subscribed', async () => {
    const {billing, listener, unsubscribe, emitTransaction} = setUpBilling();
    const otherListener = jest.fn();
    billing.subscribe(otherListener);

    unsubscribe();
    await emitTransaction(buildTransaction('purchased'));

    expect(listener).not.toHaveBeenCalled();
    expect(otherListener).toHaveBeenCalledTimes(1);
  });
});
