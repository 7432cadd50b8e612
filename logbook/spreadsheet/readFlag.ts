import countryCodes from 'i18n-iso-countries/codes.json';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import nl from 'i18n-iso-countries/langs/nl.json';
import pl from 'i18n-iso-countries/langs/pl.json';
import ru from 'i18n-iso-countries/langs/ru.json';
import {memoised} from '../memoised';
import {LONGEST_VALUE} from './cells';
import {wordsIn} from './headingWords';

type NamesByCode = Record<string, string | string[]>;

/** Registers, ports of registry, adjectives and the trade's abbreviations. */
// prettier-ignore
const TRADE_NAMES: NamesByCode = {
  AE: ['UAE', 'ОАЭ'],
  AG: ['A&B', 'Antigua', 'Antiguan'],
  BM: ['BER'],
  BS: ['BAH', 'Bahamian', 'Nassau', 'Багамские'],
  CN: ['Chinese', 'PRC', 'Китай', 'КНР'],
  CY: ['Cypriot', 'Limassol'],
  DE: ['GER', 'German', 'GIS', 'BRD', 'deutsch'],
  DK: ['DEN', 'Danish', 'DIS'],
  ES: ['Spanish', 'española', 'español', 'Canary', 'Canarias'],
  FO: ['Faroes', 'FAS', 'Фарерские'],
  FR: ['French', 'français', 'RIF'],
  GB: ['UK', 'British', 'Britain', 'England', 'Англия', 'Gran Bretaña', 'Grande-Bretagne', 'Groot-Brittannië', 'VK'],
  GR: ['GRE', 'Greek', 'Piraeus'],
  IM: ['IOM', 'Manx', 'Douglas'],
  IN: ['Indian'],
  IT: ['Italian'],
  KY: ['Caymans', 'Каймановы', 'Кайманы'],
  LR: ['LIB', 'Liberian', 'Monrovia'],
  MH: ['MI', 'RMI', 'Marshalls', 'Marshal', 'Majuro', 'Маршаловы', 'Маршаллы'],
  MT: ['Maltese', 'Valletta'],
  NL: ['NED', 'Dutch', 'Holland', 'Holanda', 'Nederlandse', 'Голландия'],
  NO: ['NIS', 'Norwegian'],
  PA: ['Panamanian'],
  PL: ['Polish'],
  PT: ['POR', 'Portuguese', 'Madeira', 'Madère', 'Madera', 'Мадейра'],
  RU: ['Russian', 'РФ'],
  SG: ['SIN', "S'pore", 'Singaporean'],
  US: ['American', 'EE. UU.', 'États-Unis'],
  VC: ['SVG'],
  VG: ['BVI', 'British Virgin'],
};

/** Morocco's code is also Madeira's register. */
const AMBIGUOUS_CODE = 'MAR';

const SHORTEST_ABBREVIATION = 4;

const NEEDLESS_WORD =
  / (?:the|of|and|flag|rep|republic|islands?|isle|isl|isls|is|i|wysp[ay]|und|inseln?|en|eilanden|et|de|iles?|y|islas?|и|острова?|о ва?)(?= )/g;

const keyOf = (name: string): string => {
  const words = wordsIn(name.toLowerCase());
  // U.K., M.I., or a code such as DE that is also a needless word.
  if (words.length === 1 || words.every(word => word.length === 1)) {
    return words.join('');
  }
  return ` ${words.join(' ')} `
    .replace(NEEDLESS_WORD, '')
    .replace(' st ', ' saint ')
    .trim();
};

const LISTS: NamesByCode[] = [
  TRADE_NAMES,
  ...[en, pl, de, nl, fr, es, ru].map(({countries}) => countries),
];

const entriesOf = memoised((list: NamesByCode) =>
  Object.entries(list).flatMap(([code, names]) =>
    [names].flat().map(name => ({code, key: keyOf(name)})),
  ),
);

/** From the first list that has any, so that an English sheet never waits for the others. */
const codesWithKey = (key: string): string[] => {
  for (const list of LISTS) {
    const found = entriesOf(list).filter(entry => entry.key === key);
    if (found.length > 0) {
      return found.map(({code}) => code);
    }
  }
  return [];
};

const codesNamed = (text: string): string[] => {
  const key = keyOf(text);
  const code = key.toUpperCase();
  if (!key || code === AMBIGUOUS_CODE) {
    return [];
  }
  const country = countryCodes.find(
    ([two, three]) => code === two || code === three,
  );
  return country ? [country[0]] : codesWithKey(key);
};

/** "Antigua & Barb." or "St Vincent". */
const codesAbbreviated = (text: string): string[] => {
  const key = keyOf(text);
  const beginnings = new RegExp(`^${key.replaceAll(' ', '\\S* ')}`);
  return key.length < SHORTEST_ABBREVIATION
    ? []
    : LISTS.flatMap(entriesOf)
        .filter(entry => beginnings.test(entry.key))
        .map(({code}) => code);
};

/** "Norway (NIS)" or "Мальта / Malta". */
const codesOfPieces = (text: string): string[] =>
  text.split(/[/(),\n]| - |[ -](?=[NDG]IS$|RIF$|MAR$)/).flatMap(codesNamed);

/** The ISO 3166 code of the one country that the text can mean. */
export const readFlag = memoised((text: string): string | undefined => {
  if (text.length > LONGEST_VALUE) {
    return undefined;
  }
  for (const codesIn of [codesNamed, codesOfPieces, codesAbbreviated]) {
    const codes = [...new Set(codesIn(text))];
    if (codes.length > 0) {
      return codes.length === 1 ? codes[0] : undefined;
    }
  }
  return undefined;
});
