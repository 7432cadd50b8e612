import type {Language} from '../logbook/records/preferences';
import names from './currencyNames.json';

const byLanguage: Record<Language, Record<string, string | undefined>> = names;

export const currencyName = (
  code: string,
  language: Language,
): string | undefined => byLanguage[language][code];
