import {execFileSync, spawnSync} from 'node:child_process';
import {existsSync, readdirSync, rmSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {readText} from './files';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const ONLY_ON: Record<string, Platform> = {
  '@react-native-ml-kit/text-recognition': 'android',
  'dittybox-icloud': 'ios',
  'dittybox-incoming-files': 'android',
  'dittybox-screen-privacy': 'android',
  'dittybox-vision': 'ios',
};

const CODEGEN_OUTPUT = 'build/codegen';

const hasNativeCode = (name: string): boolean =>
  readdirSync(`node_modules/${name}`).some(entry =>
    /^android$|^ios$|\.podspec$/.test(entry),
  );

const librariesOn = (platform: Platform): string[] =>
  Object.keys(dependencies)
    .filter(name => name !== 'react-native' && hasNativeCode(name))
    .filter(name => (ONLY_ON[name] ?? platform) === platform);

interface CliConfig {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

export const autolinkProblems = (): string[] => {
  const config: CliConfig = JSON.parse(
    execFileSync('npx', ['react-native', 'config'], {encoding: 'utf8'}),
  );
  return PLATFORMS.flatMap(platform => {
    const wanted = librariesOn(platform);
    const linked = Object.keys(config.dependencies).filter(
      name => config.dependencies[name].platforms[platform],
    );
    return [
      ...wanted
        .filter(name => !linked.includes(name))
        .map(name => `${name} is not linked on ${platform}`),
      ...linked
        .filter(name => !wanted.includes(name))
        .map(name => `${name} should not be linked on ${platform}`),
    ];
  });
};

const generatedHeaderOf = (name: string, platform: Platform): string => {
  const manifest = JSON.parse(readText(`node_modules/${name}/package.json`));
  const spec: string = manifest.codegenConfig.name;
  return platform === 'ios'
    ? `${CODEGEN_OUTPUT}/build/generated/ios/ReactCodegen/${spec}JSI.h`
    : `${CODEGEN_OUTPUT}/android/app/build/generated/source/codegen/jni/${spec}.h`;
};

export const codegenProblems = (): string[] => {
  rmSync(CODEGEN_OUTPUT, {recursive: true, force: true});
  const {status, stdout, stderr} = spawnSync(
    'npx',
    [
      'react-native',
      'codegen',
      '--platform=all',
      `--outputPath=${CODEGEN_OUTPUT}`,
    ],
    {encoding: 'utf8'},
  );
  if (status !== 0) {
    return [stdout + stderr];
  }
  // Codegen also succeeds when it finds no spec in one of our modules.
  return PLATFORMS.flatMap(platform =>
    librariesOn(platform)
      .filter(name => name.startsWith('dittybox-'))
      .filter(name => !existsSync(generatedHeaderOf(name, platform)))
      .map(name => `nothing was generated for ${name} on ${platform}`),
  );
};
