import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {Script} from 'node:vm';

const readBundle = platform => {
  const filename = `build/bundle/${platform}/index.bundle`;
  const {sources} = JSON.parse(
    readFileSync(`build/bundle/${platform}/index.map`, 'utf8'),
  );
  return {
    script: new Script(readFileSync(filename, 'utf8'), {filename}),
    // The map lists the modules in the order of their definition, the entry first.
    modulePaths: sources.slice(sources.indexOf(resolve('index.js'))),
  };
};

const bundles = {ios: readBundle('ios'), android: readBundle('android')};

/** Returns the paths of the modules that have been evaluated, which grow as the app runs. */
export const runBundle = (platform, context) => {
  const {script, modulePaths} = bundles[platform];
  const evaluated = [];
  let definedCount = 0;
  let metroDefine;

  const define = (factory, ...rest) => {
    const path = modulePaths[definedCount++];
    metroDefine((...args) => {
      evaluated.push(path);
      factory(...args);
    }, ...rest);
  };
  // Metro's runtime sets `__d`, and then each module calls it.
  Object.defineProperty(context, '__d', {
    get: () => define,
    set: value => {
      metroDefine = value;
    },
  });
  script.runInContext(context);
  return evaluated;
};
