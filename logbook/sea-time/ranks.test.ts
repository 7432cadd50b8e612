import {LANGUAGES} from '../records/preferences';
import {rankName, recogniseRank, usualRanks} from './ranks';
import {RANKS} from './rankTable';

// prettier-ignore
const SPELLINGS = {
  Master: ['Capt.', 'CAPTAIN', 'kpt. ż.w.', 'Kapitän', 'Kapitein', 'Commandant', 'Capitán', 'Капитан', 'Master / SDPO'],
  'Chief Officer': ['C/O', 'Ch. Off.', 'Chief Mate', 'C/Officer', '1st Off', 'St. oficer', '1. Offizier', '1e stuurman', 'Second capitaine', '1er oficial', 'Старпом'],
  'Second Officer': ['2/O', '2nd Mate', '2nd Off.', '2nd Offr', 'II oficer', '2. Offizier', '2e stuurman', 'Lieutenant', '2º oficial', '2-й помощник', '2-й пом. капитана', '2/O (DPO)'],
  'Third Officer': ['3/O', '3rd Mate', 'Jr. 3rd Officer', 'Trzeci oficer', '3. NO', '3de stuurman', '2ème lieutenant', '3er oficial', '3 ПКМ'],
  'Chief Engineer': ['C/E', 'Ch. Eng.', 'Ch. Engr', 'C/Engineer', 'St. mechanik', 'Leiter der Maschinenanlage', 'HWTK', 'Chef mécanicien', 'Jefe de máquinas', 'Стармех'],
  'Second Engineer': ['2/E', '2nd Eng', '2nd Engr.', '1 A/E', '1st Asst. Engineer', 'II mechanik', '2. Ing.', '2e WTK', 'Second mécanicien', 'Primer maquinista', '2 механик'],
  'Fourth Engineer': ['4/E', '4th Eng.', '3rd Asst Eng', 'IV mechanik', '4-й механик'],
  'Electro-Technical Officer': ['ETO', 'E.T.O.', 'Elektroautomatyk', 'Электромеханик'],
  'Able Seaman': ['AB', 'A/B', 'St. marynarz', 'Vollmatrose', 'Матрос 1-го класса'],
  'Ordinary Seaman': ['OS', 'O/S', 'Ord. Seaman', 'Deckhand', 'Matroos', 'Matelot'],
  Bosun: ['Boatswain', "Bos'n", 'Bosman', 'Contramaestre', 'Боцман'],
  'Deck Cadet': ['D/C', 'Cadet (Deck)', 'Kadet pokładowy', 'NOA', 'Élève pont', 'Alumno de puente'],
  'Engine Cadet': ['E/C', 'Eng. Cadet', 'Kadet maszynowy', 'TOA', 'Машинный кадет'],
};

it.each(Object.entries(SPELLINGS))(
  'knows the usual ways of writing %s',
  (name, spellings) => {
    expect(spellings.filter(text => rankName(text, 'en') !== name)).toEqual([]);
  },
);

it('gives no spelling in the table to another rank', () => {
  const strays = RANKS.flatMap(rank =>
    `${rank.names},${rank.others}`
      .split(',')
      .filter(text => recogniseRank(text) !== rank),
  );

  expect(strays).toEqual([]);
});

it.each(LANGUAGES)('recognises every rank that it suggests in %s', language => {
  expect(usualRanks(language).map(text => recogniseRank(text))).toEqual(RANKS);
});

it.each([
  ['2/O', 'deck', 'officer'],
  ['C/O', 'deck', 'senior'],
  ['2/E', 'engine', 'senior'],
  ['Oiler', 'engine', 'rating'],
  ['Cook', 'catering', 'rating'],
])(
  'puts %s in the %s department, at the level %s',
  (text, department, level) => {
    expect(recogniseRank(text)).toMatchObject({department, level});
  },
);

it('names a rank in each language', () => {
  expect(LANGUAGES.map(language => rankName('2/O', language))).toEqual([
    'Second Officer',
    'II oficer',
    'Zweiter Offizier',
    'Tweede stuurman',
    'Lieutenant',
    'Segundo oficial',
    'Второй помощник',
  ]);
});

it.each([
  '',
  'Cadet',
  'Officer',
  'Junior Engineer',
  'Trainee Master',
  'Senior',
])('does not guess at "%s"', text => {
  expect(recogniseRank(text)).toBeUndefined();
});

it('leaves an unknown rank as it was typed', () => {
  expect(rankName(' Ice  Pilot', 'pl')).toBe('Ice Pilot');
});
