import {tradeNamesOf} from '../documents/tradeNames';
import {MAX_TITLE_LENGTH} from '../records/document';
import {tidy} from '../text';
import {type Kind, kindsIn} from './documentKind';
import {phraseFinder} from './phrases';
import {keyWordsOf, tokensOf} from './words';

/** What cameras, scanners and messengers call a file. */
const AUTOMATIC_WORDS = `img|image|images|photo|picture|pic|pxl|skm|skmbt|dsc|dscn|dscf|dcim|mvimg|screenshot|screen|shot|capture,
  scan|scanned|scanner|camscanner|cam|adobe|whatsapp|whats|app|telegram|signal|viber|doc|document|documents|file|attachment|download,
  untitled|unnamed|new|copy|final|page|pdf|jpg, skan|zdjęcie|obraz|dokument|kopia, bild|foto|kopie|afbeelding,
  numérisation|copie, imagen|documento|escaneo|copia, скан|фото|документ|изображение|копия`;

// ".pdf" or ".JPEG".
const EXTENSION = /\.(?:pdf|jpe?g|png|hei[cf]|webp|tiff?|gif|bmp)$/i;
// "3f2b8c1e-7a4d-4e0b-9c55-0d1e2f3a4b5c", or any long run of letters and digits such as "a3f9c2d17be04c55".
const RANDOM_ID =
  /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|(?=(?:[a-z]*\d+[a-z]){3})[a-z\d]{16,}/gi;
// The underscores, dots and hyphens of "03_ice-navigation.v2", and "%20".
const SEPARATORS = /%20|[_.+–-]/g;
// The places between the words of "IceNavigation2022".
const JOINED_WORDS =
  /(?<=[a-z]{2})(?=[A-Z][a-z]{2})|(?<=[A-Za-z]{2})(?=\d{2})/g;
// The "03 " and " (2)" of "03 Welding (2)".
const COUNTERS = /^(?:\d+ )+| ?\(\d+\)$/g;
// "Ice" or "H2S", but not "2041", "cert", or the "at" and "PM" of a time.
const WORD = /(?:^| )(?!cert)\p{L}[\p{L}\d]\p{L}/iu;
// The "7" of "Scan7".
const TRAILING_DIGITS = /\d+$/;

const findAutomaticWords = phraseFinder({automatic: AUTOMATIC_WORDS});

/** Words that are enough in a file's name, though not on a page. */
const findShortNames = phraseFinder({
  'medical certificate': 'medical',
  'certificate of vaccination': 'vaccination, yellow fever',
  'basic safety': 'stcw basic',
  'flag state endorsement': 'endorsement',
});

const isAutomatic = (token: string): boolean =>
  findAutomaticWords(keyWordsOf(token.replace(TRAILING_DIGITS, ''))).length > 0;

const usualKind = (name: string): Kind | undefined =>
  [
    name,
    ...findShortNames(keyWordsOf(name)).map(({kind}) => kind),
    ...tradeNamesOf(name),
  ]
    .flatMap(kindsIn)
    .find(({title}) => title);

/** The usual title that a file's name gives away, else the name itself if a person chose it. */
export const titleFromFileName = (fileName: string): Kind => {
  const spaced = fileName
    .normalize()
    .replace(EXTENSION, '')
    .replace(RANDOM_ID, ' ')
    .replace(SEPARATORS, ' ')
    .replace(JOINED_WORDS, ' ');
  const name = tokensOf(spaced)
    .filter(token => !isAutomatic(token))
    .join(' ')
    .replace(COUNTERS, '');
  const usual = usualKind(tidy(spaced));
  if (usual || !WORD.test(name)) {
    return usual ?? {};
  }
  const title = (name[0].toUpperCase() + name.slice(1))
    .slice(0, MAX_TITLE_LENGTH)
    .trim();
  return {...kindsIn(name)[0], title};
};
