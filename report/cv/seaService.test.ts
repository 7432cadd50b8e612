import {localeFor} from '../../i18n/locale';
import {aContract, aProfile} from '../../test/builders';
import {seaServiceTable} from './seaService';

const linesOf = block => block.html.markup.split(/<[^>]*>/).filter(Boolean);

const tableOf = (contracts, choices = {}) => {
  const profile = aProfile(choices);
  return seaServiceTable(
    {
      profile,
      contracts: contracts.map(fields =>
        aContract({vesselName: 'Star', ...fields}),
      ),
      documents: [],
      today: '2027-01-07',
      isPreview: false,
    },
    localeFor(profile.reportLanguage),
  );
};

const rowsOf = (contracts, choices = {}) =>
  tableOf(contracts, choices).rows.map(linesOf);

it('gives the days of a short contract once', () => {
  expect(rowsOf([{signOn: '2026-03-01', signOff: '2026-03-22'}])).toEqual([
    ['Star', '1 Mar 2026', '22 Mar 2026', '22'],
  ]);
});

it('gives the planned end of an ongoing contract', () => {
  expect(rowsOf([{signOn: '2027-01-01', plannedEnd: '2027-04-30'}])).toEqual([
    ['Star', '1 Jan 2027', '30 Apr 2027', 'On board', '7'],
  ]);
});

it('gives the end of a planned contract', () => {
  expect(rowsOf([{signOn: '2027-03-01', plannedEnd: '2027-04-30'}])).toEqual([
    ['Star', '1 Mar 2027', '30 Apr 2027', 'Planned'],
  ]);
});

it('leaves out a planned end that has passed with no sign-off', () => {
  expect(rowsOf([{signOn: '2027-01-01', plannedEnd: '2027-01-05'}])).toEqual([
    ['Star', '1 Jan 2027', 'On board', '7'],
  ]);
});

describe('two hitches of 28 days', () => {
  const hitches = [
    {signOn: '2026-05-01', signOff: '2026-05-28'},
    {signOn: '2026-03-01', signOff: '2026-03-28'},
  ];

  it('are two rows by default', () => {
    expect(rowsOf(hitches)).toHaveLength(2);
  });

  it('can be one row, without the leave between them', () => {
    expect(rowsOf(hitches, {reportJoinsHitches: true})).toEqual([
      ['Star', '1 Mar 2026', '28 May 2026', '2 contracts', '56', '1 m 26 d'],
    ]);
  });
});

it('prints a recognised rank and type in the report’s language', () => {
  expect(
    rowsOf([{rank: '2/O', vesselType: 'Bulker'}], {reportLanguage: 'de'})[0],
  ).toEqual(expect.arrayContaining(['Zweiter Offizier', 'Massengutfrachter']));
});

it('has no column for particulars that no contract states', () => {
  expect(tableOf([{grossTonnage: 500}]).head.flatMap(linesOf)).toEqual([
    'Vessel',
    'GT',
    'DWT',
    'Rank',
    'Company',
    'Sign-on',
    'Sign-off',
    'Days',
  ]);
});
