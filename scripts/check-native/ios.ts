import {PBXFileReference, XcodeProject} from '@bacons/xcode';
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {parse, parseOpenStep} from 'plist';
import {LANGUAGES} from '../../logbook/records/preferences';
import {version} from '../../package.json';
import {filesUnder, parseFile, xmlProblems} from './files';

const APP = 'ios/Dittybox';
const PROJECT = 'ios/Dittybox.xcodeproj/project.pbxproj';

export const iosSyntaxProblems = (): string[] => {
  const plists = filesUnder(APP, /\.(plist|entitlements|xcprivacy)$/);
  plists.forEach(path => parseFile(path, parse));
  filesUnder(APP, /\.json$/).forEach(path => parseFile(path, JSON.parse));
  return [...plists, ...filesUnder(APP, /\.storyboard$/)].flatMap(xmlProblems);
};

export const xcodeFileProblems = (): string[] => {
  const listed = [...XcodeProject.open(PROJECT).values()]
    .filter(PBXFileReference.is)
    .map(file => join('ios', file.props.path ?? ''))
    // The others are made by CocoaPods or by the build.
    .filter(path => path.startsWith(`${APP}/`));
  const onDisk = filesUnder(
    APP,
    /\.(swift|plist|strings|storyboard|entitlements|xcprivacy|xcassets)$/,
  );
  return [
    ...listed
      .filter(path => !existsSync(path))
      .map(path => `${path} is in the Xcode project but does not exist`),
    ...onDisk
      .filter(path => !listed.includes(path))
      .map(path => `${path} is not in the Xcode project`),
  ];
};

export const iosVersionProblems = (): string[] =>
  XcodeProject.open(PROJECT)
    .rootObject.props.targets.flatMap(
      target => target.props.buildConfigurationList.props.buildConfigurations,
    )
    .filter(({props}) => props.buildSettings.MARKETING_VERSION !== version)
    .map(({props}) => `MARKETING_VERSION of ${props.name} is not ${version}`);

export const permissionTextProblems = (): string[] => {
  const info = parseFile(`${APP}/Info.plist`, parse) as object;
  const keys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  return LANGUAGES.flatMap(language => {
    const path = `${APP}/${language}.lproj/InfoPlist.strings`;
    const texts = parseFile(path, parseOpenStep) as Record<string, string>;
    return keys.filter(key => !texts[key]).map(key => `${path} lacks ${key}`);
  });
};
