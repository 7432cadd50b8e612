import {aDocument} from '../builders';
import {storedLogbook} from '../fakes';
import {aJpeg} from '../files';
import {control, launch, tap, type} from '../launch';
import {FIRE_FIGHTING} from '../pages';
import {importFolder} from '../steps';

const title = 'Advanced Fire Fighting VI/3';
const RENEWAL = `Save as the renewal of your ${title}`;

let fakes;

const importInto = async (documents, ...pages) => {
  fakes = await launch({documents});
  await importFolder(fakes, {...pages.map(page => aJpeg(page))});
};

const saveAll = async (count = 1) => {
  await tap(`Save all (${count})`);
  return storedLogbook(fakes).documents;
};

it('attaches a file to the document that has its number', async () => {
  const typed = aDocument({
    title: 'Red one',
    number: 'af 7302',
    expiryDate: '2029-05-14',
  });
  await importInto([typed], FIRE_FIGHTING);

  await saveAll();

  expect(storedLogbook(fakes)).toMatchObject({
    documents: [{title: 'Red one'}],
    attachments: [{documentId: typed.id}],
  });
});

it('gives that document the expiry that it lacks', async () => {
  await importInto([aDocument({title, number: 'AF-7302'})], FIRE_FIGHTING);

  expect(await saveAll()).toMatchObject([{expiryDate: '2029-05-14'}]);
});

it('renews the document that has its number and title, with its notes', async () => {
  const old = {
    title,
    number: 'AF-7302',
    expiryDate: '2024-06-01',
    notes: 'Book early',
  };
  await importInto([aDocument(old)], FIRE_FIGHTING);

  expect(await saveAll()).toMatchObject([
    {archived: true},
    {archived: false, notes: 'Book early'},
  ]);
});

it.each([
  ['an earlier expiry', {expiryDate: '2028-01-01'}],
  ['a later expiry', {expiryDate: '2030-01-01'}],
  ['the same expiry', {expiryDate: '2029-05-14'}],
  ['no expiry, in the archive', {title, archived: true}],
])(
  'leaves alone another certificate with its number and %s',
  async (_, fields) => {
    const other = aDocument({
      title: 'Medical First Aid',
      number: 'AF-7302',
      ...fields,
    });
    await importInto([other], FIRE_FIGHTING);

    expect(await saveAll()).toMatchObject([other, {expiryDate: '2029-05-14'}]);
  },
);

it('offers a later edition with no end date as the renewal', async () => {
  const old = aDocument({
    title,
    number: 'AF-7302',
    issueDate: '2019-06-01',
    expiryDate: '2024-06-01',
  });

  await importInto(
    [old],
    FIRE_FIGHTING.replace(/Valid until.*/, 'Valid for five years'),
  );

  expect(control('checkbox', RENEWAL)).not.toBeChecked();
});

it('archives an expired edition that comes with its later one', async () => {
  const expired = FIRE_FIGHTING.replace('2024', '2019').replace('2029', '2024');
  await importInto([], expired, FIRE_FIGHTING);

  expect(await saveAll(2)).toMatchObject([
    {expiryDate: '2024-05-14', archived: true},
    {expiryDate: '2029-05-14', archived: false},
  ]);
});

it('keeps a document archived when its own scan follows its renewal', async () => {
  const old = aDocument({title, number: 'AF-7302', expiryDate: '2024-05-14'});
  const expired = FIRE_FIGHTING.replace('2024', '2019').replace('2029', '2024');
  await importInto([old], FIRE_FIGHTING, expired);

  expect(await saveAll(2)).toMatchObject([
    {issueDate: '2019-05-14', archived: true},
    {archived: false},
  ]);
});

describe('a later edition with another number', () => {
  const old = aDocument({title, number: 'AF-11', expiryDate: '2024-06-01'});
  const ecdis = aDocument({title: 'ECDIS', expiryDate: '2028-01-01'});

  beforeEach(async () => {
    await importInto([old, ecdis], FIRE_FIGHTING);
    await tap(RENEWAL, 'checkbox');
  });

  it('is saved as the renewal once the user ticks that', async () => {
    expect(await saveAll()).toMatchObject([
      {archived: true},
      ecdis,
      {renewedId: old.id},
    ]);
  });

  it('does not take that tick along to another title', async () => {
    await tap(title);
    await type('Title', 'ECDIS');
    await tap('Done');

    expect(await saveAll()).toMatchObject([old, ecdis, {number: 'AF-7302'}]);
  });
});
