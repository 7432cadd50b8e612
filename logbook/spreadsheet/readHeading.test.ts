import {LANGUAGES} from '../records/preferences';
import {columnName} from './columnNames';
import {readHeading} from './readHeading';
import {COLUMN_FIELDS} from './types';

it.each(LANGUAGES)('knows every column by its own name in %s', language => {
  const read = COLUMN_FIELDS.flatMap(
    field => readHeading([columnName(field, language)]).parts,
  );

  expect(read).toEqual(COLUMN_FIELDS);
});

it.each([
  ['Nom du navire', 'vesselName'],
  ['Название судна / Vessel name', 'vesselName'],
  ['Vessel flag', 'flag'],
  ['Schiffsart', 'vesselType'],
  ['D.W.T.', 'deadweight'],
  ['Tonnage (DWT)', 'deadweight'],
  ['Engine make / type', 'engineType'],
  ['Engine power, BHP', 'enginePowerHp'],
  ['S/On', 'signOn'],
  ['signOffDate', 'signOff'],
  ['Date du débarquement', 'signOff'],
  ['Date and place of discharge', 'signOff'],
  ['Paid off', 'signOff'],
  ['Expected sign-off', 'plannedEnd'],
  ['Rank at sign on', 'rank'],
  ['Salary (USD/day)', 'dayRate'],
])('reads "%s" as %s', (text, field) => {
  expect(readHeading([text]).parts).toEqual([field]);
});

it.each([
  'Port of sign on',
  'Abmusterungshafen',
  'Reason for S/Off',
  'Net tonnage',
  'Salary p.a.',
  'Days paid',
  'Power (MW)',
  'Aux engine kW',
])('ignores "%s"', text => {
  expect(readHeading([text]).parts).toEqual(['ignored']);
});

it('reads two fields in the order of their heading', () => {
  expect(readHeading(['DWT/GRT']).parts).toEqual([
    'deadweight',
    'grossTonnage',
  ]);
});
