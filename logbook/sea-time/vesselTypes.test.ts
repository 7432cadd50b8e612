import {LANGUAGES} from '../records/preferences';
import {
  isTankerFor,
  TANKER_CARGOES,
  usualVesselTypes,
  vesselTypeName,
} from './vesselTypes';

// prettier-ignore
const SPELLINGS = {
  'Bulk carrier': ['Bulker', 'B/C', 'Capesize', 'Masowiec', 'Massengutschiff', 'Vraquier', 'Granelero', 'Балкер'],
  'Container ship': ['Container', 'Cont.', 'Feeder', 'Kontenerowiec', 'Containerschip', 'porte conteneurs', 'Контейнеровоз'],
  'Oil tanker': ['VLCC', 'Crude oil tanker', 'Tanker (oil)', 'Ropowiec', 'Rohöltanker', 'Olietanker', 'Pétrolier', 'Petrolero', 'Танкер нефтяной'],
  'Chemical tanker': ['Chem. tanker', 'Chemikaliowiec', 'Chemietanker', 'Chimiquier', 'Quimiquero', 'Танкер-химовоз'],
  'Oil/chemical tanker': ['Oil/Chem', 'Oil & Chemical Tanker', 'Chemical/Products tanker', 'Öl- und Chemikalientanker', 'Pétrolier / chimiquier'],
  'LNG carrier': ['LNG', 'LNGC', 'LNG tanker', 'LNG bunker vessel', 'Méthanier', 'Газовоз СПГ'],
  'General cargo': ['Gen. cargo', 'MPP', 'Drobnicowiec', 'Mehrzweckfrachter', 'Сухогруз'],
  Ferry: ['Ro-Pax', 'Car ferry', 'Prom', 'Fähre', 'Veerboot'],
  'Anchor handler': ['AHTS', 'Anchor handling tug supply'],
};

it.each(Object.entries(SPELLINGS))(
  'knows the usual ways of writing %s',
  (name, spellings) => {
    expect(
      spellings.filter(text => vesselTypeName(text, 'en') !== name),
    ).toEqual([]);
  },
);

it.each(LANGUAGES)('recognises every type that it suggests in %s', language => {
  expect(
    usualVesselTypes(language).map(text => vesselTypeName(text, 'ru')),
  ).toEqual(usualVesselTypes('ru'));
});

it.each([
  ['Oil/chemical tanker', ['oil', 'chemical']],
  ['Product tanker', ['oil']],
  ['Bunker barge', ['oil']],
  ['LPG carrier', ['gas']],
  ['Tanker', []],
])('counts "%s" as a tanker for %j', (text, cargoes) => {
  expect(TANKER_CARGOES.filter(cargo => isTankerFor([cargo], text))).toEqual(
    cargoes,
  );
});

it.each([
  ['Oil/chemical tanker', true],
  ['Tanker', true],
  ['LNG carrier', true],
  ['Bulk carrier', false],
  ['Bulk chemical tanker', true],
  ['Oil rig', false],
  ['LNG ferry', false],
])('says whether "%s" is a tanker at all', (text, isTanker) => {
  expect(isTankerFor([], text)).toBe(isTanker);
});

it('leaves an unknown type as it was typed', () => {
  expect(vesselTypeName('Icebreaker ', 'de')).toBe('Icebreaker');
});

it('counts an LPG/chemical tanker for both cargoes', () => {
  expect(isTankerFor(['gas', 'chemical'], 'LPG/Chemical tanker')).toBe(true);
});
