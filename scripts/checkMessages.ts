// Fails unless every message is used, and every language has exactly the same
// messages, with the same placeholders and with all of its own plural forms.
import {
  isLiteralElement,
  isPluralElement,
  isPoundElement,
  type MessageFormatElement,
  parse,
} from '@formatjs/icu-messageformat-parser';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {languages} from '../i18n/languages';
import type {Message} from '../i18n/locale';

const SPEAKING_FOLDERS = [
  'app',
  'views',
  'components',
  'store',
  'report',
  'i18n',
];

const sources = SPEAKING_FOLDERS.flatMap(folder =>
  readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(name => /(?<!\.test)\.tsx?$/.test(name))
    .map(name => path.resolve(folder, name)),
);

const loadGroups = (file: string): Record<string, Record<string, Message>> =>
  require(file);

const usedIn = (file: string): Message[] => {
  const code = readFileSync(file, 'utf8');
  return [
    ...code.matchAll(/import \{([^}]+)\} from '(\S*\/messages)'/g),
  ].flatMap(([, names, from]) =>
    [...names.matchAll(/(\w+)(?: as (\w+))?/g)].flatMap(
      ([, name, local = name]) =>
        Object.entries(loadGroups(path.resolve(file, '..', from))[name])
          .filter(([key]) =>
            new RegExp(`\\b${local}(\\.${key}\\b|\\[)`).test(code),
          )
          .map(([, message]) => message),
    ),
  );
};

const withNested = (elements: MessageFormatElement[]): MessageFormatElement[] =>
  elements.flatMap(element =>
    isPluralElement(element)
      ? [
          element,
          ...Object.values(element.options).flatMap(({value}) =>
            withNested(value),
          ),
        ]
      : [element],
  );

const placeholdersOf = (text: string): string => {
  const names = withNested(parse(text)).flatMap(element =>
    isLiteralElement(element) || isPoundElement(element) ? [] : [element.value],
  );
  return [...new Set(names)].sort().join();
};

const lacksPluralForm = (text: string, tag: string): boolean => {
  const forms = [1, 2, 5].map(count => new Intl.PluralRules(tag).select(count));
  return withNested(parse(text))
    .filter(isPluralElement)
    .some(({options}) => forms.some(form => !options[form]));
};

const problemOf = (
  text: string | undefined,
  english: string,
  tag: string,
): string | undefined => {
  if (!text) {
    return 'is missing';
  }
  if (placeholdersOf(text) !== placeholdersOf(english)) {
    return 'has other placeholders than the English';
  }
  return lacksPluralForm(text, tag) ? 'lacks a plural form' : undefined;
};

const defined = sources
  .filter(file => path.basename(file) === 'messages.ts')
  .flatMap(file =>
    Object.values(loadGroups(file)).flatMap(group => Object.values(group)),
  );
const used = new Set(sources.flatMap(usedIn));
const ids = defined.map(({id}) => id);

const problems = [
  ...defined
    .filter(message => !used.has(message))
    .map(({id}) => `${id} is never used`),
  ...ids
    .filter((id, index) => ids.indexOf(id) < index)
    .map(id => `${id} is defined twice`),
];
for (const {tag, messages} of Object.values(languages).filter(
  each => each !== languages.en,
)) {
  for (const {id, defaultMessage} of defined) {
    const problem = problemOf(messages[id], defaultMessage, tag);
    if (problem) {
      problems.push(`${tag}: ${id} ${problem}`);
    }
  }
  problems.push(
    ...Object.keys(messages)
      .filter(id => !ids.includes(id))
      .map(id => `${tag}: ${id} is not defined`),
  );
}

console.log(
  problems.join('\n') ||
    `${ids.length} messages are complete in every language`,
);
process.exitCode = problems.length > 0 ? 1 : 0;
