import {addDocument} from '../../store/documents';
import {aDocument, aLogbook} from '../builders';
import {storedLogbook} from '../fakes';
import {openStore} from '../openStore';

// Android runs no timers in the background, so these tests let only promises go on.
const withoutTimers = () =>
  new Promise(jest.requireActual('node:timers').setImmediate);

const passport = aDocument({title: 'Passport', expiryDate: '2030-01-01'});

let app;

beforeEach(async () => {
  app = await openStore({logbook: aLogbook()});
});

it('stores a save that ends in the background', async () => {
  app.system.goToBackground();

  await app.store.dispatch(addDocument(passport, []));
  await withoutTimers();

  expect(storedLogbook(app).documents).toHaveLength(1);
});

it('arms the reminders of a document saved just before leaving', async () => {
  await app.store.dispatch(addDocument(passport, []));

  app.system.goToBackground();
  await withoutTimers();

  expect(app.notifier.scheduled()).toHaveLength(3);
});
