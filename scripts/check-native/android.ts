import {XMLParser} from 'fast-xml-parser';
import {basename, dirname} from 'node:path';
import {isDeepStrictEqual} from 'node:util';
import {ATTACHMENTS_FOLDER} from '../../logbook/records/attachment';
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

interface BackupSection {
  include: {path: string; requireFlags?: string}[];
  disableIfNoEncryptionCapabilities?: string;
}

const rulesParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => name === 'include',
});

const readRules = <T>(file: string, root: string): T =>
  rulesParser.parse(readText(`android/app/src/main/res/xml/${file}`))[root];

/** What the privacy policy says of Android's own backup. */
export const androidBackupProblems = (): string[] => {
  const {'cloud-backup': cloud, 'device-transfer': transfer} = readRules<
    Record<string, BackupSection>
  >('data_extraction_rules.xml', 'data-extraction-rules');
  const android11 = readRules<BackupSection>(
    'backup_rules.xml',
    'full-backup-content',
  );
  const hasAttachments = ({include}: BackupSection): boolean =>
    include.some(({path}) => path === ATTACHMENTS_FOLDER);
  const wantedOnAndroid11 = [
    ...cloud.include.map(rule => ({
      ...rule,
      requireFlags: 'clientSideEncryption',
    })),
    ...transfer.include.map(rule => ({
      ...rule,
      requireFlags: 'deviceToDeviceTransfer',
    })),
  ];
  const problems: string[] = [];
  if (cloud.disableIfNoEncryptionCapabilities !== 'true') {
    problems.push('the cloud backup does not require encryption');
  }
  if (hasAttachments(cloud) || !hasAttachments(transfer)) {
    problems.push(
      `${ATTACHMENTS_FOLDER} belongs in a transfer, and only there`,
    );
  }
  if (!isDeepStrictEqual(android11.include, wantedOnAndroid11)) {
    problems.push('the rules for Android 11 differ from the later ones');
  }
  return problems;
};
