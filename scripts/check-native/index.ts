// What can be checked of the native projects without Xcode or the Android SDK.
import {
  androidBackupProblems,
  androidResourceProblems,
  androidSyntaxProblems,
} from './android';
import {
  iosSyntaxProblems,
  iosVersionProblems,
  permissionTextProblems,
  xcodeFileProblems,
} from './ios';
import {autolinkProblems, codegenProblems} from './libraries';
import {storeTextProblems} from './storeTexts';

const checks: Record<string, () => string[]> = {
  'the iOS files parse': iosSyntaxProblems,
  'the Xcode project lists the files on disk': xcodeFileProblems,
  'the iOS version is that of package.json': iosVersionProblems,
  'every language has every permission text': permissionTextProblems,
  'the Android XML parses': androidSyntaxProblems,
  'every Android resource in use exists': androidResourceProblems,
  'Android backs up only encrypted records': androidBackupProblems,
  'every language has store texts that fit': storeTextProblems,
  'every native library links on its platforms': autolinkProblems,
  'codegen passes for both platforms': codegenProblems,
};

const problemsOf = (check: () => string[]): string[] => {
  try {
    return check();
  } catch (error) {
    return [String(error)];
  }
};

for (const [name, check] of Object.entries(checks)) {
  const problems = problemsOf(check);
  if (problems.length === 0) {
    console.log(`ok    ${name}`);
  } else {
    console.error([`FAIL  ${name}`, ...problems].join('\n      '));
    process.exitCode = 1;
  }
}
