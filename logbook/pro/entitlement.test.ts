import {isStillPending, proStateOn} from './entitlement';

const active = {
  productId: 'pro',
  state: 'active',
  expiresAt: '2026-02-01T00:00:00.000Z',
  lastCheckedAt: '2026-01-07T12:00:00.000Z',
};

it('keeps Pro for 365 days after the store last answered, past its renewal date', () => {
  expect(proStateOn(active, '2027-01-07')).toBe('active');
});

it('lets an answer go stale after that', () => {
  expect(proStateOn(active, '2027-01-08')).toBe('expired');
});

it.each([
  ['2027-01-14', true],
  ['2027-01-15', false],
])(
  'says whether a purchase of 7 January is still pending on %s',
  (today, isPending) => {
    expect(isStillPending('2027-01-07', today)).toBe(isPending);
  },
);
