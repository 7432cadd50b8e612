import {memoised} from '../memoised';
import {type Language, LANGUAGES} from '../records/preferences';

const listOf = memoised((names: string) => names.split(', '));

/** The name of a rank or ship type in one language. */
export const nameIn = (language: Language, {names}: {names: string}): string =>
  listOf(names)[LANGUAGES.indexOf(language)];
