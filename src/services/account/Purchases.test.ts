import { createControlStore } from '../../../dev/controls/controlStore';
import { FakeBillingService } from '../../../dev/fakes/FakeBillingService';
import { FakeKeyValueStore } from '../../../dev/fakes/FakeKeyValueStore';
import { ApiError } from '../../api/ApiError';
import { Purchases } from './Purchases';

function createFixture() {
  const keyValueStore = new FakeKeyValueStore();
  const controlStore = createControlStore(keyValueStore);
  const server = { errorCode: null, receipts: [] };
  const createPurchases = (overrides = {}) =>
    new Purchases({
      billingService: new FakeBillingService(controlStore, keyValueStore),
      keyValueStore,
      accountPath: 'accounts/first',
      isAccountActive: () => true,
      async redeemReceipt(receipt) {
        if (server.errorCode) throw new ApiError(server.errorCode);
        server.receipts.push(receipt);
      },
      ...overrides,
    });
  return {
    purchases: createPurchases(),
    createPurchases,
    controlStore,
    server,
  };
}

async function createDeferredPurchase() {
  const fixture = createFixture();
  fixture.server.errorCode = 'server_unreachable';
  await fixture.purchases.purchaseProduct('credits_50');
  fixture.server.errorCode = null;
  return fixture;
}

it('sends the receipt of a completed purchase to the server', async () => {
  const { purchases, server } = createFixture();

  expect(await purchases.purchaseProduct('credits_50')).toBe('granted');
  expect(server.receipts).toEqual([expect.stringContaining('credits_50')]);
});

it('sends nothing for a cancelled purchase', async () => {
  const { purchases, controlStore, server } = createFixture();
  controlStore.setState({ billing: 'cancel' });

  expect(await purchases.purchaseProduct('credits_50')).toBe('cancelled');
  expect(server.receipts).toEqual([]);
});

it.each(['server_unreachable', 'unauthorized', 'internal_error'])(
  'defers a purchase after %s',
  async errorCode => {
    const { purchases, server } = createFixture();
    server.errorCode = errorCode;

    expect(await purchases.purchaseProduct('credits_50')).toBe('deferred');
  },
);

it('redeems a deferred purchase once after a restart', async () => {
  const { createPurchases, server } = await createDeferredPurchase();

  await createPurchases().redeemOutstandingPurchases();
  await createPurchases().redeemOutstandingPurchases();

  expect(server.receipts).toHaveLength(1);
});

it('does not redeem a deferred purchase for another account', async () => {
  const { createPurchases, server } = await createDeferredPurchase();
  const otherPurchases = createPurchases({ accountPath: 'accounts/second' });

  await otherPurchases.redeemOutstandingPurchases();

  expect(server.receipts).toEqual([]);
});

it('keeps a purchase that completes after an account switch for its buyer', async () => {
  const { createPurchases, server } = createFixture();
  let isActive = true;
  const purchases = createPurchases({ isAccountActive: () => isActive });

  const outcome = purchases.purchaseProduct('credits_50');
  isActive = false;

  expect(await outcome).toBe('deferred');
  expect(server.receipts).toEqual([]);
  await createPurchases().redeemOutstandingPurchases();
  expect(server.receipts).toHaveLength(1);
});

it('redeems a purchase whose receipt could not be saved', async () => {
  const { createPurchases, server } = createFixture();
  const keyValueStore = new FakeKeyValueStore();
  const purchases = createPurchases({ keyValueStore });
  keyValueStore.setItem = () => {
    throw new Error('ENOSPC');
  };
  await expect(purchases.purchaseProduct('credits_50')).rejects.toThrow(
    'ENOSPC',
  );

  await purchases.redeemOutstandingPurchases();

  expect(server.receipts).toHaveLength(1);
});

it('discards a receipt that the server refuses', async () => {
  const { purchases, server } = await createDeferredPurchase();
  server.errorCode = 'invalid_receipt';

  await purchases.redeemOutstandingPurchases();

  expect(purchases.store.getState().unredeemedReceipts).toEqual([]);
});

it('redeems a pending purchase only after its approval', async () => {
  const { purchases, controlStore, server } = createFixture();
  controlStore.setState({ billing: 'pending' });
  await purchases.purchaseProduct('credits_10');
  await purchases.redeemOutstandingPurchases();
  expect(server.receipts).toEqual([]);

  controlStore.setState({ billing: 'succeed' });
  await purchases.redeemOutstandingPurchases();

  expect(server.receipts).toHaveLength(1);
});

it('reports purchases_unavailable without a provider', async () => {
  const purchases = createFixture().createPurchases({ billingService: null });

  await expect(purchases.getProducts()).rejects.toMatchObject({
    code: 'purchases_unavailable',
  });
});
