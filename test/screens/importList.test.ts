import {fireEvent} from '@testing-library/react-native';
import {aDocument, times} from '../builders';
import {filePaths, storedFiles, storedLogbook} from '../fakes';
import {aJpeg, aPdf, pagesInPdf} from '../files';
import {
  alertsOn,
  choose,
  happen,
  hasControl,
  launch,
  sees,
  shown,
  tap,
  type,
} from '../launch';
import {FIRE_FIGHTING, MEDICAL, UNDATED} from '../pages';
import {importFolder} from '../steps';

const FIRE_TITLE = 'Advanced Fire Fighting VI/3';

let fakes;

const importInto = async (documents, folder) => {
  fakes = await launch({documents});
  await importFolder(fakes, folder);
};

const stored = () => storedLogbook(fakes).documents;

const openFlagged = reason =>
  happen(() =>
    fireEvent.press(shown().getByRole('button', {name: new RegExp(reason)})),
  );

it.each([
  ['No expiry date found', UNDATED],
  ['No title found', 'No. 7302\nValid until: 14.05.2029'],
  ['A date could be read in two ways', `${UNDATED}\nValid until: 03/04/2029`],
])('says "%s"', async (reason, page) => {
  await importInto([], {'0042.jpg': aJpeg(page)});

  expect(['Need a look (1)', reason].map(sees)).toEqual([true, true]);
});

it('takes the title from the file’s name when the page has none', async () => {
  await importInto([], {'Crane_course.jpg': aJpeg('Valid until: 14.05.2029')});

  expect(hasControl('button', 'Crane course')).toBe(true);
});

it('saves nothing as "No expiry" unless the user agrees', async () => {
  await importInto([], {'a.jpg': aJpeg(UNDATED), 'b.jpg': aJpeg(MEDICAL)});
  fakes.dialogs.state.answer = false;

  await tap('Save all (2)');

  expect(stored()).toEqual([]);
});

it('does not ask about an item that the user has checked', async () => {
  await importInto([], {'a.jpg': aJpeg(UNDATED)});
  await openFlagged('No expiry date found');
  await tap('Done');

  await tap('Save all (1)');

  expect(alertsOn(fakes)).toEqual([]);
});

it('saves the reading of a date that the user picks', async () => {
  await importInto([], {'a.jpg': aJpeg(`${UNDATED}\nValid until: 03/04/2029`)});
  await openFlagged('two ways');
  await choose('4 Mar 2029');
  await tap('Done');

  await tap('Save all (1)');

  expect(stored()).toMatchObject([{expiryDate: '2029-03-04'}]);
});

it('works out an expiry from the issue date as the user corrected it', async () => {
  await importInto([], {
    'a.jpg': aJpeg(`${UNDATED}\nIssued 14.05.2024\nValid for five years`),
  });
  await openFlagged('No expiry date found');

  await type('Issue date', '15.5.24');

  expect(hasControl('button', 'By its period of validity: 15 May 2029')).toBe(
    true,
  );
});

it('suggests the issuer of another file in the list', async () => {
  await importInto([], {
    'a.jpg': aJpeg(UNDATED),
    'b.jpg': aJpeg(FIRE_FIGHTING),
  });

  await openFlagged('No expiry date found');

  expect(hasControl('button', 'Maritime Office in Gdynia')).toBe(true);
});

it('joins the pages of two files into one document', async () => {
  const folder = {'a.jpg': aJpeg(FIRE_FIGHTING), 'Reverse.jpg': aJpeg('1234')};
  await importInto([], folder);
  await tap(FIRE_TITLE);
  await tap('Add the pages of another');
  await tap('Reverse');

  await tap('Save all (1)');

  expect(storedFiles(fakes)).toEqual(Object.values(folder));
});

describe('one PDF of two certificates', () => {
  let folder;

  beforeEach(async () => {
    folder = {'all.pdf': await aPdf([FIRE_FIGHTING, 'Back', MEDICAL])};
    await importInto([], folder);
    await tap('Split into 2 documents');
    await tap('Save all (2)');
  });

  it('gives each document its own values', () => {
    expect(stored()).toMatchObject([
      {number: 'AF-7302', expiryDate: '2029-05-14'},
      {number: 'M-5518', expiryDate: '2028-10-20'},
    ]);
  });

  it('gives each document its own pages', async () => {
    expect(await Promise.all(storedFiles(fakes).map(pagesInPdf))).toEqual([
      [FIRE_FIGHTING, 'Back'],
      [MEDICAL],
    ]);
  });

  it('is known when it is imported again', async () => {
    await importFolder(fakes, folder);

    expect(sees(/is here already/)).toBe(true);
  });
});

it('still asks about a PDF of two certificates after a look at its values', async () => {
  await importInto([], {'all.pdf': await aPdf([FIRE_FIGHTING, MEDICAL])});
  await openFlagged('several documents');
  await tap('Done');

  await tap('Save all (1)');

  expect(alertsOn(fakes)).toEqual(['Save without checking?']);
});

it('leaves no scan behind when saving fails', async () => {
  await importInto([], {'a.jpg': aJpeg(MEDICAL)});
  jest
    .spyOn(fakes.files, 'writeText')
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await tap('Save all (1)');

  expect(filePaths(fakes).filter(path => path.startsWith('/app'))).toEqual([]);
});

describe('past the free limit', () => {
  beforeEach(async () => {
    await importInto(
      times(9, () => aDocument()),
      {
        'a.jpg': aJpeg(FIRE_FIGHTING),
        'b.jpg': aJpeg(MEDICAL),
      },
    );
    await tap('Save all (2)');
  });

  it('keeps the list when Pro is declined', async () => {
    await tap('Close');

    expect(sees('Ready (2)')).toBe(true);
    expect(stored()).toHaveLength(9);
  });

  it('saves once Pro is bought', async () => {
    await tap('Start free trial');

    expect(stored()).toHaveLength(11);
  });
});
