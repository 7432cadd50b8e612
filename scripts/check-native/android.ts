import {basename, dirname} from 'node:path';
import {filesUnder, readText, xmlProblems} from './files';

const xmlFiles = (): string[] => filesUnder('android/app/src', /\.xml$/);

export const androidSyntaxProblems = (): string[] =>
  xmlFiles().flatMap(xmlProblems);

const resourcesDefinedBy = (path: string): string[] => {
  const [folder] = basename(dirname(path)).split('-');
  if (folder !== 'values') {
    return [`@${folder}/${basename(path, '.xml')}`];
  }
  return [...readText(path).matchAll(/<(\w+) name="(\w+)"/g)].map(
    ([, type, name]) => `@${type}/${name}`,
  );
};

export const androidResourceProblems = (): string[] => {
  const defined = xmlFiles().flatMap(resourcesDefinedBy);
  return xmlFiles().flatMap(path =>
    (readText(path).match(/@\w+\/\w+/g) ?? [])
      .filter(resource => !defined.includes(resource))
      .map(resource => `${path} uses ${resource}, which does not exist`),
  );
};
