import {XMLValidator} from 'fast-xml-parser';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

export const readText = (path: string): string => readFileSync(path, 'utf8');

export const filesUnder = (folder: string, pattern: RegExp): string[] =>
  readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(name => pattern.test(name))
    .map(name => join(folder, name));

export const xmlProblems = (path: string): string[] => {
  const result = XMLValidator.validate(readText(path));
  return result === true
    ? []
    : [`${path}:${result.err.line}: ${result.err.msg}`];
};

/** The parsers' own errors do not name the file. */
export const parseFile = <T>(path: string, parse: (text: string) => T): T => {
  try {
    return parse(readText(path));
  } catch (error) {
    throw new Error(`${path}: ${error}`);
  }
};
