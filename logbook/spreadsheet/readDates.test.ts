import {readSeaService} from './readSeaService';
import type {ReadOptions} from './types';

const read = (rows: string[], options?: ReadOptions) =>
  readSeaService(
    Buffer.from(rows.join('\n')).toString('base64'),
    '2027-01-07',
    options,
  );

const HEADINGS = 'Vessel;From;To';

const datesOf = (rows: string[], options?: ReadOptions) =>
  read(rows, options).contracts.map(({signOn, signOff}) => [signOn, signOff]);

describe('a date', () => {
  it.each([
    '23.03.2021',
    '23/3/21',
    '3/23/2021',
    '2021-03-23T00:00:00',
    '23-Mar-21',
    'Tue, 23 Mar 2021',
    '23 марта 2021 г.',
    '23.03.2021 r. Gdynia',
    '44278',
  ])('is read from "%s"', text => {
    expect(datesOf([HEADINGS, `Tern;${text};2021-09-01`])).toEqual([
      ['2021-03-23', '2021-09-01'],
    ]);
  });

  it('is read from three columns in the order that they name', () => {
    const rows = [
      'Vessel;Joined;;;Left;;',
      ';Month;Day;Year;Month;Day;Year',
      'Tern;3;4;2021;9;10;2021',
    ];

    expect(datesOf(rows)).toEqual([['2021-03-04', '2021-09-10']]);
  });
});

describe('both dates', () => {
  it.each([
    '23/03/2021 - 01/09/2021',
    '23-03-21-01-09-21',
    '23.03.–01.09.2021',
    'du 23 mars 2021 au 1er septembre 2021',
  ])('are read from "%s"', period => {
    expect(datesOf(['Vessel;Period', `Tern;${period}`])).toEqual([
      ['2021-03-23', '2021-09-01'],
    ]);
  });

  it('are read from two rows of one column', () => {
    const rows = ['Vessel;From / To', 'Tern;23.03.2021', ';01.09.2021'];

    expect(datesOf(rows)).toEqual([['2021-03-23', '2021-09-01']]);
  });

  it('may each repeat the word of their heading', () => {
    const rows = [HEADINGS, 'Tern;from 23.03.2021;to 01.09.2021'];

    expect(datesOf(rows)).toEqual([['2021-03-23', '2021-09-01']]);
  });
});

describe('the order of day and month', () => {
  const unproved = [HEADINGS, 'Tern;03/04/2021;09/10/2021'];

  it('is settled for the file by one date', () => {
    const sheet = read([...unproved, 'Skua;01/02/2022;06/25/2022']);

    expect(sheet.needsDateOrder).toBe(false);
    expect(sheet.contracts[0].signOn).toBe('2021-03-04');
  });

  it('is asked for with both readings when no date proves it', () => {
    expect(read(unproved)).toMatchObject({
      needsDateOrder: true,
      dateExample: {
        text: '03/04/2021',
        dayFirst: '2021-04-03',
        monthFirst: '2021-03-04',
      },
    });
  });

  it('follows the answer, which can still be changed', () => {
    expect(read(unproved, {dateOrder: 'monthFirst'})).toMatchObject({
      contracts: [{signOn: '2021-03-04'}],
      needsDateOrder: false,
      dateExample: {text: '03/04/2021'},
    });
  });

  it('is taken from a heading that states it', () => {
    const rows = ['Vessel;From (mm/dd/yyyy);To', unproved[1]];

    expect(datesOf(rows)).toEqual([['2021-03-04', '2021-09-10']]);
  });

  it('is asked for when the dates disagree', () => {
    expect(
      read([...unproved, 'Skua;25/01/2022;06/25/2022']).needsDateOrder,
    ).toBe(true);
  });
});

describe('a contract is open', () => {
  it.each([
    'present',
    'Till date',
    'still on board',
    'nadal',
    'bis heute',
    'heden',
    'en cours',
    'sigue embarcado',
    'по н.в.',
    '',
    '-',
  ])('with "%s" as its sign-off', text => {
    expect(datesOf([HEADINGS, `Tern;23.10.2026;${text}`])).toEqual([
      ['2026-10-23', undefined],
    ]);
  });

  it.each(['23.10.2026 – present', '23.10.2026 -', 'seit 23.10.2026'])(
    'with "%s" as its period',
    period => {
      const rows = [
        'Vessel;Period',
        'Skua;1.1.25 - 1.6.25',
        'Auk;1.1.26 - 1.6.26',
        `Tern;${period}`,
      ];

      expect(datesOf(rows).at(-1)).toEqual(['2026-10-23', undefined]);
    },
  );
});

describe('a row is skipped', () => {
  it.each([
    ['31.11.2026', 'notADate'],
    ['Dec 2026', 'notADate'],
    ['?', 'notADate'],
    ['23.12.2062', 'impossibleYear'],
    ['22.10.2026', 'beforeSignOn'],
  ])('for the sign-off "%s"', (text, reason) => {
    expect(read([HEADINGS, `Tern;23.10.2026;${text}`])).toMatchObject({
      contracts: [],
      problems: [{row: 2, field: 'signOff', text, reason, isRowSkipped: true}],
    });
  });

  it.each([
    ['', 'missing'],
    ['spring', 'notADate'],
    ['23.10.1026', 'impossibleYear'],
  ])('for the sign-on "%s"', (text, reason) => {
    expect(read([HEADINGS, `Tern;${text};23.12.2026`]).problems).toEqual([
      {row: 2, field: 'signOn', text, reason, isRowSkipped: true},
    ]);
  });

  it.each([
    [
      'a later contract has begun',
      [HEADINGS, 'Tern;23.01.2026;', 'Skua;23.10.2026;'],
    ],
    ['it began years ago', [HEADINGS, 'Tern;23.01.2019;']],
    ['no column holds sign-offs', ['Vessel;From', 'Tern;23.10.2026']],
  ])('when it has no sign-off and %s', (_, rows) => {
    expect(read(rows).problems).toEqual([
      {
        row: 2,
        field: 'signOff',
        text: '',
        reason: 'missing',
        isRowSkipped: true,
      },
    ]);
  });
});

it('keeps a contract whose planned end cannot be read', () => {
  expect(
    read([`${HEADINGS};Planned end`, 'Tern;23.10.2026;;April']),
  ).toMatchObject({
    contracts: [{plannedEnd: undefined}],
    problems: [{field: 'plannedEnd', isRowSkipped: false}],
  });
});
