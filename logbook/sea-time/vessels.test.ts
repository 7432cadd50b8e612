import {aContract} from '../../test/builders';
import {byVessel, vesselNames} from './vessels';

const on = (vesselName, imo, signOn) => aContract({vesselName, imo, signOn});

const namesOf = (...contracts) => byVessel(contracts).map(vesselNames);

it('knows a renamed ship by her IMO number', () => {
  expect(
    namesOf(
      on('Fulmar', '9000027', '2024-01-01'),
      on('Spirit', '9000027', '2025-01-01'),
    ),
  ).toEqual([['Spirit', 'Fulmar']]);
});

it('keeps two ships of one name apart by their IMO numbers', () => {
  expect(
    namesOf(
      on('Star', '9000003', '2024-01-01'),
      on('Star', '9000015', '2025-01-01'),
    ),
  ).toEqual([['Star'], ['Star']]);
});

it('gives a contract without an IMO number to the ship of that name', () => {
  expect(
    namesOf(
      on('SORVAG STAR', undefined, '2024-01-01'),
      on('Sørvåg Star', '9000003', '2025-01-01'),
    ),
  ).toEqual([['Sørvåg Star']]);
});

it('puts the latest ship first', () => {
  expect(
    namesOf(
      on('Tern', undefined, '2024-01-01'),
      on('Skua', undefined, '2025-01-01'),
    ),
  ).toEqual([['Skua'], ['Tern']]);
});
