// Makes the JavaScript of both releases as Xcode and Gradle would.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {relative} from 'node:path';

const ENTRY = 'index.js';
const NOT_FOR_PHONES = /^(dev|test|bench)\/|node_modules\/react-native-web\//;
const HERMESC_FOLDER =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDER}/hermesc`;

const run = (command: string, args: string[]): void => {
  execFileSync(command, args, {stdio: 'inherit'});
};

const straysIn = (sourceMap: string): string[] => {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  return sources
    .map(source => relative('.', source))
    .filter(source => NOT_FOR_PHONES.test(source));
};

for (const platform of ['ios', 'android']) {
  const folder = `build/bundle/${platform}`;
  const bundle = `${folder}/index.bundle`;
  const sourceMap = `${folder}/index.map`;
  const bytecode = `${folder}/index.hbc`;
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});

  run('npx', [
    'react-native',
    'bundle',
    `--entry-file=${ENTRY}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);

  const strays = straysIn(sourceMap);
  if (strays.length > 0) {
    console.error(
      `The ${platform} release must not hold:\n${strays.join('\n')}`,
    );
    process.exit(1);
  }

  run(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`);
}
