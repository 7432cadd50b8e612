import {utils, write} from '@e965/xlsx';
import {aContract, times} from '../builders';
import {storedLogbook} from '../fakes';
import {
  choose,
  hasControl,
  launch,
  openTab,
  quit,
  sees,
  shown,
  tap,
  type,
} from '../launch';

const ROWS = [
  ['Vessel', 'Rank', 'Sign on', 'Sign off', 'Wage'],
  ['Baltic Trader', '3/O', '13.04.2019', '12.10.2019', '$3,100'],
  ['Baltic Pearl', '2/O', '01.02.2020', '31.07.2020', '$4,250'],
];

const aWorkbook = rows =>
  write(utils.book_new(utils.aoa_to_sheet(rows)), {
    type: 'binary',
    bookType: 'xlsx',
  });

let fakes;

const openImport = async (contracts = []) => {
  fakes = await launch({contracts});
  await openTab('SeaTime');
  await tap('Import');
};

const chooseFile = async bytes => {
  fakes.filePicker.state.file = bytes;
  await tap('Choose file');
};

const paste = async rows => {
  await type(
    'Or paste rows, with their headings',
    rows.map(row => row.join('\t')).join('\n'),
  );
  await tap('Read these rows');
};

const stored = () => storedLogbook(fakes).contracts;

it.each([
  ['a workbook', () => chooseFile(aWorkbook(ROWS))],
  ['a pasted table', () => paste(ROWS)],
])('imports %s', async (_, bringIn) => {
  await openImport();
  await bringIn();

  await tap('Import 2 contracts');

  expect(stored()).toMatchObject([
    {
      vesselName: 'Baltic Trader',
      rank: '3/O',
      signOn: '2019-04-13',
      signOff: '2019-10-12',
      monthlyWage: 3100,
      currency: 'USD',
      paidStatus: 'paid',
    },
    {vesselName: 'Baltic Pearl', signOn: '2020-02-01'},
  ]);
});

it('changes nothing before Import', async () => {
  await openImport();
  await paste(ROWS);

  await tap('Cancel');

  expect(stored()).toEqual([]);
});

it('shows the total sea time in the preview', async () => {
  await openImport();

  await paste(ROWS);

  expect(shown().getByLabelText('Total sea time, 12 months')).toBeVisible();
});

it('skips a contract that is here already', async () => {
  await openImport([
    aContract({
      vesselName: 'BALTIC TRADER',
      signOn: '2019-04-13',
      signOff: '2019-10-12',
    }),
  ]);

  await paste(ROWS);

  expect(hasControl('button', 'Import 1 contract')).toBe(true);
});

it('names a row that could not be read, and why', async () => {
  await openImport();

  await paste([...ROWS, ['Baltic Dawn', '2/O', 'spring 2021', '', '']]);

  expect(['Row 4 is left out', /It is not a whole date/].map(sees)).toEqual([
    true,
    true,
  ]);
});

it('lets the user say what a column holds', async () => {
  await openImport();
  await paste(ROWS);
  await tap('Wage');
  await choose('Not imported');

  await tap('Import 2 contracts');

  expect(stored()[0].monthlyWage).toBeUndefined();
});

describe('dates that do not show their order', () => {
  beforeEach(async () => {
    await openImport();
    await paste([ROWS[0], ['Baltic Dawn', 'OS', '03/04/2009', '10/11/2009']]);
  });

  it('cannot be imported before the user answers', () => {
    expect(hasControl('button', 'Import 1 contract')).toBe(false);
  });

  it('are all read as the user answers', async () => {
    await choose('4 Mar 2009');

    await tap('Import 1 contract');

    expect(stored()).toMatchObject([
      {signOn: '2009-03-04', signOff: '2009-10-11'},
    ]);
  });
});

it('says how to save a CSV that is in an old code page', async () => {
  await openImport();

  await chooseFile('Statek;Od;Do\nZiemia \xa3\xf3dzka;13.04.2019;12.10.2019');

  expect(sees(/save it as “CSV UTF-8”/)).toBe(true);
});

it('keeps the preview when the free limit opens Pro', async () => {
  await openImport(times(2, () => aContract({signOff: '2026-02-01'})));
  await paste(ROWS);
  await tap('Import 2 contracts');

  await tap('Close');

  expect(hasControl('button', 'Import 2 contracts')).toBe(true);
  expect(stored()).toHaveLength(2);
});

describe('a shared spreadsheet, imported into an empty logbook', () => {
  const particulars = {
    vesselName: '=Sørvåg Star',
    imo: '9074729',
    flag: 'NO',
    vesselType: 'Oil tanker',
    rank: 'C/O',
    company: 'Nordvåg Tankers',
    grossTonnage: 29735,
    signOn: '2026-03-04',
    signOff: '2026-07-08',
  };

  const importShared = async withWages => {
    const {dialogs, sharer} = await launch({
      contracts: [
        aContract({...particulars, currency: 'EUR', monthlyWage: 7000.5}),
      ],
    });
    dialogs.state.answer = withWages;
    await openTab('SeaTime');
    await tap('Share as a spreadsheet');
    quit();
    await openImport();
    await chooseFile(sharer.shared[0].bytes);
    await tap('Import 1 contract');
  };

  it('gives the same contract', async () => {
    await importShared(true);

    expect(stored()).toMatchObject([
      {
        ...particulars,
        currency: 'EUR',
        monthlyWage: 7000.5,
        paidStatus: 'unpaid',
      },
    ]);
  });

  it('has no wage unless the user asked for it', async () => {
    await importShared(false);

    expect(stored()[0].monthlyWage).toBeUndefined();
  });
});
