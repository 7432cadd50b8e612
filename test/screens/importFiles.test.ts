import {filePaths, held, storedFiles, storedLogbook} from '../fakes';
import {aJpeg, aPdf} from '../files';
import {happen, hasControl, launch, sees, shown, tap} from '../launch';
import {FIRE_FIGHTING, MEDICAL} from '../pages';
import {importFolder} from '../steps';

let fakes;

beforeEach(async () => {
  fakes = await launch();
});

it('saves what it read from a PDF and from a picture', async () => {
  await importFolder(fakes, {
    'a.pdf': await aPdf([FIRE_FIGHTING]),
    'b.jpg': aJpeg(MEDICAL),
  });

  await tap('Save all (2)');

  expect(storedLogbook(fakes).documents).toMatchObject([
    {
      category: 'stcw',
      title: 'Advanced Fire Fighting VI/3',
      number: 'AF-7302',
      issuer: 'Maritime Office in Gdynia',
      issueDate: '2024-05-14',
      expiryDate: '2029-05-14',
    },
    {category: 'medical', number: 'M-5518', expiryDate: '2028-10-20'},
  ]);
});

it('keeps the originals byte for byte', async () => {
  const folder = {
    'a.pdf': await aPdf([FIRE_FIGHTING, 'Back']),
    'b.jpg': aJpeg(MEDICAL, 9000),
  };
  await importFolder(fakes, folder);

  await tap('Save all (2)');

  expect(storedFiles(fakes)).toEqual(Object.values(folder));
});

it('knows a PDF by its bytes, whatever its name', async () => {
  await importFolder(fakes, {'scan.jpg': await aPdf([MEDICAL])});

  await tap('Save all (1)');

  expect(storedLogbook(fakes).attachments).toMatchObject([
    {mime: 'application/pdf'},
  ]);
});

it('gives an imported document the default reminders', async () => {
  await importFolder(fakes, {'b.jpg': aJpeg(MEDICAL)});

  await tap('Save all (1)');

  expect(fakes.notifier.scheduled()).toHaveLength(3);
});

it('opens an imported PDF full screen', async () => {
  const pdf = await aPdf([FIRE_FIGHTING]);
  await importFolder(fakes, {'a.pdf': pdf});
  await tap('Save all (1)');
  await tap('Advanced Fire Fighting VI/3');

  await tap('PDF, 1 page');

  expect(
    fakes.files.contents.get(shown().getByTestId('pdf-view').props.path),
  ).toBe(pdf);
});

it('takes many photos from the library', async () => {
  fakes.images.state.library = [aJpeg(MEDICAL), aJpeg(FIRE_FIGHTING)];
  await tap('Import');

  await tap('Choose photos');

  expect(sees('Ready (2)')).toBe(true);
});

it.each([
  ['Damaged, and cannot be opened', async () => '%PDF-1.7\n1 0 obj'],
  [/^Needs a password/, () => aPdf([MEDICAL], {userPassword: 'secret'})],
  ['Neither a PDF nor a picture', async () => 'PK\x03\x04'],
  ['Damaged, and cannot be opened', async () => ''],
  ['Larger than 30 MB', async () => aJpeg(MEDICAL, 31_000_000)],
  ['Longer than 150 pages', () => aPdf(Array(151).fill(''))],
])(
  'names a file under "%s", and goes on with the rest',
  async (cause, bytes) => {
    await importFolder(fakes, {
      'Bad.pdf': await bytes(),
      'b.jpg': aJpeg(FIRE_FIGHTING),
    });

    expect([cause, 'Bad.pdf', 'Ready (1)'].map(sees)).toEqual([
      true,
      true,
      true,
    ]);
  },
);

it('adds nothing when the same file is imported again', async () => {
  await importFolder(fakes, {'b.jpg': aJpeg(MEDICAL)});
  await tap('Save all (1)');

  await importFolder(fakes, {'renamed.jpg': aJpeg(MEDICAL)});

  expect(sees('1 file is here already, and was passed over.')).toBe(true);
  expect(hasControl('button', 'Save all (1)')).toBe(false);
});

it('stops reading at Cancel', async () => {
  const reading = held();
  const recognise = jest
    .spyOn(fakes.textRecogniser, 'recognise')
    .mockReturnValueOnce(reading.promise);
  await importFolder(fakes, {
    'a.jpg': aJpeg(FIRE_FIGHTING),
    'b.jpg': aJpeg(MEDICAL),
  });

  await tap('Cancel');
  await happen(() => reading.release([]));

  expect(recognise).toHaveBeenCalledTimes(1);
});

it('leaves no file behind when the list is discarded', async () => {
  await importFolder(fakes, {'a.pdf': await aPdf([MEDICAL]), 'b.docx': 'PK'});

  await tap('Close');

  expect(filePaths(fakes)).toEqual([]);
});

it('goes on when the device fails to read one file', async () => {
  jest.spyOn(fakes.files, 'hashOf').mockRejectedValueOnce(new Error('EIO'));

  await importFolder(fakes, {
    'a.jpg': aJpeg(FIRE_FIGHTING),
    'b.jpg': aJpeg(MEDICAL),
  });

  expect([/^Could not be read/, 'a.jpg', 'Ready (1)'].map(sees)).toEqual([
    true,
    true,
    true,
  ]);
});
