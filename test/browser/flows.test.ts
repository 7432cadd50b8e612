import assert from 'node:assert/strict';
import {after, before, it} from 'node:test';
import {dayOf, plusDays} from '../../logbook/days';
import {startPreview} from '../../scripts/preview';
import {download, upload} from './transfers';

let preview;

before(async () => {
  preview = await startPreview();
});

after(() => preview?.close());

const onboard = async () => {
  const tab = await preview.open();
  await tab.type('Full name', 'Anna Nowak');
  await tab.tap('Get started');
  return tab;
};

it('has a new user’s passport in amber, with two notifications, after a reload', async () => {
  const {page, phone, control, tap, type, relaunching} = await onboard();
  await tap('Add');
  await type('Title', 'Passport');
  await tap('Expiry date');
  await phone.locator('input[type=date]').fill(plusDays(dayOf(new Date()), 45));
  await tap('Done');
  await tap('Save');
  await control('button', 'Renew').waitFor();

  await relaunching(page.reload());

  const chip = control('button', 'Passport, Expiring, 45 days left').getByText(
    'Expiring',
  );
  const notifications = page
    .getByRole('list', {name: 'Scheduled notifications'})
    .getByRole('listitem');
  await notifications.first().waitFor();
  assert.equal(
    await chip.evaluate(text => getComputedStyle(text).color),
    'rgb(122, 74, 0)',
  );
  assert.equal(await notifications.count(), 2);
});

it('check 3: reads the number and dates from a picture of a certificate', async () => {
  const {page: printer} = await preview.open();
  await printer.setContent(`<body style="font: 44px/2 serif; padding: 80px">
    <h2>Radio Operator</h2>No. GMDSS-4471<br>Issued 03.02.2022<br>Expires 03.02.2027`);
  const picture = {
    name: 'certificate.png',
    mimeType: 'image/png',
    buffer: await printer.screenshot(),
  };
  const {page, control, tap} = await onboard();
  await tap('Scan');

  await upload(page, tap('Choose a photo'), picture);
  await tap('Use');

  await control('button', 'Save').waitFor();
  assert.equal(await control('textbox', 'Number').inputValue(), 'GMDSS-4471');
  assert.equal(await control('button', 'Issue date').innerText(), '3 Feb 2022');
  assert.equal(
    await control('button', 'Expiry date').innerText(),
    '3 Feb 2027',
  );
});

it('restores a downloaded backup on a fresh install', async () => {
  const old = await preview.open();
  await old.relaunching(old.press('Load sample career'));
  await old.control('tab', 'Settings').click();
  const backup = await download(old.page, old.tap('Export backup'));

  const {page, phone, control, tap} = await preview.open();
  await tap('Restore from a backup');
  await upload(page, tap('Choose file'), backup);
  await tap('Replace all');

  await control('button', 'Done').waitFor();
  const tallies = await phone.getByLabel('Added').allInnerTexts();
  assert.deepEqual(tallies, ['Added\n45', 'Added\n30', 'Added\n8']);
});
