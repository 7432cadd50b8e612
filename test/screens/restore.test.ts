import {aMinimalFile, backupOf, bytesOf} from '../backups';
import {aContract, aDocument, anAttachment, aRule, times} from '../builders';
import {imageOf, storedLogbook} from '../fakes';
import {
  control,
  hasControl,
  launch,
  openTab,
  sees,
  shown,
  stayAway,
  tap,
} from '../launch';
import {DAY} from '../openStore';
import {chooseBackup} from '../steps';

describe('importing a backup', () => {
  const backup = bytesOf(aMinimalFile());

  it('shows its date and counts first', async () => {
    await chooseBackup(await launch(), backup);

    expect(control('heading', 'Backup of 24 Dec 2026')).toBeVisible();
    expect(shown().getByLabelText('Documents, 1')).toBeVisible();
  });

  it('asks before a Merge that would delete something', async () => {
    const fakes = await launch({documents: [aDocument({id: 'kept'})]});
    fakes.dialogs.state.answer = false;
    const deletions = {
      documents: [{id: 'kept', updatedAt: '2026-12-20T08:00:00Z'}],
    };
    await chooseBackup(fakes, bytesOf(aMinimalFile({deletions})));

    await tap('Merge');

    expect(storedLogbook(fakes).documents).toMatchObject([{deleted: false}]);
  });

  it('tells afterwards that a record was updated', async () => {
    await chooseBackup(
      await launch({documents: [aDocument({id: 'd'})]}),
      backup,
    );

    await tap('Merge');

    expect(shown().getByLabelText('Updated, 1')).toBeVisible();
  });

  it('gives the reason beneath "Not a valid backup"', async () => {
    await chooseBackup(await launch(), backup.slice(0, 200));

    expect(shown().getByText(/The file is cut off/)).toBeVisible();
  });

  it('asks for an update when the file is from a newer version', async () => {
    await chooseBackup(await launch(), bytesOf(aMinimalFile({version: 2})));

    expect(shown().getByText('Update Dittybox first')).toBeVisible();
  });

  it('warns that with sync on, Replace all reaches the other devices', async () => {
    const fakes = await launch(
      {},
      {pro: 'active', device: {syncEnabled: true}},
    );
    await chooseBackup(fakes, backup);

    await tap('Replace all');

    expect(fakes.dialogs.state.shown[0].message).toContain(
      'on your other devices too',
    );
  });

  it('asks before a Merge that would remove only a reminder', async () => {
    const fakes = await launch({
      documents: [aDocument({id: 'kept'})],
      reminderRules: [aRule({documentId: 'kept', daysBefore: 30})],
    });
    const deletions = {
      reminderRules: [{id: 'kept:30', updatedAt: '2026-12-20T08:00:00Z'}],
    };
    await chooseBackup(fakes, bytesOf(aMinimalFile({deletions})));

    await tap('Merge');

    expect(fakes.dialogs.state.shown[0].message).toContain('Reminders: 1');
  });

  it('says beforehand that Merge changes the profile', async () => {
    await chooseBackup(await launch(), backup);

    expect(sees(/Merge also takes 2 newer details or preferences/)).toBe(true);
  });
});

describe.each([0, 30])('Merge, %i days after a deletion by mistake,', days => {
  const passport = aDocument({title: 'Passport', expiryDate: '2030-01-01'});
  const page = anAttachment({documentId: passport.id});
  const records = {
    documents: [passport],
    attachments: [page],
    reminderRules: [aRule({documentId: passport.id})],
  };
  let fakes;

  beforeEach(async () => {
    const backup = await backupOf(records);
    fakes = await launch(records);
    await tap('Passport');
    await tap('Delete');
    await stayAway(fakes, days * DAY);
    await chooseBackup(fakes, backup);
  });

  it('brings the document back whole if it is ticked', async () => {
    await tap('Passport', 'checkbox');

    await tap('Merge');

    expect(fakes.notifier.scheduled()).toMatchObject([{title: 'Passport'}]);
    expect(fakes.files.contents.get(`/app/${page.filePath}`)).toBe(
      imageOf(page),
    );
  });

  it('leaves it deleted otherwise', async () => {
    await tap('Merge');

    expect(storedLogbook(fakes).documents).toMatchObject([{deleted: true}]);
  });
});

it('shows the scans that a backup brings to records restored without them', async () => {
  const passport = aDocument({title: 'Passport'});
  const records = {
    documents: [passport],
    attachments: [anAttachment({documentId: passport.id})],
  };
  const backup = await backupOf(records);
  const fakes = await launch(records, {platform: 'android'});
  fakes.files.contents.clear();
  await tap('Passport');
  const wasMissing = sees('File missing');

  await chooseBackup(fakes, backup);
  await tap('Merge');
  await tap('Done');
  await openTab('Documents');

  expect(wasMissing).toBe(true);
  expect(shown().getByTestId('page-image')).toBeVisible();
});

describe('the offer of a backup on Documents', () => {
  const five = {
    documents: times(4, () => aDocument()),
    contracts: [aContract()],
  };

  it.each(['ios', 'android'])(
    'shows on %s with five records',
    async platform => {
      await launch(five, {platform, device: {pausingNoticeSeen: true}});

      expect(sees('Some of your records are in no backup.')).toBe(true);
    },
  );

  it('goes once it has been taken', async () => {
    await launch(five);

    await tap('Back up');

    expect(hasControl('button', 'Back up')).toBe(false);
  });

  it('does not show with sync on', async () => {
    await launch(five, {pro: 'active', device: {syncEnabled: true}});

    expect(hasControl('button', 'Back up')).toBe(false);
  });
});
