import {existsSync, readdirSync} from 'node:fs';
import {LANGUAGES} from '../../logbook/records/preferences';
import {readText} from './files';

/** The most characters that each store takes. */
const LIMITS: Record<string, Record<string, number>> = {
  'fastlane/metadata/ios': {
    name: 30,
    subtitle: 30,
    keywords: 100,
    description: 4000,
  },
  'fastlane/metadata/android': {
    title: 30,
    short_description: 80,
    full_description: 4000,
  },
};

const textProblems = (path: string, limit: number): string[] => {
  if (!existsSync(path)) {
    return [`${path} is missing`];
  }
  const {length} = readText(path).trim();
  return length > limit ? [`${path} has ${length} characters of ${limit}`] : [];
};

export const storeTextProblems = (): string[] =>
  Object.entries(LIMITS).flatMap(([store, limits]) =>
    LANGUAGES.flatMap(language => {
      const locale =
        readdirSync(store).find(name => name.startsWith(language)) ?? language;
      return Object.entries(limits).flatMap(([name, limit]) =>
        textProblems(`${store}/${locale}/${name}.txt`, limit),
      );
    }),
  );
