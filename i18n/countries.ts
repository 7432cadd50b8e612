import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import nl from 'i18n-iso-countries/langs/nl.json';
import pl from 'i18n-iso-countries/langs/pl.json';
import ru from 'i18n-iso-countries/langs/ru.json';
import type {Language} from '../logbook/records/preferences';

const lists: Record<Language, {countries: Record<string, string | string[]>}> =
  {en, pl, de, nl, fr, es, ru};

export const COUNTRY_CODES: string[] = Object.keys(en.countries);

/** Every name that the country goes by, the usual one first. */
export const countryNames = (code: string, language: Language): string[] =>
  [lists[language].countries[code] ?? code].flat();

export const countryName = (code: string, language: Language): string =>
  countryNames(code, language)[0];
