import type {Reading} from '../logbook/import/reading';
import {languages} from './languages';
import type {Locale} from './locale';
import {titleNames} from './messages';

type TitleKey = keyof typeof titleNames;

let keysByTitle: Map<string, TitleKey> | undefined;

const keyOf = (title: string): TitleKey | undefined => {
  keysByTitle ??= new Map(
    (Object.keys(titleNames) as TitleKey[]).flatMap(key =>
      Object.values(languages).map(({messages}) => [
        messages[titleNames[key].id] ?? titleNames[key].defaultMessage,
        key,
      ]),
    ),
  );
  return keysByTitle.get(title);
};

/** A usual title, in any language, as this locale has it. Any other stays as it is. */
export const titleIn = ({t}: Locale, title: string): string => {
  const key = keyOf(title);
  return key ? t(titleNames[key]) : title;
};

export const translatedReading = (
  reading: Reading,
  locale: Locale,
): Reading => {
  const {title} = reading.suggestions;
  return title
    ? {
        ...reading,
        suggestions: {...reading.suggestions, title: titleIn(locale, title)},
      }
    : reading;
};
