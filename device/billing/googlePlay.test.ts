import {googlePlayBilling} from './googlePlay';

jest.useFakeTimers({now: Date.parse('2027-01-08T12:00:00Z')});

const store = {
  offers: jest.fn(),
  purchase: jest.fn(),
  purchases: jest.fn(),
  acknowledge: jest.fn(),
  isOnline: jest.fn(),
};
let billing;

const yearly = {price: '19,99 €', free: false, period: 'P1Y'};
const basePlan = {token: 'base', phases: [yearly]};
const trialOffer = {
  token: 'trial',
  phases: [{price: 'Free', free: true, period: 'P1W'}, yearly],
};

const aPurchase = overrides => ({
  productIds: ['dittybox_pro_yearly'],
  token: 'receipt',
  paid: true,
  acknowledged: false,
  purchasedAt: Date.parse('2027-01-08T11:00:00Z'),
  ...overrides,
});

const stateFor = async (purchases, state) => {
  store.purchases.mockResolvedValue(purchases);
  return (await billing.entitlement(state && {state})).state;
};

const buy = (purchases, outcome = 'finished') => {
  store.purchase.mockResolvedValue({outcome, purchases});
  return billing.purchase();
};

beforeEach(() => {
  jest.resetAllMocks();
  store.offers.mockResolvedValue([basePlan, trialOffer]);
  store.acknowledge.mockResolvedValue();
  store.isOnline.mockResolvedValue(true);
  billing = googlePlayBilling(store);
});

afterEach(() => jest.restoreAllMocks());

describe('the product', () => {
  it("has the trial's length and the paid phase's price", async () => {
    expect(await billing.getProduct()).toEqual({
      price: '19,99 €',
      period: {unit: 'year', count: 1},
      trialDays: 7,
    });
  });

  it('has no second trial', async () => {
    store.offers.mockResolvedValue([basePlan]);

    expect(await billing.getProduct()).not.toHaveProperty('trialDays');
  });

  it('is refused when Play has no offer', async () => {
    store.offers.mockResolvedValue([]);

    await expect(billing.getProduct()).rejects.toThrow('no offer');
  });
});

describe('a purchase', () => {
  it('starts the trial where there is one', async () => {
    const {entitlement} = await buy([aPurchase()]);

    expect(store.purchase).toHaveBeenCalledWith('dittybox_pro_yearly', 'trial');
    expect(entitlement.state).toBe('trial');
  });

  it('is active, with no expiry, where there is none', async () => {
    store.offers.mockResolvedValue([basePlan]);

    expect((await buy([aPurchase()])).entitlement).toEqual({
      productId: 'dittybox_pro_yearly',
      state: 'active',
      lastCheckedAt: '2027-01-08T12:00:00.000Z',
    });
  });

  it('is acknowledged at once', async () => {
    await buy([aPurchase()]);

    expect(store.acknowledge).toHaveBeenCalledWith('receipt');
  });

  it('gives Pro even when acknowledging fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    store.acknowledge.mockRejectedValue(new Error('Offline'));

    expect((await buy([aPurchase()])).outcome).toBe('purchased');
  });

  it('is not acknowledged while its payment is pending', async () => {
    expect(await buy([aPurchase({paid: false})])).toEqual({outcome: 'pending'});
    expect(store.acknowledge).not.toHaveBeenCalled();
  });

  it('may be cancelled', async () => {
    expect(await buy([], 'cancelled')).toEqual({outcome: 'cancelled'});
  });

  it('gives Pro to an account that owns it already', async () => {
    store.purchases.mockResolvedValue([aPurchase()]);

    expect((await buy([], 'alreadyOwned')).outcome).toBe('purchased');
  });
});

describe('a check', () => {
  it('acknowledges what is still unacknowledged', async () => {
    await stateFor([aPurchase()]);

    expect(store.acknowledge).toHaveBeenCalledWith('receipt');
  });

  it('acknowledges nothing twice', async () => {
    await stateFor([aPurchase({acknowledged: true})]);

    expect(store.acknowledge).not.toHaveBeenCalled();
  });

  it('gives nothing for a pending payment', async () => {
    expect(await stateFor([aPurchase({paid: false})])).toBe('none');
  });

  it('gives nothing for another product', async () => {
    expect(await stateFor([aPurchase({productIds: ['other']})])).toBe('none');
  });

  it('keeps a trial a trial for seven days', async () => {
    const purchasedAt = Date.parse('2027-01-01T12:00:01Z');

    expect(await stateFor([aPurchase({purchasedAt})], 'trial')).toBe('trial');
  });

  it('takes a trial that outlasts them for paid', async () => {
    const purchasedAt = Date.parse('2027-01-01T12:00:00Z');

    expect(await stateFor([aPurchase({purchasedAt})], 'trial')).toBe('active');
  });

  it('knows a trial that the app has not recorded yet', async () => {
    await buy([aPurchase()]);

    expect(await stateFor([aPurchase()], 'none')).toBe('trial');
  });

  it.each(['trial', 'active', 'expired'])(
    'turns %s into expired when Play has no purchase',
    async state => {
      expect(await stateFor([], state)).toBe('expired');
    },
  );

  it('does not believe an empty answer with no internet', async () => {
    store.isOnline.mockResolvedValue(false);

    await expect(stateFor([], 'active')).rejects.toThrow('cannot be reached');
  });

  it('does not believe an empty answer on a network that blocks Play', async () => {
    store.offers.mockRejectedValue(new Error('Unavailable'));

    await expect(stateFor([], 'active')).rejects.toThrow('Unavailable');
  });
});
