import fc from 'fast-check';
import * as v from 'valibot';
import {SEEDED} from '../../test/properties';
import {contractSchema} from '../records/contract';
import {readSeaService} from './readSeaService';
import type {ReadOptions} from './types';

const read = (rows: string[], options?: ReadOptions) =>
  readSeaService(
    Buffer.from(rows.join('\n')).toString('base64'),
    '2027-01-07',
    options,
  );

const HEADINGS = 'Vessel;Rank;From;To';
const TERN = 'Tern;AB;23.03.2021;01.09.2021';
const SKUA = 'Skua;Bosun;14.01.2022;30.06.2022';

const vesselsIn = (rows: string[]) =>
  read(rows).contracts.map(({vesselName}) => vesselName);

const fieldsOf = (rows: string[], options?: ReadOptions) =>
  read(rows, options).columns.map(({field}) => field);

describe('finding the table', () => {
  it('looks below personal details and certificates', () => {
    const rows = [
      'APPLICATION FORM;;;',
      'Name;Anna Nowak;Date of birth;14.02.1990',
      'Certificate;Number;Issued;Expires',
      'GMDSS;G-1;15.05.2020;15.05.2025',
      HEADINGS,
      TERN,
    ];

    expect(vesselsIn(rows)).toEqual(['Tern']);
  });

  it.each([
    'Certificate;Number;Issued;Expires',
    'Training;Centre;From;To',
    'Employer;Position;From;To',
  ])('stops at "%s"', headings => {
    expect(vesselsIn([HEADINGS, TERN, headings, SKUA])).toEqual(['Tern']);
  });

  it('goes on in a second table of sea service with its own layout', () => {
    const rows = [
      HEADINGS,
      TERN,
      'From;To;Ship;Rank',
      '14.01.2022;30.06.2022;Skua;AB',
    ];

    expect(vesselsIn(rows)).toEqual(['Tern', 'Skua']);
  });

  it.each([
    ';;;',
    '2022;;;',
    '1;2;3;4',
    'Total as AB;;;163',
    'Leave;;02.09.2021;13.01.2022',
    'Date;;05.01.2027;',
    HEADINGS,
  ])('passes over "%s" without a problem', row => {
    expect(read([HEADINGS, TERN, row, SKUA])).toMatchObject({
      contracts: [{vesselName: 'Tern'}, {vesselName: 'Skua'}],
      problems: [],
    });
  });

  it('does not take personal details for an upper heading', () => {
    const rows = [
      'Name;Anna Nowak;Rank;Bosun;Company;Halden',
      `${HEADINGS};Days`,
      `${TERN};163`,
    ];

    expect(read(rows).contracts[0].company).toBe('');
  });

  it('keeps a ship whose name begins like a total', () => {
    expect(vesselsIn([HEADINGS, `Total ${TERN}`])).toEqual(['Total Tern']);
  });

  it('does not take a contract without dates for new headings', () => {
    const rows = [
      `${HEADINGS};Type`,
      'Sea Star;2nd Eng;?;on board;Training ship',
      SKUA,
    ];

    expect(read(rows)).toMatchObject({
      contracts: [{vesselName: 'Skua'}],
      problems: [{row: 2}],
    });
  });
});

it.each(['"', '-"-', '〃', '-//-', '-do-', 'j.w.'])(
  'repeats the cell above for %s',
  mark => {
    expect(
      vesselsIn([
        HEADINGS,
        TERN,
        `${mark};${mark};14.01.2022;30.06.2022`,
        SKUA,
      ]),
    ).toEqual(['Tern', 'Tern', 'Skua']);
  },
);

it('numbers a row without a vessel as the sheet does', () => {
  expect(
    read(['', HEADINGS, '', ';AB;23.03.2021;01.09.2021']).problems,
  ).toEqual([
    {
      row: 4,
      field: 'vesselName',
      text: '',
      reason: 'missing',
      isRowSkipped: true,
    },
  ]);
});

describe('columns', () => {
  it('are listed with a heading and a sample', () => {
    expect(read([HEADINGS, TERN]).columns[1]).toEqual({
      index: 1,
      heading: 'Rank',
      sample: 'AB',
      field: 'rank',
    });
  });

  it('take their meaning from both rows of a heading', () => {
    const rows = [
      'Vessel;;Main engine;;Period;',
      'Name;Type;Type;kW;From;To',
      'Tern;Tug;MaK;900;23.03.21;1.9.21',
    ];

    expect(fieldsOf(rows)).toEqual([
      'vesselName',
      'vesselType',
      'engineType',
      'enginePowerKw',
      'signOn',
      'signOff',
    ]);
  });

  it('with the same heading are told apart by their values', () => {
    const rows = ['Ship;From;To;From;To', 'Tern;Hull;Vigo;23.03.21;1.9.21'];

    expect(fieldsOf(rows)).toEqual([
      'vesselName',
      undefined,
      undefined,
      'signOn',
      'signOff',
    ]);
  });

  it('prefer the owner to the agent', () => {
    const {contracts} = read([
      `${HEADINGS};Manning agent;Owner`,
      `${TERN};Bay Crew;Halden`,
    ]);

    expect(contracts[0].company).toBe('Halden');
  });

  it.each([
    ['Buque;Cargo;Desde;Hasta', 'rank'],
    ['Vessel;Cargo;From;To', undefined],
  ])('read Cargo in "%s" as %s', (headings, field) => {
    expect(fieldsOf([headings, 'Tern;Patrón;23.03.21;1.9.21'])[1]).toBe(field);
  });

  it('without headings are guessed where the values are plain', () => {
    const rows = ['Tern\t9074729\tMalta\tTanker\t23240\t2/O\t23.03.21\t1.9.21'];

    expect(fieldsOf(rows)).toEqual([
      'vesselName',
      'imo',
      'flag',
      'vesselType',
      undefined,
      'rank',
      'signOn',
      'signOff',
    ]);
  });

  it('keep headings in a language that we do not know', () => {
    const {columns} = read(['Laiva;Alkoi;Päättyi', 'Tern;23.03.21;1.9.21']);

    expect(columns[0]).toMatchObject({heading: 'Laiva', field: 'vesselName'});
  });

  it('give up a field that the user gives to another', () => {
    expect(fieldsOf([HEADINGS, TERN], {columns: {1: 'vesselName'}})).toEqual([
      undefined,
      'vesselName',
      'signOn',
      'signOff',
    ]);
  });

  it('can be ignored', () => {
    expect(
      read([HEADINGS, TERN], {columns: {1: 'ignored'}}).contracts[0].rank,
    ).toBe('');
  });
});

it('returns valid contracts whatever stands beside the vessel and its dates', () => {
  const headings =
    'IMO;Flag;GT/DWT;BHP;Currency;Wage;Day rate;Paid;Planned end';
  const anyCell = fc.oneof(
    fc.constantFrom(
      '',
      '"',
      '-5',
      '1e99',
      '99999999999',
      '€ 4.250',
      'Malta',
      '12/34',
      '1.1.1900',
    ),
    fc.string().map(text => `"${text.replaceAll('"', '""')}"`),
  );
  const stamp = {id: '1', updatedAt: '2027-01-07T00:00:00.000Z'};
  const property = fc.property(
    fc.array(anyCell, {minLength: 9, maxLength: 9}),
    cells => {
      const {contracts} = read([
        `${HEADINGS};${headings}`,
        `${TERN};${cells.join(';')}`,
      ]);

      expect(
        contracts.map(fields => v.is(contractSchema, {...stamp, ...fields})),
      ).toEqual([true]);
    },
  );

  fc.assert(property, SEEDED);
});
