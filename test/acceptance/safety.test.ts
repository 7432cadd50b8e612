import {screen} from '@testing-library/react-native';
import {aContract, aDocument, anAttachment, aRule} from '../builders';
import {createFakes, held, imageOf, storedLogbook} from '../fakes';
import {
  control,
  launch,
  launchOn,
  openTab,
  quit,
  shown,
  stayAway,
  tap,
  toggle,
} from '../launch';
import {SECOND} from '../openStore';
import {chooseBackup} from '../steps';

it('check 9: a backup restores every record and scan after a reinstall', async () => {
  const passport = aDocument({title: 'Passport', expiryDate: '2031-06-30'});
  const scan = anAttachment({documentId: passport.id});
  const old = await launch({
    documents: [passport],
    reminderRules: [aRule({documentId: passport.id})],
    contracts: [aContract()],
    attachments: [scan],
  });
  await openTab('Settings');
  await tap('Export backup');
  quit();

  const fresh = await launchOn(createFakes());
  fresh.filePicker.state.file = old.filePicker.state.file;
  await tap('Restore from a backup');
  await tap('Choose file');
  await tap('Replace all');
  await tap('Done');

  const restored = storedLogbook(fresh);
  expect(control('button', 'Passport')).toBeVisible();
  expect(restored).toEqual({
    ...storedLogbook(old),
    attachments: [{...scan, filePath: expect.any(String)}],
  });
  expect(
    fresh.files.contents.get(`/app/${restored.attachments[0].filePath}`),
  ).toBe(imageOf(scan));
});

it('check 10: a random JSON file gets "Not a valid backup" and changes nothing', async () => {
  const fakes = await launch({documents: [aDocument()]});
  const before = storedLogbook(fakes);

  await chooseBackup(fakes, '{"name": "left-pad", "version": 1}');

  expect(shown().getByText('Not a valid backup')).toBeVisible();
  expect(storedLogbook(fakes)).toEqual(before);
});

// Android skips the prompt if the phone itself was unlocked within five seconds.
it('check 11: after two minutes in the background the prompt comes before any data', async () => {
  const fakes = await launch({
    documents: [aDocument({title: 'Panama Endorsement'})],
  });
  await openTab('Settings');
  await toggle('App lock');
  Object.assign(fakes.authenticator.state, {
    prompts: 0,
    answer: held().promise,
  });

  await stayAway(fakes, 120 * SECOND);

  expect(fakes.authenticator.state.prompts).toBe(1);
  expect(shown().getByText('Dittybox is locked')).toBeVisible();
  expect(screen.queryByText(/Panama Endorsement|Anna Nowak/)).toBeNull();
});
