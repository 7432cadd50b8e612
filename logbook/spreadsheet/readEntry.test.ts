import {readSeaService} from './readSeaService';
import type {ReadOptions} from './types';

const read = (rows: string[], options?: ReadOptions) =>
  readSeaService(
    Buffer.from(rows.join('\n')).toString('base64'),
    '2027-01-07',
    options,
  );

const readCells = (headings: string, cells: string, options?: ReadOptions) =>
  read(
    [`Vessel;From;To;${headings}`, `Tern;23.03.2021;01.09.2021;${cells}`],
    options,
  );

const contractWith = (headings: string, cells: string) =>
  readCells(headings, cells).contracts[0];

it.each(['IMO 9074729', '9,074,729', '9074729.0', 'ИМО 9074729'])(
  'reads the IMO number "%s"',
  text => {
    expect(contractWith('IMO', text).imo).toBe('9074729');
  },
);

it.each(['23 240', '23.240', '23,240 GT', '23240 t'])(
  'reads the tonnage "%s"',
  text => {
    expect(contractWith('GT', text).grossTonnage).toBe(23240);
  },
);

it.each([
  ['BHP', '10000', 7457],
  ['Leistung (PS)', '10000', 7355],
  ['Power (kW)', '10000 BHP', 7457],
  ['BHP', '9480 kW', 9480],
  ['BHP;kW', '10000;7400', 7400],
])('gives kilowatts for %s of %s', (headings, cells, kilowatts) => {
  expect(contractWith(headings, cells).enginePowerKw).toBe(kilowatts);
});

it('keeps the user’s own words for a rank', () => {
  expect(contractWith('Rank', '2nd Off.').rank).toBe('2nd Off.');
});

it.each([
  ['GT/DWT', '23,240/37,650', {grossTonnage: 23240, deadweight: 37650}],
  ['GT/DWT', '- / 37650', {grossTonnage: undefined, deadweight: 37650}],
  ['GT/NT', '23240/9100', {grossTonnage: 23240, deadweight: undefined}],
  ['Type/Flag', 'Oil/Chem/Malta', {vesselType: 'Oil/Chem', flag: 'MT'}],
  ['Type/Flag', 'Malta', {vesselType: '', flag: 'MT'}],
  [
    'M/E type, kW',
    'MaK 8M43C, 7200',
    {engineType: 'MaK 8M43C', enginePowerKw: 7200},
  ],
  ['"Type\nDWT"', '"Tug\n420"', {vesselType: 'Tug', deadweight: 420}],
])('divides %j with %j in one cell', (heading, cell, fields) => {
  expect(contractWith(heading, cell)).toMatchObject(fields);
});

it.each([
  ['Flag', 'Atlantis', 'flag', 'notRecognised'],
  ['IMO', '90747', 'imo', 'notRecognised'],
  ['DWT', '45k', 'deadweight', 'notANumber'],
  ['GT', '62m', 'grossTonnage', 'notANumber'],
  ['Wage', '1.5m', 'monthlyWage', 'ambiguous'],
  ['DWT', '2500 TEU', 'deadweight', 'notANumber'],
  ['GT/DWT', '23240', 'grossTonnage', 'ambiguous'],
  ['Wage', '-300', 'monthlyWage', 'notANumber'],
  ['Wage', '3000-3500', 'monthlyWage', 'notANumber'],
  ['Wage', '900 per week', 'monthlyWage', 'ambiguous'],
  ['Wage', '45 000 kr', 'monthlyWage', 'ambiguous'],
  ['Wage', '1.250 KWD', 'monthlyWage', 'ambiguous'],
])(
  'names the %s "%s" and keeps the rest of its row',
  (heading, text, field, reason) => {
    const {contracts, problems} = readCells(heading, text);

    expect(contracts).toEqual(readCells(heading, '').contracts);
    expect(problems).toEqual([
      {row: 2, field, text, reason, isRowSkipped: false},
    ]);
  },
);

describe('pay', () => {
  it.each([
    ['Wage', '$4,250', 'USD'],
    ['Wage', '4.250,- €', 'EUR'],
    ['Wage', '4 250 zł', 'PLN'],
    ['Wage', 'nok4250', 'NOK'],
    ['Salary (GBP/month)', '4250', 'GBP'],
    ['Wage;Currency', '$4250;CAD', 'CAD'],
  ])('under %s of %s is in %s', (headings, cells, currency) => {
    expect(contractWith(headings, cells)).toMatchObject({
      monthlyWage: 4250,
      currency,
    });
  });

  it('takes the currency that is given when the row names none', () => {
    expect(readCells('Wage (all in)', '4250', {currency: 'EUR'})).toMatchObject(
      {
        needsCurrency: true,
        contracts: [{currency: 'EUR'}],
      },
    );
  });

  it('needs no currency when there is no amount', () => {
    expect(readCells('Wage', '').needsCurrency).toBe(false);
  });

  it('is a day rate when its cell says so', () => {
    expect(contractWith('Wage', '€350/day').dayRate).toBe(350);
  });

  it('is not guessed from a bare "Rate"', () => {
    expect(readCells('Rate', '350').columns[3].field).toBeUndefined();
  });

  it('is stated once, and the second statement is named', () => {
    const {contracts, problems} = readCells('Wage;Total pay', '4250;23000');

    expect(contracts[0].totalPay).toBeUndefined();
    expect(problems).toMatchObject([{field: 'totalPay', reason: 'secondPay'}]);
  });
});

describe('the paid status', () => {
  it('is paid for a finished contract', () => {
    expect(contractWith('Wage', '4250').paidStatus).toBe('paid');
  });

  it('is unpaid until the sign-off', () => {
    const {contracts} = read(['Vessel;From;To', 'Tern;23.10.2026;23.04.2027']);

    expect(contracts[0].paidStatus).toBe('unpaid');
  });

  it('is what the sheet says', () => {
    expect(contractWith('Paid?', 'no').paidStatus).toBe('unpaid');
  });

  it('is partial when the sheet gives the amount received', () => {
    expect(contractWith('Paid', '9000')).toMatchObject({
      paidStatus: 'partial',
      amountPaid: 9000,
    });
  });
});
