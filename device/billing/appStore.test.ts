import {appStoreBilling} from './appStore';

jest.useFakeTimers({now: Date.parse('2027-01-07T12:00:00Z')});

const store = {
  product: jest.fn(),
  purchase: jest.fn(),
  subscription: jest.fn(),
  sync: jest.fn(),
};
const billing = appStoreBilling(store);

const product = {
  price: '19,99 €',
  period: 'P1Y',
  trialPeriod: 'P1W',
  eligibleForTrial: true,
};
const running = {
  current: true,
  revoked: false,
  introductory: false,
  willRenew: true,
  signedAt: Date.parse('2026-06-01T00:00:00Z'),
  expiresAt: Date.parse('2027-06-01T00:00:00Z'),
};
const runOut = {
  ...running,
  current: false,
  expiresAt: Date.parse('2026-12-01T00:00:00Z'),
};

const stateFor = async (subscription, state = 'active') => {
  store.subscription.mockResolvedValue(subscription);
  return (await billing.entitlement({state})).state;
};

beforeEach(() => {
  jest.resetAllMocks();
  store.product.mockResolvedValue(product);
});

describe('the product', () => {
  it("has the store's price, period and trial", async () => {
    expect(await billing.getProduct()).toEqual({
      price: '19,99 €',
      period: {unit: 'year', count: 1},
      trialDays: 7,
    });
  });

  it('has no second trial', async () => {
    store.product.mockResolvedValue({...product, eligibleForTrial: false});

    expect(await billing.getProduct()).not.toHaveProperty('trialDays');
  });

  it('has no trial that the store does not offer', async () => {
    store.product.mockResolvedValue({...product, trialPeriod: undefined});

    expect(await billing.getProduct()).not.toHaveProperty('trialDays');
  });
});

describe('the entitlement', () => {
  it('is active, with its expiry, while the subscription runs', async () => {
    store.subscription.mockResolvedValue(running);

    expect(await billing.entitlement()).toEqual({
      productId: 'dittybox_pro_yearly',
      state: 'active',
      expiresAt: '2027-06-01T00:00:00.000Z',
      lastCheckedAt: '2027-01-07T12:00:00.000Z',
    });
  });

  it('is a trial during the introductory offer', async () => {
    expect(await stateFor({...running, introductory: true})).toBe('trial');
  });

  it('stays active in a billing grace period', async () => {
    expect(await stateFor({...runOut, current: true})).toBe('active');
  });

  it('does not end on what the store said before the renewal', async () => {
    await expect(stateFor(runOut)).rejects.toThrow('not been reached');
  });

  it('ends when the store has spoken since the expiry', async () => {
    const signedAt = Date.parse('2026-12-02T00:00:00Z');

    expect(await stateFor({...runOut, signedAt})).toBe('expired');
  });

  it('ends on time when the user had cancelled', async () => {
    expect(await stateFor({...runOut, willRenew: false})).toBe('expired');
  });

  it('ends on a refund', async () => {
    expect(await stateFor({...running, current: false, revoked: true})).toBe(
      'expired',
    );
  });

  it('is none for an account that never subscribed', async () => {
    expect(await stateFor(null, 'none')).toBe('none');
  });

  it('does not end on an empty cache with no network', async () => {
    store.product.mockRejectedValue(new Error('Offline'));

    await expect(stateFor(null)).rejects.toThrow('Offline');
  });

  it('is checked without asking the user to sign in', async () => {
    await stateFor(running);

    expect(store.sync).not.toHaveBeenCalled();
  });
});

describe('a purchase', () => {
  it('gives the new entitlement', async () => {
    store.purchase.mockResolvedValue('purchased');
    store.subscription.mockResolvedValue(running);

    expect(await billing.purchase()).toMatchObject({
      outcome: 'purchased',
      entitlement: {state: 'active'},
    });
  });

  it.each(['pending', 'cancelled'])('may be %s', async outcome => {
    store.purchase.mockResolvedValue(outcome);

    expect(await billing.purchase()).toEqual({outcome});
  });

  it('fails when all it brings is a subscription that has ended', async () => {
    store.purchase.mockResolvedValue('purchased');
    store.subscription.mockResolvedValue({...runOut, willRenew: false});

    await expect(billing.purchase()).rejects.toThrow('did not start');
  });
});

it('restores what a sync with the store brings', async () => {
  store.sync.mockImplementation(async () => {
    store.subscription.mockResolvedValue(running);
  });

  expect(await billing.restore()).toMatchObject({state: 'active'});
});
