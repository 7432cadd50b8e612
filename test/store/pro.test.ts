import {purchasePro} from '../../store/pro';
import {selectIsPro} from '../../store/selectors';
import {aLogbook} from '../builders';
import {held} from '../fakes';
import {DAY, openStore, settle} from '../openStore';

it('keeps Pro through nine months with no store', async () => {
  const app = await openStore({logbook: aLogbook(), pro: 'active'});
  app.billing.state.connection = 'unreachable';

  await app.stayAway(275 * DAY);

  expect(app.select(selectIsPro)).toBe(true);
});

it('ends Pro on the store’s own answer', async () => {
  const app = await openStore({logbook: aLogbook(), pro: 'active'});
  app.billing.state.account = 'expired';

  await app.stayAway();

  expect(app.select(selectIsPro)).toBe(false);
});

it('takes a purchase that settles while an older check is under way', async () => {
  const app = await openStore({logbook: aLogbook()});
  const before = await app.billing.entitlement();
  const {promise, release} = held();
  jest.spyOn(app.billing, 'entitlement').mockReturnValueOnce(promise);
  await app.stayAway();

  app.billing.state.account = 'active';
  release(before);
  app.billing.announce();
  await settle();

  expect(app.select(selectIsPro)).toBe(true);
});

it('does not let a slow, older answer undo a purchase', async () => {
  const app = await openStore({logbook: aLogbook()});
  const before = await app.billing.entitlement();
  const {promise, release} = held();
  jest.spyOn(app.billing, 'entitlement').mockReturnValueOnce(promise);
  await app.stayAway();

  await app.run(purchasePro());
  release(before);
  await settle();

  expect(app.select(selectIsPro)).toBe(true);
});
