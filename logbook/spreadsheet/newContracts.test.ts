import {aContract} from '../../test/builders';
import {newContracts} from './newContracts';

const here = aContract({
  vesselName: 'Baltic Petrel',
  imo: '9074729',
  signOn: '2026-01-01',
});

it.each([
  'BALTIC PETREL',
  'M/V Baltic Petrel',
  'MV "Baltic Petrel"',
  'm.t. Baltic-Petrel',
])('knows "%s" as a ship that is already here', vesselName => {
  expect(newContracts([{...here, vesselName, imo: undefined}], [here])).toEqual(
    [],
  );
});

it('knows a renamed ship by its IMO number', () => {
  expect(newContracts([{...here, vesselName: 'Skua'}], [here])).toEqual([]);
});

it('keeps another contract on the same ship', () => {
  expect(newContracts([{...here, signOn: '2026-08-01'}], [here])).toHaveLength(
    1,
  );
});

it('keeps another ship with the same sign-on', () => {
  const [tern, skua] = ['Tern', 'Skua'].map(vesselName =>
    aContract({vesselName}),
  );

  expect(newContracts([tern], [skua])).toEqual([tern]);
});

it('keeps one of a contract that the file repeats', () => {
  expect(newContracts([here, here], [])).toEqual([here]);
});

it('brings back a contract that was deleted', () => {
  expect(newContracts([here], [{...here, deleted: true}])).toEqual([here]);
});
